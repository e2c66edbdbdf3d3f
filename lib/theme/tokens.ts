// The design tokens. NativeWind, Paper, the widgets and the native configuration all read these.

const LIGHT_PALETTE = {
  background: '#f8f6f2',
  surface: '#ffffff',
  surfaceVariant: '#f5f0e8',
  outline: '#e8dfd0',
  onSurface: '#1a1410',
  onSurfaceVariant: '#5c4a3a',
  placeholder: '#7d6e60',
  primary: '#0b565a',
  onPrimary: '#ffffff',
  primaryContainer: '#e3eeee',
  festival: '#a84d08',
  festivalContainer: '#fbeedd',
  holiday: '#c62828',
  holidayContainer: '#fbecec',
  error: '#c62828',
  errorContainer: '#fbecec',
} as const;

export type ColorName = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorName, `#${string}`>;
export type ColorScheme = 'light' | 'dark';

/** A colour that has a matching `…Container` tint, and on which `onPrimary` is legible. */
export type Tone = 'primary' | 'festival' | 'holiday' | 'error';

const DARK_PALETTE: Palette = {
  background: '#0f1220',
  surface: '#171c31',
  surfaceVariant: '#141929',
  outline: '#272e4a',
  onSurface: '#f3efe8',
  onSurfaceVariant: '#a6abc0',
  placeholder: '#858ba6',
  primary: '#e8c36a',
  onPrimary: '#1a1410',
  primaryContainer: '#33333a',
  festival: '#f59e42',
  festivalContainer: '#382f34',
  holiday: '#ff8f85',
  holidayContainer: '#33293b',
  error: '#ff8f85',
  errorContainer: '#33293b',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

/** The hero and the widgets have a dark ground in both schemes. */
export const HERO_COLORS = {
  text: '#ffffff',
  mutedText: '#f1ece2',
  gold: '#f6d98c',
  kasavu: '#e8c36a',
  pill: '#ffffff1f',
  pillOutline: '#ffffff59',
} as const;

export const WIDGET_GRADIENTS = {
  light: ['#073f43', '#0f6468'],
  dark: ['#0f1220', '#262d55'],
} as const;

/** The hero's sky (top, horizon) and ground for each `meMonth`, from Medam. */
export const MONTH_PALETTES = [
  { sky: ['#12391f', '#2f6430'], ground: '#0d2a17' },
  { sky: ['#4a1424', '#96382a'], ground: '#33101a' },
  { sky: ['#123a45', '#2a6460'], ground: '#0b2a28' },
  { sky: ['#18222f', '#3a5468'], ground: '#111b26' },
  { sky: ['#4d1230', '#8f2f36'], ground: '#350d22' },
  { sky: ['#123659', '#1f6084'], ground: '#0c2742' },
  { sky: ['#23174a', '#5a3577'], ground: '#191036' },
  { sky: ['#1c1420', '#5a2f1e'], ground: '#160e12' },
  { sky: ['#073f43', '#0f6468'], ground: '#06303a' },
  { sky: ['#101a45', '#454485'], ground: '#0b1230' },
  { sky: ['#3b0f12', '#86301a'], ground: '#260a0c' },
  { sky: ['#4a250c', '#874a14'], ground: '#2f1909' },
] as const;

export const MOON_COLORS = { lit: '#f7dc78', dark: '#3b4058', rim: '#a8935a' } as const;
export const SCRIM_COLOR = '#0a0c1699';
export const FLOATING_SHADOW = '0 6px 16px rgba(10, 8, 6, 0.16)';

/** One family name for each weight, because Android does not select a file by `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'NotoSansMalayalam_400Regular',
  medium: 'NotoSansMalayalam_500Medium',
  semibold: 'NotoSansMalayalam_600SemiBold',
  bold: 'NotoSansMalayalam_700Bold',
} as const;

export const FONT_SIZES = { caption: 13, body: 15, title: 18, headline: 24, display: 38 } as const;

/** Leaves room for Malayalam vowel signs and stacked consonants. */
export const LINE_HEIGHT_RATIO = 1.55;

/** The cap on the product of the app's and the phone's font scales. */
export const MAX_TEXT_SCALE = 2;

export const RADII = { field: 8, card: 12, panel: 16 } as const;
export const PAGE_INSET = 16;
export const TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 640;
export const TWO_PANE_MIN_WIDTH = 840;
export const SHEET_DURATIONS_MS = { enter: 280, exit: 220 } as const;
