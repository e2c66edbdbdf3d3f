import { foldSpelling, tokenizeText } from './normalize-text';

export interface NameIndex<Item> {
  /** Returns the items, in their original order, that have a name matching `tokens`. */
  findMatches(tokens: string[]): Item[];
}

const MIN_INFIX_LENGTH = 3;

/** Words that people add to a name ("Christmas day", "when is Onam") and that need not match. */
const STOP_WORDS = new Set([
  ...['date', 'day', 'festival', 'holiday', 'holidays', 'in', 'is', 'of', 'the', 'when'],
  ...['അവധി', 'എന്നാണ്', 'തീയതി', 'ദിനം', 'ദിവസം'],
]);

/** Returns one key for each word of `name`, running from that word to the end without spaces. */
function buildKeys(name: string): string[] {
  const tokens = tokenizeText(name);
  return tokens.map((_, tokenIndex) => foldSpelling(tokens.slice(tokenIndex).join('')));
}

/** Indexes `items` by name, ignoring case, spacing, word order and common spelling differences. */
export function createNameIndex<Item>(
  items: readonly Item[],
  getNames: (item: Item) => string[],
): NameIndex<Item> {
  const entries = items.map((item) => ({ item, keys: getNames(item).flatMap(buildKeys) }));
  const filterItems = (isMatch: (keys: string[]) => boolean) =>
    entries.filter(({ keys }) => isMatch(keys)).map(({ item }) => item);
  const hasPrefix = (keys: string[], prefix: string) => keys.some((key) => key.startsWith(prefix));

  return {
    findMatches(tokens) {
      const phrase = foldSpelling(tokens.join(''));
      const words = tokens.filter((token) => !STOP_WORDS.has(token)).map(foldSpelling);
      const prefixMatches = filterItems(
        (keys) =>
          hasPrefix(keys, phrase) ||
          (words.length > 0 && words.every((word) => hasPrefix(keys, word))),
      );

      // Matching inside a word is a fallback, or "eid" would also find "Good Friday".
      if (prefixMatches.length > 0 || phrase.length < MIN_INFIX_LENGTH) return prefixMatches;
      return filterItems((keys) => keys.some((key) => key.includes(phrase)));
    },
  };
}
