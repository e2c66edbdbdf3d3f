import type { Calendar } from '@/lib/calendar/calendar';
import type { CalendarEvent } from '@/lib/calendar/calendar-event';
import { iterateMalayalamMonths } from '@/lib/calendar/malayalam-months';
import { findMinimum, findPartitionIndex } from '@/lib/collections';
import type { Observer } from '@/lib/places/place';
import {
  addMonths,
  countDaysBetween,
  getDateParts,
  isDateInRange,
  listYears,
  type DateRange,
  type IsoDate,
} from '@/lib/time/iso-date';

import { findMonthOccurrence } from './month-occurrence';
import type { Occurrence } from './occurrence';
import type { ReminderRule } from './reminder';

export interface OccurrenceQuery {
  fromDate: IsoDate;
  /** Defaults to the end of the calendar. */
  toDate?: IsoDate;
  /** The user's place, which applies when `dateBasis` is `local`. */
  place: Observer;
}

function* iterateGregorianDates(startDate: IsoDate, range: DateRange): Generator<Occurrence> {
  const startYear = getDateParts(startDate).year;
  for (const year of listYears(range)) {
    // `addMonths` turns 29 February into 28 February in a common year.
    if (year >= startYear) yield { date: addMonths(startDate, 12 * (year - startYear)) };
  }
}

function* iterateEvents(events: readonly CalendarEvent[], range: DateRange): Generator<Occurrence> {
  const firstIndex = findPartitionIndex(events, ({ date }) => date < range.firstDate);
  for (const event of events.slice(firstIndex)) yield { date: event.date, event };
}

/** Yields the dates of `rule` as if it repeated, starting at or shortly before `range`. */
function* iterateRepetitions(
  calendar: Calendar,
  rule: ReminderRule,
  range: DateRange,
  place: Observer,
): Generator<Occurrence> {
  if (rule.type === 'event') {
    if (rule.seriesId) yield* iterateEvents(calendar.listSeriesEvents(rule.seriesId), range);
  } else if (rule.type === 'gregorian') {
    if (rule.gregorianDate) yield* iterateGregorianDates(rule.gregorianDate, range);
  } else {
    for (const month of iterateMalayalamMonths(calendar, range.firstDate)) {
      const occurrence = findMonthOccurrence(calendar, month, rule, place);
      if (occurrence) yield occurrence;
      // Tested last, because the occurrence of a month can precede that month.
      if (month.firstDate > range.lastDate) return;
    }
  }
}

/** Returns the single occurrence of a `once` rule, or null if the rule is not yet resolved. */
function getResolvedOccurrence(calendar: Calendar, rule: ReminderRule): Occurrence | null {
  const date = rule.type === 'gregorian' ? rule.gregorianDate : rule.resolvedDate;
  if (!date) return null;
  if (rule.type !== 'event' || !rule.seriesId) return { date };

  // A later release can correct an event's date, so the nearest event of the series is used.
  const events = calendar.listSeriesEvents(rule.seriesId);
  const event = findMinimum(events, (candidate) =>
    Math.abs(countDaysBetween(date, candidate.date)),
  );
  return event ? { date: event.date, event } : { date };
}

/** Yields the occurrences of `rule` in date order, computing each only when it is requested. */
export function* iterateOccurrences(
  calendar: Calendar,
  rule: ReminderRule,
  { fromDate, toDate = calendar.lastDate, place }: OccurrenceQuery,
): Generator<Occurrence, void> {
  const range = { firstDate: fromDate, lastDate: toDate };
  const resolvedOccurrence = rule.repeat === 'once' ? getResolvedOccurrence(calendar, rule) : null;
  const candidates = resolvedOccurrence
    ? [resolvedOccurrence]
    : iterateRepetitions(calendar, rule, range, place);

  for (const occurrence of candidates) {
    if (occurrence.date > toDate) return;
    if (occurrence.date < fromDate || !isDateInRange(occurrence.date, calendar)) continue;
    yield occurrence;
    if (rule.repeat === 'once') return;
  }
}

export function findOccurrences(
  calendar: Calendar,
  rule: ReminderRule,
  query: OccurrenceQuery & { limit: number },
): Occurrence[] {
  const occurrences: Occurrence[] = [];
  const iterator = iterateOccurrences(calendar, rule, query);
  while (occurrences.length < query.limit) {
    const { value: occurrence } = iterator.next();
    if (!occurrence) break;
    occurrences.push(occurrence);
  }
  return occurrences;
}
