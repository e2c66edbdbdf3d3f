import { getElement } from '@/lib/collections';
import {
  countDaysBetween,
  getDateParts,
  getWeekday,
  type DateParts,
  type DateRange,
  type IsoDate,
} from '@/lib/time/iso-date';

import { MISSING_VALUE, type Locale } from './locale';

type MonthList =
  'months' | 'shortMonths' | 'meMonths' | 'shortMeMonths' | 'hijriMonths' | 'sakaMonths';

/** Beyond this distance a count of days tells the reader less than the date does. */
const MAX_RELATIVE_DAY_COUNT = 60;

export function getMonthName({ names }: Locale, list: MonthList, month: number): string {
  return getElement(names[list], month - 1);
}

export function getWeekdayName({ names }: Locale, date: IsoDate): string {
  return getElement(names.weekdays, getWeekday(date));
}

export function getShortWeekdayName({ names }: Locale, date: IsoDate): string {
  return getElement(names.shortWeekdays, getWeekday(date));
}

function getDateValues(locale: Locale, date: IsoDate, list: MonthList) {
  const { year, month, day } = getDateParts(date);
  const weekday = getShortWeekdayName(locale, date);
  return { year, month: getMonthName(locale, list, month), day, weekday };
}

/** "Thu, 14 January 2027". */
export function formatLongDate(locale: Locale, date: IsoDate): string {
  return locale.t('date.full', getDateValues(locale, date, 'months'));
}

/** "Thursday, 14 January 2027". */
export function formatSpokenDate(locale: Locale, date: IsoDate): string {
  const weekday = getWeekdayName(locale, date);
  return locale.t('date.full', { ...getDateValues(locale, date, 'months'), weekday });
}

/** "Thu, 14 Jan 2027". Omits the year when `today` is given and is in the same year. */
export function formatShortDate(locale: Locale, date: IsoDate, today?: IsoDate): string {
  const values = getDateValues(locale, date, 'shortMonths');
  const isCurrentYear = today !== undefined && getDateParts(today).year === values.year;
  return locale.t(isCurrentYear ? 'date.withoutYear' : 'date.full', values);
}

/** "14 January". */
export function formatDayOfMonth(locale: Locale, date: IsoDate): string {
  return locale.t('date.dayOfMonth', getDateValues(locale, date, 'months'));
}

/** "January 2027". */
export function formatMonthAndYear(locale: Locale, date: IsoDate): string {
  const { year, month } = getDateParts(date);
  return `${getMonthName(locale, 'months', month)} ${year}`;
}

/** "Tomorrow" or "In 8 days". Returns null for a distant date. */
export function formatRelativeDate({ t }: Locale, date: IsoDate, today: IsoDate): string | null {
  const dayOffset = countDaysBetween(today, date);
  const dayCount = Math.abs(dayOffset);
  if (dayCount > MAX_RELATIVE_DAY_COUNT) return null;
  if (dayCount === 0) return t('date.today');
  if (dayCount === 1) return t(dayOffset > 0 ? 'date.tomorrow' : 'date.yesterday');
  return t(dayOffset > 0 ? 'date.inDays' : 'date.daysAgo', { dayCount });
}

/** "Dhanu 30". */
export function formatMalayalamDay(locale: Locale, date: DateParts | null): string {
  return date ? `${getMonthName(locale, 'meMonths', date.month)} ${date.day}` : MISSING_VALUE;
}

/** "1202 Dhanu 30", in the calendar whose month names are `list`. */
export function formatEraDate(locale: Locale, list: MonthList, date: DateParts | null): string {
  if (!date) return MISSING_VALUE;
  return `${date.year} ${getMonthName(locale, list, date.month)} ${date.day}`;
}

/** Returns the message values that state the years which `range` covers. */
export function getYearBounds({ firstDate, lastDate }: DateRange) {
  return { firstYear: getDateParts(firstDate).year, lastYear: getDateParts(lastDate).year };
}
