import { DAY_MS } from '@/lib/time/units';

const J2000 = Date.UTC(2000, 0, 1, 12);
const JULIAN_CENTURY_MS = 36_525 * DAY_MS;

/** Returns the Julian centuries from the J2000 epoch to `instant`. */
export function getJulianCenturies(instant: number): number {
  return (instant - J2000) / JULIAN_CENTURY_MS;
}
