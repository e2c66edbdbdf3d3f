import { findPartitionIndex, getElement, getOrCompute } from '@/lib/collections';
import {
  convertToEpochDay,
  convertToIsoDate,
  type DateRange,
  type EpochDay,
  type IsoDate,
} from '@/lib/time/iso-date';

import type { CalendarEvent } from './calendar-event';
import { isDayRecord, type DayRecord } from './day-record';

export interface CalendarData {
  /** Sorted by date. The remaining fields are validated when a record is first read. */
  days: readonly Pick<DayRecord, 'gregorianDate'>[];
  /** Sorted by date, and by importance within a date. */
  events: readonly CalendarEvent[];
}

export interface Calendar extends DateRange {
  firstDay: EpochDay;
  lastDay: EpochDay;
  events: readonly CalendarEvent[];
  /** Returns null when the record is outside the range, missing or invalid. */
  getRecord(date: IsoDate): DayRecord | null;
  getRecordByDay(epochDay: EpochDay): DayRecord | null;
  listEvents(range: DateRange): CalendarEvent[];
  listSeriesEvents(seriesId: string): readonly CalendarEvent[];
}

/** Creates a calendar in constant time: validation and indexing happen on first use. */
export function createCalendar({ days, events }: CalendarData): Calendar {
  const firstDate = getElement(days, 0).gregorianDate;
  const lastDate = getElement(days, days.length - 1).gregorianDate;
  const firstDay = convertToEpochDay(firstDate);
  const recordsByDay = new Map<EpochDay, DayRecord | null>();
  const eventsBySeriesId = new Map<string, CalendarEvent[]>();

  function readRecord(epochDay: EpochDay): DayRecord | null {
    const indexedDay = days[epochDay - firstDay];
    if (isDayRecord(indexedDay) && convertToEpochDay(indexedDay.gregorianDate) === epochDay) {
      return indexedDay;
    }
    // A missing record shifts the indices of the later ones.
    const date = convertToIsoDate(epochDay);
    const day = days[findPartitionIndex(days, ({ gregorianDate }) => gregorianDate < date)];
    return isDayRecord(day) && day.gregorianDate === date ? day : null;
  }

  function getRecordByDay(epochDay: EpochDay): DayRecord | null {
    return getOrCompute(recordsByDay, epochDay, () => readRecord(epochDay));
  }

  return {
    firstDate,
    lastDate,
    firstDay,
    lastDay: convertToEpochDay(lastDate),
    events,
    getRecord: (date) => getRecordByDay(convertToEpochDay(date)),
    getRecordByDay,
    listEvents: (range) =>
      events.slice(
        findPartitionIndex(events, ({ date }) => date < range.firstDate),
        findPartitionIndex(events, ({ date }) => date <= range.lastDate),
      ),
    listSeriesEvents: (seriesId) =>
      getOrCompute(eventsBySeriesId, seriesId, () =>
        events.filter((event) => event.seriesId === seriesId),
      ),
  };
}

/** Wraps `computeValue` so that it runs once for each calendar and day. */
export function memoizeByDay<Value>(
  computeValue: (calendar: Calendar, epochDay: EpochDay) => Value,
): (calendar: Calendar, epochDay: EpochDay) => Value {
  const caches = new WeakMap<Calendar, Map<EpochDay, Value>>();
  return (calendar, epochDay) => {
    const cache = getOrCompute(caches, calendar, () => new Map());
    return getOrCompute(cache, epochDay, () => computeValue(calendar, epochDay));
  };
}
