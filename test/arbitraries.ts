import { constantFrom, integer } from 'fast-check';

import { TOWNS } from '@/lib/places/towns';
import { addDays, countDaysBetween } from '@/lib/time/iso-date';

/** Excludes the two days at each end of the calendar, where a value can be unavailable. */
export const anyDate = integer({ min: 0, max: countDaysBetween('2015-01-03', '2050-12-28') }).map(
  (dayOffset) => addDays('2015-01-03', dayOffset),
);

export const anyTown = constantFrom(...TOWNS);
