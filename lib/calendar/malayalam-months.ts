import type { Observer } from '@/lib/places/place';
import { addDays, isDateInRange, type DateRange, type IsoDate } from '@/lib/time/iso-date';

import { memoizeByDate, type Calendar } from './calendar';
import type { DayRecord } from './day-record';
import { listIntervals, type AlmanacInterval } from './intervals';
import { MAX_ME_DAY, type IntervalKind } from './numbering';
import type { ObservanceDateFinder } from './observance-dates';

/** `firstDate` can precede the calendar's range; `lastDate` is clamped to it. */
export interface MalayalamMonth extends DateRange {
  meYear: number;
  meMonth: number;
  /** The sankramam that ends this month, or null when its record is unavailable. */
  nextSankramamAt: number | null;
  /** Returns the following month, or null at the end of the calendar. */
  getNextMonth(): MalayalamMonth | null;
  /** Returns the intervals in this month and in a margin of a few days around it. */
  listNearbyIntervals(kind: IntervalKind): AlmanacInterval[];
}

export interface Observance {
  date: IsoDate;
  interval: AlmanacInterval;
}

/** Covers an interval's length, the largest zone difference and the record of its start. */
const MARGIN_DAY_COUNT = 4;

function findRecordAtOrAfter(calendar: Calendar, fromDate: IsoDate): DayRecord | null {
  for (let date = fromDate; date <= calendar.lastDate; date = addDays(date, 1)) {
    const record = calendar.getRecord(date);
    if (record) return record;
  }
  return null;
}

function getMonthStartDate(record: DayRecord): IsoDate {
  return addDays(record.gregorianDate, 1 - record.meDay);
}

function buildMonth(calendar: Calendar, record: DayRecord): MalayalamMonth {
  const firstDate = getMonthStartDate(record);
  const nextMonthRecord = findRecordAtOrAfter(calendar, addDays(firstDate, MAX_ME_DAY));
  const nextFirstDate = nextMonthRecord
    ? getMonthStartDate(nextMonthRecord)
    : addDays(calendar.lastDate, 1);
  const lastDate = addDays(nextFirstDate, -1);
  const nextSankramam = calendar.getRecord(nextFirstDate)?.sankramamAt;
  const intervalsByKind: Partial<Record<IntervalKind, AlmanacInterval[]>> = {};

  return {
    meYear: record.meYear,
    meMonth: record.meMonth,
    firstDate,
    lastDate,
    nextSankramamAt: nextSankramam ? Date.parse(nextSankramam) : null,
    getNextMonth: () => findMalayalamMonth(calendar, nextFirstDate),
    listNearbyIntervals: (kind) =>
      (intervalsByKind[kind] ??= listIntervals(calendar, kind, {
        firstDate: addDays(firstDate, -MARGIN_DAY_COUNT),
        lastDate: addDays(lastDate, MARGIN_DAY_COUNT),
      })),
  };
}

/** Returns the month that contains `date`, the first month before the range, or null after it. */
const findMalayalamMonth = memoizeByDate((calendar, date): MalayalamMonth | null => {
  const fromDate = date < calendar.firstDate ? calendar.firstDate : date;
  const record = findRecordAtOrAfter(calendar, fromDate);
  return record && buildMonth(calendar, record);
});

/** Yields the month that contains `fromDate` and every later month of the calendar. */
export function* iterateMalayalamMonths(
  calendar: Calendar,
  fromDate: IsoDate,
): Generator<MalayalamMonth, void> {
  for (let month = findMalayalamMonth(calendar, fromDate); month; month = month.getNextMonth()) {
    yield month;
  }
}

/** Returns the date of `meDay` in `month`, or null when the month is shorter. */
export function findDateInMonth(month: MalayalamMonth, meDay: number): IsoDate | null {
  const date = addDays(month.firstDate, meDay - 1);
  return isDateInRange(date, month) ? date : null;
}

export interface ObservanceQuery {
  kind: IntervalKind;
  index: number;
  findDate: ObservanceDateFinder;
  place: Observer;
}

/** Returns the observances of one Naal or Thidhi in and just around `month`, in date order. */
export function listNearbyObservances(
  month: MalayalamMonth,
  { kind, index, findDate, place }: ObservanceQuery,
): Observance[] {
  return month
    .listNearbyIntervals(kind)
    .filter((interval) => interval.index === index)
    .map((interval) => ({ date: findDate(interval, place), interval }));
}
