import type { Calendar } from '@/lib/calendar/calendar';
import { findDateInMonth, iterateMalayalamMonths } from '@/lib/calendar/malayalam-months';
import { ME_MONTH } from '@/lib/calendar/numbering';
import { getElement, listIntegers } from '@/lib/collections';
import { englishNames } from '@/lib/i18n/en/names';
import { malayalamNames } from '@/lib/i18n/ml/names';
import { createNameIndex } from '@/lib/text/name-index';
import { tokenizeText } from '@/lib/text/normalize-text';
import {
  buildIsoDate,
  isDateInRange,
  isIsoDate,
  listYears,
  type DateRange,
  type IsoDate,
} from '@/lib/time/iso-date';

import { getYearRange, isYearToken } from './typed-year';

export type TypedDateResult =
  { status: 'found'; date: IsoDate } | { status: 'nonexistent' | 'outOfRange' };

interface NamedMonth {
  system: 'months' | 'meMonths';
  month: number;
}

interface TypedDate extends NamedMonth {
  day: number;
  year: number | null;
}

const ORDINAL_SUFFIXES = new Set(['st', 'nd', 'rd', 'th', 'of', 'ന്']);

const ME_MONTH_ALIASES: Record<number, string[]> = {
  [ME_MONTH.edavam]: ['എടവം'],
  [ME_MONTH.mithunam]: ['Midhunam'],
  [ME_MONTH.karkidakam]: ['Karkadakam', 'Karkitakam', 'Karkatakam', 'കർക്കിടകം'],
  [ME_MONTH.vrischikam]: ['Vrichikam', 'Vruschikam'],
};

const monthIndex = createNameIndex(
  listIntegers(1, 12).flatMap((month): NamedMonth[] => [
    { system: 'months', month },
    { system: 'meMonths', month },
  ]),
  ({ system, month }) => [
    getElement(englishNames[system], month - 1),
    getElement(malayalamNames[system], month - 1),
    ...(system === 'meMonths' ? (ME_MONTH_ALIASES[month] ?? []) : []),
  ],
);

/** Moves a leading year to the end: "2027 4 14" becomes "14 4 2027". */
function orderDayFirst(numbers: string[]): string[] {
  return isYearToken(numbers[0] ?? '') ? [...numbers].reverse() : numbers;
}

function findNamedMonth(words: string[]): NamedMonth | undefined {
  const matches = monthIndex.findMatches(words);
  return matches.length === 1 ? matches[0] : undefined;
}

function buildTypedDate(
  namedMonth: NamedMonth | undefined,
  [day, year, ...extraNumbers]: string[],
): TypedDate | null {
  if (!namedMonth || !day || day.length > 2 || extraNumbers.length > 0) return null;
  if (year === undefined) return { ...namedMonth, day: Number(day), year: null };

  const fullYear = year.length === 2 ? `20${year}` : year;
  return isYearToken(fullYear) ? { ...namedMonth, day: Number(day), year: Number(fullYear) } : null;
}

function parseTokens(tokens: string[]): TypedDate | null {
  const numbers = orderDayFirst(tokens.filter((token) => /^\d/.test(token)));
  const words = tokens.filter((token) => /^\D/.test(token) && !ORDINAL_SUFFIXES.has(token));
  if (words.length > 0) return buildTypedDate(findNamedMonth(words), numbers);

  const [day, month, ...otherNumbers] = numbers;
  if (!day || !month || month.length > 2) return null;
  return buildTypedDate({ system: 'months', month: Number(month) }, [day, ...otherNumbers]);
}

function findGregorianDate({ month, day }: TypedDate, range: DateRange): IsoDate | undefined {
  return listYears(range)
    .map((year) => buildIsoDate({ year, month, day }))
    .find((date) => isIsoDate(date) && isDateInRange(date, range));
}

function findMalayalamDate(
  calendar: Calendar,
  typedDate: TypedDate,
  range: DateRange,
): IsoDate | undefined {
  for (const month of iterateMalayalamMonths(calendar, range.firstDate)) {
    if (month.firstDate > range.lastDate) break;
    const date = month.meMonth === typedDate.month ? findDateInMonth(month, typedDate.day) : null;
    if (date && isDateInRange(date, range)) return date;
  }
  return undefined;
}

/**
 * Interprets `query` as a Gregorian date (day first) or a Malayalam date. Without a year it is the
 * first such date from `fromDate`. Returns null when `query` does not have the form of a date.
 */
export function parseTypedDate(
  calendar: Calendar,
  query: string,
  fromDate: IsoDate,
): TypedDateResult | null {
  const typedDate = parseTokens(tokenizeText(query));
  if (!typedDate) return null;

  const range = typedDate.year
    ? getYearRange(calendar, typedDate.year)
    : { firstDate: fromDate, lastDate: calendar.lastDate };
  const date =
    typedDate.system === 'months'
      ? findGregorianDate(typedDate, range)
      : findMalayalamDate(calendar, typedDate, range);
  if (date && isDateInRange(date, calendar)) return { status: 'found', date };

  const isRangeCovered =
    isDateInRange(range.firstDate, calendar) && isDateInRange(range.lastDate, calendar);
  return { status: isRangeCovered ? 'nonexistent' : 'outOfRange' };
}
