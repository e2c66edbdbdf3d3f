import { normalizeText } from '@/lib/text/normalize-text';

import { MAX_LATITUDE, MAX_LONGITUDE, type Observer, type Place } from './place';

export type Axis = 'latitude' | 'longitude';
export type CoordinateError = 'empty' | 'notANumber' | 'wrongHemisphere' | 'outOfRange';
export type CoordinateResult = { degrees: number } | { error: CoordinateError };

export const AXES = {
  latitude: { maxDegrees: MAX_LATITUDE, positiveLetter: 'n', negativeLetter: 's' },
  longitude: { maxDegrees: MAX_LONGITUDE, positiveLetter: 'e', negativeLetter: 'w' },
};

// A hemisphere letter before or after; a sign; degrees; optional minutes and seconds.
const NUMBER = String.raw`(\d+\.?\d*|\.\d+)`;
const COORDINATE_PATTERN = new RegExp(
  String.raw`^([nsew])? ?([+-])? ?${NUMBER} ?(?:°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)? ?([nsew])?$`,
);

function normalizePunctuation(text: string): string {
  return normalizeText(text.replace(/[º˚]/g, '°'))
    .replace(/[−–—]/g, '-')
    .replace(/,$/, '')
    .replace(/[,\u066b]/g, '.')
    .replace(/[’′]/g, "'")
    .replace(/”|''/g, '"')
    .replace(/\s+/g, ' ');
}

/** Parses "10.5", "10,5", "-10.5", "10.5 N", "10.5° S" or `10°30'0" N`. */
export function parseCoordinate(text: string, axis: Axis): CoordinateResult {
  const normalizedText = normalizePunctuation(text);
  if (normalizedText === '') return { error: 'empty' };

  const match = COORDINATE_PATTERN.exec(normalizedText);
  if (!match) return { error: 'notANumber' };

  const [, prefixLetter = '', sign, degrees, minutes = 0, seconds = 0, suffixLetter = ''] = match;
  const { maxDegrees, positiveLetter, negativeLetter } = AXES[axis];
  const letter = prefixLetter + suffixLetter;
  const validLetters = sign === '-' ? ['', negativeLetter] : ['', negativeLetter, positiveLetter];
  if (!validLetters.includes(letter)) return { error: 'wrongHemisphere' };

  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  if (magnitude > maxDegrees) return { error: 'outOfRange' };
  return { degrees: sign === '-' || letter === negativeLetter ? -magnitude : magnitude };
}

export function buildCoordinatePlace(
  { latitude, longitude, timeZone }: Observer,
  source: 'gps' | 'manual',
): Place {
  const name = `${latitude.toFixed(2)}°, ${longitude.toFixed(2)}°`;
  return { name, latitude, longitude, timeZone, source };
}
