const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const LATIN_DIACRITICS = /[\u0300-\u036f]/g;
/** A number, or a run of anything but digits, white space and punctuation. */
const WORD_OR_NUMBER = /\d+|[^\s!-@[-`{-~\u2010-\u2027]+/g;

/** The code point of the digit zero in Malayalam and in Arabic. */
const MALAYALAM_ZERO = 0x0d66;
const ARABIC_ZERO = 0x0660;

/** Keyboards encode a chillu as one code point, or as consonant + virama + zero-width joiner. */
const CHILLU_CONSONANTS: Record<string, string> = {
  ൺ: 'ണ',
  ൻ: 'ന',
  ർ: 'ര',
  ൽ: 'ല',
  ൾ: 'ള',
  ൿ: 'ക',
};

/** Letters that alternate between common spellings of one name. */
const EQUIVALENT_LETTERS: Record<string, string> = {
  ...CHILLU_CONSONANTS,
  e: 'i',
  y: 'i',
  o: 'u',
  w: 'v',
  z: 's',
  ഈ: 'ഇ',
  ഊ: 'ഉ',
  ഏ: 'എ',
  ഓ: 'ഒ',
  'ീ': 'ി',
  'ൂ': 'ു',
  'േ': 'െ',
  'ോ': 'ൊ',
  'ൌ': 'ൗ',
  '്': '',
};

/** Lower-cases `text`, removes invisible characters and accents, and converts digits to ASCII. */
export function normalizeText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFKD')
    .replace(LATIN_DIACRITICS, '')
    .normalize('NFC')
    .replace(/[൦-൯]/g, (digit) => String(digit.charCodeAt(0) - MALAYALAM_ZERO))
    .replace(/[\u0660-\u0669]/g, (digit) => String(digit.charCodeAt(0) - ARABIC_ZERO))
    .toLowerCase()
    .trim();
}

/** Splits `text` into normalised words and numbers, without punctuation. */
export function tokenizeText(text: string): string[] {
  return normalizeText(text).replace(/['’]/g, '').match(WORD_OR_NUMBER) ?? [];
}

/** Maps the spellings of a normalised word to one key: "shivaraathri" and "sivaratri" are equal. */
export function foldSpelling(word: string): string {
  return word
    .replace(/([bcdgjkpstz])h/g, '$1')
    .replace(/./g, (letter) => EQUIVALENT_LETTERS[letter] ?? letter)
    .replace(/(\D)\1+/g, '$1');
}
