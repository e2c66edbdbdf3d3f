import type { Calendar } from '@/lib/calendar/calendar';
import { getOrCompute } from '@/lib/collections';
import type { Observer } from '@/lib/places/place';
import { addDays, compareDates, type DateRange, type IsoDate } from '@/lib/time/iso-date';

import { iterateOccurrences } from './occurrences';
import type { Reminder } from './reminder';

export interface AgendaEntry {
  reminder: Reminder;
  date: IsoDate;
}

export interface UpcomingReminder {
  reminder: Reminder;
  nextDate: IsoDate | null;
}

export interface AgendaSource {
  calendar: Calendar;
  reminders: readonly Reminder[];
  place: Observer;
}

function collectEntries(
  { calendar, reminders, place }: AgendaSource,
  fromDate: IsoDate,
  getToDate: (reminder: Reminder) => IsoDate,
): AgendaEntry[] {
  return reminders
    .filter(({ enabled }) => enabled)
    .flatMap((reminder) => {
      const query = { fromDate, toDate: getToDate(reminder), place };
      const occurrences = [...iterateOccurrences(calendar, reminder, query)];
      return occurrences.map(({ date }) => ({ reminder, date }));
    })
    .sort((a, b) => compareDates(a.date, b.date));
}

/** Returns every occurrence of an enabled reminder within `range`, in date order. */
export function listAgenda(source: AgendaSource, range: DateRange): AgendaEntry[] {
  return collectEntries(source, range.firstDate, () => range.lastDate);
}

/** Returns the enabled reminders that are due on `today` or within their days-before window. */
export function listDueReminders(source: AgendaSource, today: IsoDate): AgendaEntry[] {
  return collectEntries(source, today, ({ daysBefore }) => addDays(today, daysBefore));
}

/**
 * Returns a function that sorts reminders by next date, with those that have none last. It keeps
 * each reminder's result, so that after an edit only the edited one is computed again.
 */
export function createUpcomingLister(calendar: Calendar, place: Observer, today: IsoDate) {
  const rowsByReminder = new WeakMap<Reminder, UpcomingReminder>();
  const afterLastDate = addDays(calendar.lastDate, 1);

  function buildRow(reminder: Reminder): UpcomingReminder {
    const [occurrence] = iterateOccurrences(calendar, reminder, { fromDate: today, place });
    return { reminder, nextDate: occurrence?.date ?? null };
  }

  return (reminders: readonly Reminder[]): UpcomingReminder[] =>
    reminders
      .map((reminder) => getOrCompute(rowsByReminder, reminder, () => buildRow(reminder)))
      .sort((a, b) => compareDates(a.nextDate ?? afterLastDate, b.nextDate ?? afterLastDate));
}
