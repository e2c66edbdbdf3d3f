import { findPartitionIndex, getElement } from '@/lib/collections';
import { countDaysBetween, type IsoDate } from '@/lib/time/iso-date';

/** The Gregorian `date` on which `month` of `year` starts in another calendar. */
export interface MonthStart {
  date: IsoDate;
  year: number;
  month: number;
}

/** Returns the start of the month that contains `date`, with the day number of `date`. */
export function locateDate<Start extends MonthStart>(
  monthStarts: readonly Start[],
  date: IsoDate,
): Start & { day: number } {
  const nextIndex = findPartitionIndex(monthStarts, (monthStart) => monthStart.date <= date);
  const monthStart = getElement(monthStarts, nextIndex - 1);
  return { ...monthStart, day: countDaysBetween(monthStart.date, date) + 1 };
}
