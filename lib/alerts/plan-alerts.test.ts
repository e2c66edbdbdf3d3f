import { assert, integer, property } from 'fast-check';

import { buildSampleReminders } from '@/dev/sample-reminders';
import { anyDate } from '@/test/arbitraries';
import {
  KOCHI,
  buildReminder,
  calendar,
  english,
  formatInstant,
  malayalam,
  parseInstant,
} from '@/test/fixtures';

import { planAlerts } from './plan-alerts';

function buildPlan(
  reminders,
  { now = '2027-01-08 09:00', timeZone = KOCHI.timeZone, locale = english } = {},
) {
  const history = { pendingAlerts: new Map(), deliveredIds: new Set() };
  const device = { now: parseInstant(now, timeZone), timeZone };
  return planAlerts({ calendar, place: KOCHI, reminders, locale, ...device, ...history });
}

function listFirstTimes(fields, options) {
  return buildPlan([buildReminder(fields)], options)
    .slice(0, 2)
    .map(({ firesAt }) => formatInstant(firesAt, options?.timeZone));
}

it('alerts in advance and on the day itself', () => {
  expect(listFirstTimes({ daysBefore: 3 })).toEqual(['2027-01-20 07:00', '2027-01-23 07:00']);
});

it('alerts only in advance when the same-day alert is off', () => {
  const times = listFirstTimes({ daysBefore: 3, isSameDayAlertEnabled: false });

  expect(times).toEqual(['2027-01-20 07:00', '2028-02-06 07:00']);
});

it('alerts on the day itself when the advance time had already passed', () => {
  const times = listFirstTimes(
    { daysBefore: 3, isSameDayAlertEnabled: false },
    { now: '2027-01-21 09:00' },
  );

  expect(times[0]).toBe('2027-01-23 07:00');
});

it('uses the device’s wall clock, not the zone of the place', () => {
  expect(listFirstTimes({}, { timeZone: 'America/New_York' })[0]).toBe('2027-01-23 07:00');
});

it.each([
  ['gap', '2027-03-28', '2027-03-28T02:30+01:00'],
  ['overlap', '2027-10-31', '2027-10-31T01:30+01:00'],
])('plans one alert for a time in a DST %s', (_, gregorianDate, expected) => {
  const reminder = buildReminder({
    type: 'gregorian',
    repeat: 'once',
    gregorianDate,
    alertTime: '01:30',
  });

  expect(buildPlan([reminder], { timeZone: 'Europe/London' })).toMatchObject([
    { firesAt: Date.parse(expected) },
  ]);
});

it('plans nothing for a disabled reminder', () => {
  expect(buildPlan([buildReminder({ enabled: false })])).toEqual([]);
});

it('plans the nearest 60 alerts across any set of reminders', () => {
  assert(
    property(integer({ min: 1, max: 25 }), anyDate, (reminderCount, date) => {
      const reminders = buildSampleReminders(reminderCount);
      const listInstants = (subset) =>
        buildPlan(subset, { now: `${date} 12:00` }).map(({ firesAt }) => firesAt);
      const allInstants = reminders.flatMap((reminder) => listInstants([reminder]));

      expect(listInstants(reminders)).toEqual(allInstants.sort((a, b) => a - b).slice(0, 60));
    }),
    { numRuns: 15 },
  );
});

it('asks the user to open the app in the 60th alert only', () => {
  const alerts = buildPlan([buildReminder({ repeat: 'monthly' })]);

  expect(alerts.filter(({ body }) => body.includes('Open Naalvazhi'))).toEqual([alerts[59]]);
});

it('does not ask the user to open the app when no alert remains beyond the plan', () => {
  expect(buildPlan([buildReminder()]).at(-1).body).not.toContain('Open Naalvazhi');
});

it.each([
  [english, 'Tomorrow · Sat, 23 Jan · Makaram 9\n<b>{{note}}</b>'],
  [malayalam, 'നാളെ · ജനു 23, ശനി · മകരം 9\n<b>{{note}}</b>'],
])('writes the alert in the chosen language, with the note unchanged (case %#)', (locale, body) => {
  const [alert] = buildPlan([buildReminder({ daysBefore: 1, note: '<b>{{note}}</b>' })], {
    locale,
  });

  expect(alert).toMatchObject({ title: 'Amma’s pirannal', body });
});
