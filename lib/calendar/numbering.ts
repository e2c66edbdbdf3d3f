import { listIntegers } from '@/lib/collections';

export type IntervalKind = 'naal' | 'thidhi';
export type Paksha = 'shukla' | 'krishna';

export const INTERVAL_COUNTS: Record<IntervalKind, number> = { naal: 27, thidhi: 30 };
export const MAX_ME_DAY = 32;
export const POURNAMI = 15;
export const AMAVASI = 30;

/** Values of `meMonth`. The numbering follows the zodiac, although the year starts in Chingam. */
export const ME_MONTH = {
  medam: 1,
  edavam: 2,
  mithunam: 3,
  karkidakam: 4,
  chingam: 5,
  kanni: 6,
  thulam: 7,
  vrischikam: 8,
  dhanu: 9,
  makaram: 10,
  kumbham: 11,
  meenam: 12,
} as const;

/** Values of `naalIndex`. */
export const NAAL = {
  aswathi: 1,
  bharani: 2,
  karthika: 3,
  rohini: 4,
  makayiram: 5,
  thiruvathira: 6,
  punartham: 7,
  pooyam: 8,
  ayilyam: 9,
  makam: 10,
  pooram: 11,
  uthram: 12,
  atham: 13,
  chithira: 14,
  chothi: 15,
  visakham: 16,
  anizham: 17,
  thrikketta: 18,
  moolam: 19,
  pooradam: 20,
  uthradam: 21,
  thiruvonam: 22,
  avittam: 23,
  chathayam: 24,
  pooruruttathi: 25,
  uthrattathi: 26,
  revathi: 27,
} as const;

export const ME_MONTHS_IN_YEAR_ORDER = [
  ...listIntegers(ME_MONTH.chingam, ME_MONTH.meenam),
  ...listIntegers(ME_MONTH.medam, ME_MONTH.karkidakam),
];

/** The Gregorian year minus `meYear`, on Chingam 1. */
export const ME_YEAR_OFFSET = 824;

export function getNextIndex(kind: IntervalKind, index: number): number {
  return (index % INTERVAL_COUNTS[kind]) + 1;
}

export function getPaksha(thidhiIndex: number): Paksha {
  return thidhiIndex <= POURNAMI ? 'shukla' : 'krishna';
}
