import type { Observer } from '@/lib/places/place';
import {
  convertToEpochDay,
  convertToIsoDate,
  type DateRange,
  type EpochDay,
  type IsoDate,
} from '@/lib/time/iso-date';

import { memoizeByDay, type Calendar } from './calendar';
import type { DayRecord } from './day-record';
import { listIntervals, type AlmanacInterval } from './intervals';
import { INTERVAL_COUNTS, MAX_ME_DAY, type IntervalKind } from './numbering';
import type { ObservanceDateFinder } from './observance-dates';

/** The start can precede the calendar's range; the end is clamped to it. */
export interface MalayalamMonth extends DateRange {
  meMonth: number;
  firstDay: EpochDay;
  lastDay: EpochDay;
  /** The ISO instant of the sankramam that ends this month. Null when it is unavailable. */
  nextSankramamAt: string | null;
  anchor: Anchor;
}

export interface Observance {
  date: IsoDate;
  interval: AlmanacInterval;
}

/** The mean number of days in which the Moon passes through every Naal, or every Thidhi. */
const CYCLE_DAY_COUNTS: Record<IntervalKind, number> = { naal: 27.32, thidhi: 29.53 };

/** Covers the error of the Moon's mean motion, an interval's length and the record of its start. */
const MARGIN_DAY_COUNT = 4;

/** The first valid record at or after some day. */
interface Anchor {
  epochDay: EpochDay;
  record: DayRecord;
}

function findAnchor(calendar: Calendar, fromDay: EpochDay): Anchor | null {
  for (let epochDay = fromDay; epochDay <= calendar.lastDay; epochDay++) {
    const record = calendar.getRecordByDay(epochDay);
    if (record) return { epochDay, record };
  }
  return null;
}

function getMonthStartDay({ epochDay, record }: Anchor): EpochDay {
  return epochDay - record.meDay + 1;
}

/** Estimates the days around `anchor` on which an interval runs, so that few records are read. */
function estimateDays({ epochDay, record }: Anchor, kind: IntervalKind, index: number): EpochDay[] {
  const cycleFraction = (index - record[`${kind}Index`]) / INTERVAL_COUNTS[kind];
  return [-2, -1, 0, 1, 2].map(
    (cycleOffset) => epochDay + Math.round((cycleOffset + cycleFraction) * CYCLE_DAY_COUNTS[kind]),
  );
}

/** Returns the month that contains `epochDay`, or null after the calendar's last day. */
const findMonth = memoizeByDay((calendar, epochDay): MalayalamMonth | null => {
  const anchor = findAnchor(calendar, epochDay);
  if (!anchor) return null;

  const firstDay = getMonthStartDay(anchor);
  const nextAnchor = findAnchor(calendar, Math.min(firstDay + MAX_ME_DAY, calendar.lastDay));
  const hasNextMonth = nextAnchor !== null && getMonthStartDay(nextAnchor) > anchor.epochDay;
  const lastDay = hasNextMonth ? getMonthStartDay(nextAnchor) - 1 : calendar.lastDay;

  return {
    anchor,
    meMonth: anchor.record.meMonth,
    firstDay,
    lastDay,
    firstDate: convertToIsoDate(firstDay),
    lastDate: convertToIsoDate(lastDay),
    nextSankramamAt: calendar.getRecordByDay(lastDay + 1)?.sankramamAt ?? null,
  };
});

/** Yields the month that contains `fromDate` and every later month of the calendar. */
export function* iterateMalayalamMonths(
  calendar: Calendar,
  fromDate: IsoDate,
): Generator<MalayalamMonth, void> {
  let month = findMonth(calendar, Math.max(convertToEpochDay(fromDate), calendar.firstDay));
  while (month) {
    yield month;
    month = findMonth(calendar, month.lastDay + 1);
  }
}

/** Returns false when the end of `month` is unknown, as for the calendar's last month. */
export function isMonthComplete(month: MalayalamMonth): boolean {
  return month.nextSankramamAt !== null;
}

/** Returns the date of `meDay` in `month`, or null when the month is shorter. */
export function findDateInMonth(month: MalayalamMonth, meDay: number): IsoDate | null {
  const epochDay = month.firstDay + meDay - 1;
  return meDay >= 1 && epochDay <= month.lastDay ? convertToIsoDate(epochDay) : null;
}

export interface ObservanceQuery {
  kind: IntervalKind;
  index: number;
  findDate: ObservanceDateFinder;
  place: Observer;
}

/** Returns the observances of one Naal or Thidhi in and just around `month`, in date order. */
export function listNearbyObservances(
  calendar: Calendar,
  { anchor, firstDay, lastDay }: MalayalamMonth,
  { kind, index, findDate, place }: ObservanceQuery,
): Observance[] {
  return estimateDays(anchor, kind, index)
    .filter((day) => day >= firstDay - MARGIN_DAY_COUNT && day <= lastDay + MARGIN_DAY_COUNT)
    .flatMap((day) => listIntervals(calendar, kind, day - MARGIN_DAY_COUNT, day + MARGIN_DAY_COUNT))
    .filter((interval) => interval.index === index)
    .map((interval) => ({ date: findDate(interval, place), interval }));
}
