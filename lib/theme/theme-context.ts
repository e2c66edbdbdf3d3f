import { createContext, use } from 'react';

import { PALETTES, type ColorScheme, type Palette } from './tokens';

export interface AppTheme {
  scheme: ColorScheme;
  colors: Palette;
  /** The product of the app's and the phone's font scales. */
  textScale: number;
}

export const ThemeContext = createContext<AppTheme>({
  scheme: 'light',
  colors: PALETTES.light,
  textScale: 1,
});

export function useTheme(): AppTheme {
  return use(ThemeContext);
}
