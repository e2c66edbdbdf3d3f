import { MD3DarkTheme, MD3LightTheme, configureFonts, type MD3Theme } from 'react-native-paper';

import {
  FONT_FAMILIES,
  FONT_SIZES,
  PALETTES,
  SCRIM_COLOR,
  type ColorScheme,
  type Palette,
} from './tokens';
import { getFontMetrics } from './typography';

export const PAPER_VARIANTS = {
  caption: 'bodySmall',
  body: 'bodyMedium',
  title: 'titleMedium',
  headline: 'headlineSmall',
  display: 'displaySmall',
} as const;

function mapColors(palette: Palette, inversePalette: Palette): MD3Theme['colors'] {
  const { surface } = palette;
  return {
    primary: palette.primary,
    onPrimary: palette.onPrimary,
    primaryContainer: palette.primaryContainer,
    onPrimaryContainer: palette.primary,
    secondary: palette.primary,
    onSecondary: palette.onPrimary,
    secondaryContainer: palette.primaryContainer,
    onSecondaryContainer: palette.primary,
    tertiary: palette.festival,
    onTertiary: palette.onPrimary,
    tertiaryContainer: palette.festivalContainer,
    onTertiaryContainer: palette.festival,
    error: palette.error,
    onError: palette.onPrimary,
    errorContainer: palette.errorContainer,
    onErrorContainer: palette.error,
    background: palette.background,
    onBackground: palette.onSurface,
    surface,
    onSurface: palette.onSurface,
    surfaceVariant: palette.surfaceVariant,
    onSurfaceVariant: palette.onSurfaceVariant,
    surfaceDisabled: palette.surfaceVariant,
    onSurfaceDisabled: palette.placeholder,
    outline: palette.outline,
    outlineVariant: palette.outline,
    inverseSurface: inversePalette.surface,
    inverseOnSurface: inversePalette.onSurface,
    inversePrimary: inversePalette.primary,
    shadow: SCRIM_COLOR,
    scrim: SCRIM_COLOR,
    backdrop: SCRIM_COLOR,
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

export function buildPaperTheme(scheme: ColorScheme, textScale: number): MD3Theme {
  const baseFonts = configureFonts({
    config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
  });
  const scaleFont = (variant: keyof typeof FONT_SIZES) => ({
    [PAPER_VARIANTS[variant]]: {
      ...baseFonts.default,
      ...getFontMetrics(FONT_SIZES[variant] * textScale),
    },
  });

  return {
    ...(scheme === 'dark' ? MD3DarkTheme : MD3LightTheme),
    colors: mapColors(PALETTES[scheme], PALETTES[scheme === 'dark' ? 'light' : 'dark']),
    fonts: {
      ...baseFonts,
      ...scaleFont('caption'),
      ...scaleFont('body'),
      ...scaleFont('title'),
      ...scaleFont('headline'),
      ...scaleFont('display'),
    },
  };
}
