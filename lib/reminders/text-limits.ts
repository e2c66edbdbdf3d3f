import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** In grapheme clusters: a Malayalam letter with its signs, or an emoji, counts as one. */
export const MAX_TITLE_LENGTH = 60;
/** In UTF-16 code units. */
export const MAX_NOTE_LENGTH = 500;

/** A cluster can hold any number of combining marks, so the title's storage size is capped too. */
const MAX_TITLE_CODE_UNIT_COUNT = 16 * MAX_TITLE_LENGTH;

function truncateAtGrapheme(text: string, maxGraphemeCount: number, maxCodeUnitCount: number) {
  if (text.length <= Math.min(maxGraphemeCount, maxCodeUnitCount)) return text;

  let truncatedText = '';
  let graphemeCount = 0;
  for (const grapheme of splitGraphemes(text)) {
    graphemeCount += 1;
    if (graphemeCount > maxGraphemeCount) break;
    if (truncatedText.length + grapheme.length > maxCodeUnitCount) break;
    truncatedText += grapheme;
  }
  return truncatedText;
}

export function truncateTitle(title: string): string {
  return truncateAtGrapheme(title, MAX_TITLE_LENGTH, MAX_TITLE_CODE_UNIT_COUNT);
}

export function truncateNote(note: string): string {
  return truncateAtGrapheme(note, Infinity, MAX_NOTE_LENGTH);
}

/** Returns whether `truncateText` would reject one more character after `text`. */
export function isAtLimit(text: string, truncateText: (text: string) => string): boolean {
  return truncateText(`${text} `) === text;
}
