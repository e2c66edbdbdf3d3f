import { Body, Observer, SearchRiseSet } from 'astronomy-engine';

import { requireDaylight } from '@/lib/astronomy/sun-times';
import { addDays, countDaysBetween, type IsoDate } from '@/lib/time/iso-date';
import { MINUTE_MS } from '@/lib/time/units';

import { OBSERVED_HIJRI_MONTH_STARTS } from './hijri-sightings';
import type { MonthStart } from './month-start';

const KOZHIKODE = { latitude: 11.26, longitude: 75.78, timeZone: 'Asia/Kolkata' };
const MIN_MOONSET_LAG_MS = 32 * MINUTE_MS;

/** Starts the recurrence. An error of one day here is corrected within two months. */
const INITIAL_MONTH_START: MonthStart = { date: '2012-11-16', year: 1434, month: 1 };

function isCrescentVisible(date: IsoDate): boolean {
  const { sunrise, sunset } = requireDaylight(date, KOZHIKODE);
  const observer = new Observer(KOZHIKODE.latitude, KOZHIKODE.longitude, 0);
  const moonset = SearchRiseSet(Body.Moon, observer, -1, new Date(sunrise), 1);
  if (!moonset) throw new Error(`No moonset found at Kozhikode on ${date}`);
  return moonset.date.getTime() - sunset >= MIN_MOONSET_LAG_MS;
}

function findNextMonthStart(monthStart: MonthStart): MonthStart {
  const year = monthStart.month === 12 ? monthStart.year + 1 : monthStart.year;
  const month = (monthStart.month % 12) + 1;
  const observed = OBSERVED_HIJRI_MONTH_STARTS.find(
    (start) => start.year === year && start.month === month,
  );
  const predictedDayCount = isCrescentVisible(addDays(monthStart.date, 28)) ? 29 : 30;
  const dayCount = observed ? countDaysBetween(monthStart.date, observed.date) : predictedDayCount;

  if (dayCount !== 29 && dayCount !== 30) {
    throw new RangeError(
      `Hijri month ${monthStart.year}-${monthStart.month} must have 29 or 30 days, has ${dayCount}`,
    );
  }
  return { date: addDays(monthStart.date, dayCount), year, month };
}

/** Returns the start of every Hijri month up to `lastDate`, as sighted in Kerala. */
export function computeHijriMonthStarts(lastDate: IsoDate): MonthStart[] {
  const monthStarts: MonthStart[] = [];
  for (let start = INITIAL_MONTH_START; start.date <= lastDate; start = findNextMonthStart(start)) {
    monthStarts.push(start);
  }
  return monthStarts;
}
