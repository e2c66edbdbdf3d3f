// Renders with NativeWind's native runtime, which neither the other tests nor the browser use.
import 'react-native-css-interop/dist/runtime/components';

import { screen } from 'expo-router/testing-library';
import { execFileSync } from 'node:child_process';
import { StyleSheet } from 'react-native-css-interop';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';

import { PALETTES } from '@/lib/theme/tokens';

import { pressControl, renderApp } from './render-app';

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css', '--no-autoprefixer'],
  {
    env: { ...process.env, NATIVEWIND_OS: 'android' },
    stdio: 'pipe',
  },
);
const compiledStyles = cssToReactNativeRuntime(css, { inlineRem: 16 });
StyleSheet.registerCompiled(compiledStyles);

it('uses no class that NativeWind cannot convert to a native style', () => {
  // Tailwind also generates one-word classes, such as "grid", from the words in comments.
  const unsupportedClasses = Object.keys(compiledStyles.rules).filter(
    (name) => name.includes('-') && compiledStyles.rules[name].warnings?.length,
  );

  expect(unsupportedClasses).toEqual([]);
});

it.each(['light', 'dark'])('resolves the classes of a button in the %s theme', async (theme) => {
  await renderApp('/', { settings: { theme } });

  expect(screen.getByLabelText('Remind me')).toHaveStyle({
    backgroundColor: PALETTES[theme].primary,
    borderRadius: 12,
    columnGap: 8,
    minHeight: 48,
  });
});

it('recolours a mounted view when the theme changes', async () => {
  await renderApp('/settings');

  await pressControl(/^Theme/);
  await pressControl('Dark');

  expect(screen.getByLabelText('Settings')).toHaveStyle({
    backgroundColor: PALETTES.dark.primaryContainer,
  });
});

it('resolves colours inside a sheet', async () => {
  await renderApp('/settings');

  await pressControl(/^Default alert time/);

  expect(screen.getByLabelText('Done')).toHaveStyle({ backgroundColor: PALETTES.light.primary });
});
