import type { Observer } from '@/lib/places/place';
import {
  SATURDAY,
  SUNDAY,
  getDateParts,
  getMonthRange,
  getWeekday,
  listDates,
  type DateParts,
  type IsoDate,
} from '@/lib/time/iso-date';

import type { Calendar } from './calendar';
import { getDayDetails, type DayDetails } from './day-details';

export const DAYS_PER_WEEK = 7;

export interface MonthGrid {
  /** Rows of seven cells, Sunday first. A null cell is outside the month. */
  weeks: (DayDetails | null)[][];
  /** The first day shown of each Malayalam month that overlaps the Gregorian month. */
  malayalamMonths: DateParts[];
}

/** Kerala's offices and schools close on Sundays and on the second Saturday of each month. */
export function isWeeklyHoliday(date: IsoDate): boolean {
  const weekday = getWeekday(date);
  const weekNumber = Math.ceil(getDateParts(date).day / DAYS_PER_WEEK);
  return weekday === SUNDAY || (weekday === SATURDAY && weekNumber === 2);
}

/** Returns the grid of the Gregorian month that contains `date`. */
export function getMonthGrid(calendar: Calendar, date: IsoDate, place: Observer): MonthGrid {
  const range = getMonthRange(date);
  const days = listDates(range).map((cellDate) => getDayDetails(calendar, cellDate, place));
  const leadingCellCount = getWeekday(range.firstDate);
  const weekCount = Math.ceil((leadingCellCount + days.length) / DAYS_PER_WEEK);

  return {
    weeks: Array.from({ length: weekCount }, (_, weekIndex) =>
      Array.from(
        { length: DAYS_PER_WEEK },
        (_, weekday) => days[weekIndex * DAYS_PER_WEEK + weekday - leadingCellCount] ?? null,
      ),
    ),
    malayalamMonths: days
      .flatMap((day) => day.malayalamDate ?? [])
      .filter(({ month }, index, dates) => month !== dates[index - 1]?.month),
  };
}
