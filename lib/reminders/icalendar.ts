// This module loads ical.js, so the app imports it on demand.
import ICAL from 'ical.js';

import { addDays, addMonths, type IsoDate } from '@/lib/time/iso-date';
import { getTimeParts } from '@/lib/time/time-of-day';

import { listAgenda, type AgendaEntry, type AgendaSource } from './agenda';
import type { Reminder } from './reminder';

const EXPORT_YEAR_COUNT = 10;

// ical.js does not count a continuation line's leading space towards the limit of 75 octets.
ICAL.foldLength = 74;

/** A property and a component in jCal (RFC 7265), the JSON form that ical.js serialises. */
type Property = [name: string, parameters: object, type: string, value: string];
type Component = [name: string, properties: Property[], components: Component[]];

/** ical.js escapes line feeds. iCalendar text has no form for other control characters. */
function buildTextProperty(name: string, text: string): Property {
  const value = text.replace(/\r\n?/g, '\n').replace(/[\0-\x08\x0b-\x1f\x7f]/g, ' ');
  return [name, {}, 'text', value];
}

function buildAlarm({ title, alertTime }: Reminder, daysBefore: number): Component {
  const { hour, minute } = getTimeParts(alertTime);
  const offsetSeconds = ((hour - 24 * daysBefore) * 60 + minute) * 60;
  const properties: Property[] = [
    buildTextProperty('action', 'DISPLAY'),
    buildTextProperty('description', title),
    ['trigger', {}, 'duration', ICAL.Duration.fromSeconds(offsetSeconds).toString()],
  ];
  return ['valarm', properties, []];
}

function buildEvent({ reminder, date }: AgendaEntry, timestamp: string): Component {
  const properties: Property[] = [
    buildTextProperty('uid', `${reminder.id}-${date}@naalvazhi`),
    ['dtstamp', {}, 'date-time', timestamp],
    ['dtstart', {}, 'date', date],
    ['dtend', {}, 'date', addDays(date, 1)],
    buildTextProperty('summary', reminder.title),
    buildTextProperty('transp', 'TRANSPARENT'),
  ];
  if (reminder.note) properties.push(buildTextProperty('description', reminder.note));

  const alarms = [buildAlarm(reminder, reminder.daysBefore)];
  if (reminder.daysBefore > 0 && reminder.isSameDayAlertEnabled) {
    alarms.push(buildAlarm(reminder, 0));
  }
  return ['vevent', properties, alarms];
}

/**
 * Writes one all-day event for each occurrence, because no RRULE can express these dates.
 * Returns null when no enabled reminder has an occurrence.
 */
export function serializeICalendar(
  source: AgendaSource,
  today: IsoDate,
  now: number,
): string | null {
  const lastDate = addDays(addMonths(today, 12 * EXPORT_YEAR_COUNT), -1);
  const entries = listAgenda(source, { firstDate: today, lastDate });
  if (entries.length === 0) return null;

  const timestamp = ICAL.Time.fromJSDate(new Date(now), true).toString();
  const calendar: Component = [
    'vcalendar',
    [buildTextProperty('version', '2.0'), buildTextProperty('prodid', '-//Naalvazhi//EN')],
    entries.map((entry) => buildEvent(entry, timestamp)),
  ];
  return ICAL.stringify(calendar);
}
