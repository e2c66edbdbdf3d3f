import { LINE_HEIGHT_RATIO, MAX_TEXT_SCALE } from './tokens';

/** Approximate advances in bold Noto Sans Malayalam, in em. The first matching class applies. */
const CHARACTER_ADVANCES: [RegExp, number][] = [
  [/[ ijl.,:’]/, 0.3],
  [/[frt]/, 0.45],
  [/[mwMW]/, 0.98],
  [/[ർൻ]/, 0.9],
  // A virama joins two consonants into a glyph that is narrower than both together.
  [/\u0d4d/, -0.3],
  [/[\u0d3f-\u0d43]/, 0.34],
  [/[\u0d02\u0d3e]/, 0.54],
  [/[ടഠദഭരറഴ]|[\u0d46\u0d47]/, 0.74],
  [/[അആഏഞണഷസഹൺൽൾ]|\u0d48/, 1.45],
  [/[\u0d00-\u0d7f]/, 1.09],
];
const DEFAULT_ADVANCE = 0.66;

export function getTextScale(appFontScale: number, systemFontScale: number): number {
  return Math.min(appFontScale * systemFontScale, MAX_TEXT_SCALE);
}

export function getFontMetrics(fontSize: number): { fontSize: number; lineHeight: number } {
  return { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) };
}

function getAdvance(character: string): number {
  return CHARACTER_ADVANCES.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_ADVANCE;
}

/** Estimates, without a layout pass, the largest font size at which `text` fits in `width`. */
export function getFittingFontSize(text: string, width: number): number {
  return width / [...text].reduce((emWidth, character) => emWidth + getAdvance(character), 0);
}

/** Returns the largest font size at which `text` wraps in `width` without splitting a word. */
export function getWrappingFontSize(text: string, width: number): number {
  return Math.min(...text.split(' ').map((word) => getFittingFontSize(word, width)));
}
