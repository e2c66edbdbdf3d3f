import { LINE_HEIGHT_RATIO, MAX_TEXT_SCALE } from './tokens';

// Upper estimates of the mean advance of one code unit in bold Noto Sans Malayalam, in em.
const LATIN_ADVANCE = 0.6;
const MALAYALAM_ADVANCE = 0.76;

export function getTextScale(appFontScale: number, systemFontScale: number): number {
  return Math.min(appFontScale * systemFontScale, MAX_TEXT_SCALE);
}

export function getFontMetrics(fontSize: number): { fontSize: number; lineHeight: number } {
  return { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) };
}

/** Estimates, without a layout pass, the largest font size at which `text` fits in `width`. */
export function getFittingFontSize(text: string, width: number): number {
  const malayalamCount = text.match(/[\u0d00-\u0d7f]/g)?.length ?? 0;
  const emWidth =
    malayalamCount * MALAYALAM_ADVANCE + (text.length - malayalamCount) * LATIN_ADVANCE;
  return width / emWidth;
}

/** Returns the largest font size at which `text` wraps in `width` without splitting a word. */
export function getWrappingFontSize(text: string, width: number): number {
  return Math.min(...text.split(' ').map((word) => getFittingFontSize(word, width)));
}
