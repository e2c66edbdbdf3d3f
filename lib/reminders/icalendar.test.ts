import { sync as independentParser } from 'node-ical';

import { KOCHI, buildReminder, calendar } from '@/test/fixtures';

import { serializeICalendar } from './icalendar';

function exportReminder(fields) {
  const source = { calendar, place: KOCHI, reminders: [buildReminder(fields)] };
  return serializeICalendar(source, '2027-01-08', Date.parse('2027-01-08T03:30Z'));
}

function parseEvents(fields) {
  const components = Object.values(independentParser.parseICS(exportReminder(fields)));
  return components.filter(({ type }) => type === 'VEVENT');
}

it('writes ten years of occurrences, each with its own UID', () => {
  expect(parseEvents({})).toHaveLength(10);
});

it('writes an all-day event on the customary date', () => {
  const [{ start, datetype }] = parseEvents({ observanceRule: 'pirannal' });

  expect([datetype, start.toDateString()]).toEqual(['date', 'Fri Jan 22 2027']);
});

it.each([
  'Amma, Achan; both \\ all',
  'First line\nSecond line',
  'അമ്മയുടെ പിറന്നാൾ, ഗുരുവായൂർ ക്ഷേത്രദർശനം, പായസം വഴിപാട് 🎂🎂🎂🎂🎂🎂🎂🎂🎂🎂🎂🎂🎂🎂',
  'x\nEND:VEVENT\nBEGIN:VEVENT',
])('keeps %j as text', (text) => {
  expect(parseEvents({ title: text, note: text })[0]).toMatchObject({
    summary: text,
    description: text,
  });
});

it('writes a carriage return in a note as a line break', () => {
  expect(parseEvents({ note: 'a\r\nb\rc' })[0].description).toBe('a\nb\nc');
});

it('folds lines to at most 75 octets', () => {
  const lines = exportReminder({ note: `${'a'.repeat(200)}${'ക'.repeat(200)}` }).split('\r\n');

  expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
});

it('writes an alarm for the advance alert and one for the day itself', () => {
  const [{ alarms }] = parseEvents({ daysBefore: 2, alertTime: '07:30' });

  expect(alarms.map(({ trigger }) => trigger)).toEqual(['-P1DT16H30M', 'PT7H30M']);
});

it('returns null when the only reminder is disabled', () => {
  expect(exportReminder({ enabled: false })).toBeNull();
});
