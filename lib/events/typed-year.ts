import type { Calendar } from '@/lib/calendar/calendar';
import { ME_YEAR_OFFSET } from '@/lib/calendar/numbering';
import { addDays, buildIsoDate, type DateRange, type IsoDate } from '@/lib/time/iso-date';

/** A typed year below this value is a Malayalam Era year. */
const MIN_GREGORIAN_YEAR = 1400;

export function isYearToken(token: string): boolean {
  return /^[1-9]\d{3}$/.test(token);
}

/** Returns Chingam 1 of `meYear`, or a date in that Chingam when it is outside the calendar. */
function getMeYearStart(calendar: Calendar, meYear: number): IsoDate {
  const dateInChingam = buildIsoDate({ year: meYear + ME_YEAR_OFFSET, month: 9, day: 1 });
  return addDays(dateInChingam, 1 - (calendar.getRecord(dateInChingam)?.meDay ?? 1));
}

/** Returns the dates of `year`, which is either a Gregorian or a Malayalam Era year. */
export function getYearRange(calendar: Calendar, year: number): DateRange {
  if (year >= MIN_GREGORIAN_YEAR) return { firstDate: `${year}-01-01`, lastDate: `${year}-12-31` };
  return {
    firstDate: getMeYearStart(calendar, year),
    lastDate: addDays(getMeYearStart(calendar, year + 1), -1),
  };
}
