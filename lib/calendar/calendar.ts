import { findPartitionIndex, getElement, getOrCompute, groupByKey } from '@/lib/collections';
import type { DateRange, IsoDate } from '@/lib/time/iso-date';

import type { CalendarEvent } from './calendar-event';
import { dayRecordSchema, type DayRecord } from './day-record';

export interface CalendarData {
  /** Sorted by date. The remaining fields are validated when a record is first read. */
  days: readonly Pick<DayRecord, 'gregorianDate'>[];
  /** Sorted by date, and by importance within a date. */
  events: readonly CalendarEvent[];
}

export interface Calendar extends DateRange {
  events: readonly CalendarEvent[];
  /** Returns null when the record is outside the range, missing or invalid. */
  getRecord(date: IsoDate): DayRecord | null;
  listEvents(range: DateRange): CalendarEvent[];
  listSeriesEvents(seriesId: string): readonly CalendarEvent[];
}

/** Creates a calendar in constant time: validation and indexing happen on first use. */
export function createCalendar({ days, events }: CalendarData): Calendar {
  const recordsByDate = new Map<IsoDate, DayRecord | null>();
  let eventsBySeriesId: Map<string, CalendarEvent[]> | undefined;

  function readRecord(date: IsoDate): DayRecord | null {
    const day = days[findPartitionIndex(days, ({ gregorianDate }) => gregorianDate < date)];
    if (day?.gregorianDate !== date) return null;
    return dayRecordSchema.safeParse(day).data ?? null;
  }

  return {
    firstDate: getElement(days, 0).gregorianDate,
    lastDate: getElement(days, days.length - 1).gregorianDate,
    events,
    getRecord: (date) => getOrCompute(recordsByDate, date, () => readRecord(date)),
    listEvents: ({ firstDate, lastDate }) =>
      events.slice(
        findPartitionIndex(events, ({ date }) => date < firstDate),
        findPartitionIndex(events, ({ date }) => date <= lastDate),
      ),
    listSeriesEvents(seriesId) {
      eventsBySeriesId ??= groupByKey(events, (event) => event.seriesId);
      return eventsBySeriesId.get(seriesId) ?? [];
    },
  };
}

/** Wraps `computeValue` so that it runs once for each calendar and date. */
export function memoizeByDate<Value>(
  computeValue: (calendar: Calendar, date: IsoDate) => Value,
): (calendar: Calendar, date: IsoDate) => Value {
  const caches = new WeakMap<Calendar, Map<IsoDate, Value>>();
  return (calendar, date) => {
    const cache = getOrCompute(caches, calendar, () => new Map());
    return getOrCompute(cache, date, () => computeValue(calendar, date));
  };
}
