import { computeDaylight } from '@/lib/astronomy/sun-times';
import type { Observer } from '@/lib/places/place';
import { addDays, type DateParts, type IsoDate } from '@/lib/time/iso-date';
import { DAY_MS } from '@/lib/time/units';

import type { Calendar } from './calendar';
import type { CalendarEvent } from './calendar-event';
import { findIntervalAt } from './intervals';
import { buildSunTimes, type SunTimes } from './kaalam';
import { NAAZIKA_MS, convertMsToNaazika, type NaazikaDuration } from './naazika';
import { getNextIndex, type IntervalKind } from './numbering';

/** A Naal or Thidhi as seen from one place on one day. */
export interface DayInterval {
  index: number;
  /** Null where there is no sunrise, or when the end needs an unavailable record. */
  endsAt: number | null;
  /** From the local sunrise to `endsAt`. */
  duration: NaazikaDuration | null;
  endsAfterNextSunrise: boolean;
}

export interface DaySunTimes extends SunTimes {
  nextSunrise: number;
}

/** Fields are null, and lists empty, when the record that they need is unavailable. */
export interface DayDetails {
  date: IsoDate;
  malayalamDate: DateParts | null;
  sakaDate: DateParts | null;
  hijriDate: DateParts | null;
  /** Null in polar day or night. */
  sunTimes: DaySunTimes | null;
  /** Every Naal from the local sunrise to the next. The first is the Naal of the day. */
  naals: DayInterval[];
  /** Every Thidhi from the local sunrise to the next. The first is the Thidhi of the day. */
  thidhis: DayInterval[];
  events: CalendarEvent[];
}

function computeSunTimes(date: IsoDate, place: Observer): DaySunTimes | null {
  const daylight = computeDaylight(date, place);
  if (!daylight) return null;

  // On the eve of polar day or night there is no next sunrise, so the day spans 24 hours.
  const nextSunrise = computeDaylight(addDays(date, 1), place)?.sunrise;
  return {
    nextSunrise: nextSunrise ?? daylight.sunrise + DAY_MS,
    ...buildSunTimes(date, daylight),
  };
}

function buildUntimedInterval(index: number): DayInterval {
  return { index, endsAt: null, duration: null, endsAfterNextSunrise: false };
}

function listDayIntervals(
  calendar: Calendar,
  kind: IntervalKind,
  { sunrise, nextSunrise }: DaySunTimes,
): DayInterval[] {
  const intervals: DayInterval[] = [];
  let interval = findIntervalAt(calendar, kind, sunrise);

  while (interval) {
    const { index, endsAt } = interval;
    const endsAfterNextSunrise = endsAt > nextSunrise;
    const duration = convertMsToNaazika(endsAt - sunrise);
    intervals.push({ index, endsAt, duration, endsAfterNextSunrise });
    if (endsAfterNextSunrise) break;

    // Two records can round one end differently, so the lookup steps well past it.
    interval = findIntervalAt(calendar, kind, endsAt + NAAZIKA_MS);
    if (!interval) intervals.push(buildUntimedInterval(getNextIndex(kind, index)));
  }
  return intervals;
}

export function getMalayalamDate(calendar: Calendar, date: IsoDate): DateParts | null {
  const record = calendar.getRecord(date);
  return record && { year: record.meYear, month: record.meMonth, day: record.meDay };
}

/** Returns the Hijri date of the record `hijriOffset` days away, which rolls over month ends. */
export function getHijriDate(
  calendar: Calendar,
  date: IsoDate,
  hijriOffset: number,
): DateParts | null {
  const record = calendar.getRecord(addDays(date, hijriOffset));
  return record && { year: record.hijriYear, month: record.hijriMonth, day: record.hijriDay };
}

export function getDayDetails(
  calendar: Calendar,
  date: IsoDate,
  place: Observer,
  hijriOffset = 0,
): DayDetails {
  const record = calendar.getRecord(date);
  const sunTimes = computeSunTimes(date, place);

  const listIntervals = (kind: IntervalKind) => {
    if (sunTimes) return listDayIntervals(calendar, kind, sunTimes);
    return record ? [buildUntimedInterval(record[`${kind}Index`])] : [];
  };

  return {
    date,
    malayalamDate: getMalayalamDate(calendar, date),
    sakaDate: record && { year: record.sakaYear, month: record.sakaMonth, day: record.sakaDay },
    hijriDate: getHijriDate(calendar, date, hijriOffset),
    sunTimes,
    naals: listIntervals('naal'),
    thidhis: listIntervals('thidhi'),
    events: calendar.listEvents({ firstDate: date, lastDate: date }),
  };
}
