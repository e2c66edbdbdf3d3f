import { Stack } from 'expo-router';
import { useEffect } from 'react';

import { useAppSelector, useRuntime } from '@/lib/state/hooks';

import { AppFrame } from './AppFrame';
import { FailureBanner } from './FailureBanner';
import { FailureState } from './FailureState';
import { useAppFonts } from './use-app-fonts';
import { useAppLifecycle } from './use-app-lifecycle';

function LoadedApp() {
  useAppLifecycle();
  return (
    <>
      <FailureBanner />
      <Stack screenOptions={{ headerShown: false }} />
    </>
  );
}

export function RootLayout() {
  const runtime = useRuntime();
  const areFontsReady = useAppFonts();
  const loadStatus = useAppSelector((state) => state.session.loadStatus);

  useEffect(() => void runtime.loadState(), [runtime]);

  if (!areFontsReady || loadStatus === 'loading') return null;
  return (
    <AppFrame>
      {loadStatus === 'loaded' ? (
        <LoadedApp />
      ) : (
        <FailureState failure="load" onRetry={runtime.loadState} />
      )}
    </AppFrame>
  );
}
