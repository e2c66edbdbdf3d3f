export { CrashScreen as ErrorBoundary } from '@/components/app/CrashScreen';
export { RootLayout as default } from '@/components/app/RootLayout';

// Keeps the tabs beneath a deep-linked screen, so that Back stays in the app.
export const unstable_settings = { anchor: '(tabs)' };
