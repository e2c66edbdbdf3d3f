import type { Calendar } from '@/lib/calendar/calendar';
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

/** Returns all reminders sorted by next date. Those without one come last. */
export function listUpcomingReminders(
  { calendar, reminders, place }: AgendaSource,
  today: IsoDate,
): UpcomingReminder[] {
  const afterLastDate = addDays(calendar.lastDate, 1);
  return reminders
    .map((reminder) => {
      const [occurrence] = iterateOccurrences(calendar, reminder, { fromDate: today, place });
      return { reminder, nextDate: occurrence?.date ?? null };
    })
    .sort((a, b) => compareDates(a.nextDate ?? afterLastDate, b.nextDate ?? afterLastDate));
}
