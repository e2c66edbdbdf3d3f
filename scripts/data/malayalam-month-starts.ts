import { SOLAR_SIGN_CYCLE, listSegments } from '@/lib/astronomy/ephemeris';
import { requireDaylight } from '@/lib/astronomy/sun-times';
import { ME_MONTH, ME_YEAR_OFFSET } from '@/lib/calendar/numbering';
import type { Observer } from '@/lib/places/place';
import {
  addDays,
  getDateParts,
  getUtcMidnight,
  type DateRange,
  type IsoDate,
} from '@/lib/time/iso-date';
import { getCivilDate } from '@/lib/time/zoned-time';

import type { MonthStart } from './month-start';

export interface MalayalamMonthStart extends MonthStart {
  sankramamAt: number;
}

const THIRUVANANTHAPURAM: Observer = { latitude: 8.52, longitude: 76.94, timeZone: 'Asia/Kolkata' };
const CUTOFF_FRACTION_OF_DAYTIME = 3 / 5;

/** A sankramam before the cutoff starts the month on the same day, and a later one on the next. */
function findMonthStartDate(sankramamAt: number): IsoDate {
  const date = getCivilDate(sankramamAt, THIRUVANANTHAPURAM.timeZone);
  const { sunrise, sunset } = requireDaylight(date, THIRUVANANTHAPURAM);
  const cutoff = sunrise + (sunset - sunrise) * CUTOFF_FRACTION_OF_DAYTIME;
  return sankramamAt <= cutoff ? date : addDays(date, 1);
}

function getMeYear(monthStartDate: IsoDate, meMonth: number): number {
  const { year } = getDateParts(monthStartDate);
  const startsInYearOfChingam = meMonth >= ME_MONTH.chingam && meMonth <= ME_MONTH.dhanu;
  return (startsInYearOfChingam ? year : year - 1) - ME_YEAR_OFFSET;
}

/** Returns the start of every Malayalam month that overlaps `range`. */
export function computeMalayalamMonthStarts(range: DateRange): MalayalamMonthStart[] {
  const fromInstant = getUtcMidnight(range.firstDate) - 2 * SOLAR_SIGN_CYCLE.maxSegmentDurationMs;
  const signs = listSegments(SOLAR_SIGN_CYCLE, fromInstant, getUtcMidnight(range.lastDate));

  return signs.map(({ index, endsAt: sankramamAt }) => {
    const month = (index % SOLAR_SIGN_CYCLE.segmentCount) + 1;
    const date = findMonthStartDate(sankramamAt);
    return { date, year: getMeYear(date, month), month, sankramamAt };
  });
}
