import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { ThemedRoot } from '@/components/ui/ThemedRoot';
import { useServices, useSetting } from '@/lib/state/hooks';
import { buildPaperTheme } from '@/lib/theme/paper-theme';
import { ThemeContext } from '@/lib/theme/theme-context';
import { PALETTES } from '@/lib/theme/tokens';
import { getTextScale } from '@/lib/theme/typography';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { appHost } = useServices();
  const preference = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const textScale = getTextScale(useSetting('fontScale'), useWindowDimensions().fontScale);
  const colors = PALETTES[scheme];
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
  };

  useEffect(() => appHost.setColorScheme(preference), [appHost, preference]);

  return (
    <ThemeContext value={{ scheme, colors, textScale }}>
      <PaperThemeProvider theme={buildPaperTheme(scheme, textScale)}>
        <NavigationThemeProvider value={navigationTheme}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <ThemedRoot>{children}</ThemedRoot>
        </NavigationThemeProvider>
      </PaperThemeProvider>
    </ThemeContext>
  );
}
