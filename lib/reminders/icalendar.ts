// This module loads ical.js, so the app imports it on demand.
import ICAL from 'ical.js';

import { getOrCompute } from '@/lib/collections';
import { addDays, addMonths, type IsoDate } from '@/lib/time/iso-date';
import { getTimeParts } from '@/lib/time/time-of-day';

import { listAgenda, type AgendaEntry, type AgendaSource } from './agenda';
import type { Reminder } from './reminder';

const EXPORT_YEAR_COUNT = 10;
const LINE_BREAK = '\r\n';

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

function serializeProperty(property: Property): string {
  return ICAL.stringify.property(property, ICAL.design.icalendar, false);
}

/** Serialises the lines that all events of `reminder` share, which are most of the file. */
function serializeSharedLines(reminder: Reminder, now: number): string {
  const { title, note, daysBefore, isSameDayAlertEnabled } = reminder;
  const properties: Property[] = [
    ['dtstamp', {}, 'date-time', ICAL.Time.fromJSDate(new Date(now), true).toString()],
    buildTextProperty('summary', title),
    buildTextProperty('transp', 'TRANSPARENT'),
  ];
  if (note) properties.push(buildTextProperty('description', note));

  const alarmDays = daysBefore > 0 && isSameDayAlertEnabled ? [daysBefore, 0] : [daysBefore];
  const alarms = alarmDays.map((dayCount) =>
    ICAL.stringify.component(buildAlarm(reminder, dayCount), ICAL.design.icalendar),
  );
  return [...properties.map(serializeProperty), ...alarms].join(LINE_BREAK);
}

function listEventLines({ reminder, date }: AgendaEntry, sharedLines: string): string[] {
  const properties: Property[] = [
    buildTextProperty('uid', `${reminder.id}-${date}@naalvazhi`),
    ['dtstart', {}, 'date', date],
    ['dtend', {}, 'date', addDays(date, 1)],
  ];
  return ['BEGIN:VEVENT', ...properties.map(serializeProperty), sharedLines, 'END:VEVENT'];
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

  const sharedLinesCache = new Map<Reminder, string>();
  const getSharedLines = (reminder: Reminder) =>
    getOrCompute(sharedLinesCache, reminder, () => serializeSharedLines(reminder, now));
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Naalvazhi//EN',
    ...entries.flatMap((entry) => listEventLines(entry, getSharedLines(entry.reminder))),
    'END:VCALENDAR',
    '',
  ].join(LINE_BREAK);
}
