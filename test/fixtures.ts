import { createFakeClock } from '@/dev/fakes/clock';
import { createFakeServices } from '@/dev/fakes/services';
import { loadBundledCalendar, readBundledData } from '@/lib/calendar/bundled-calendar';
import { createCalendar } from '@/lib/calendar/calendar';
import { getLocale } from '@/lib/i18n/locale';
import { buildCoordinatePlace } from '@/lib/places/coordinates';
import { getTownPlace } from '@/lib/places/towns';
import { buildTimeOfDay } from '@/lib/time/time-of-day';
import { getInstant, getWallClock } from '@/lib/time/zoned-time';

export { buildReminder } from '@/dev/sample-reminders';

export const calendar = loadBundledCalendar();
export const english = getLocale('en');
export const malayalam = getLocale('ml');

export const KOCHI = getTownPlace('Kochi');
export const DUBAI = getTownPlace('Dubai');
export const LONDON = getTownPlace('London');
export const SVALBARD = buildCoordinatePlace(
  { latitude: 78.22, longitude: 15.63, timeZone: 'Arctic/Longyearbyen' },
  'manual',
);

/** Parses "2027-01-08 09:00" as a wall clock in `timeZone`. */
export function parseInstant(wallClock, timeZone = KOCHI.timeZone) {
  const [date, time] = wallClock.split(' ');
  return getInstant(date, time, timeZone);
}

/** The inverse of `parseInstant`. */
export function formatInstant(instant, timeZone = KOCHI.timeZone) {
  const wallClock = getWallClock(instant, timeZone);
  return `${wallClock.date} ${buildTimeOfDay(wallClock)}`;
}

export function buildTruncatedCalendar(lastDate) {
  const { days, events } = readBundledData();
  return createCalendar({
    days: days.filter((day) => day.gregorianDate <= lastDate),
    events: events.filter((event) => event.date <= lastDate),
  });
}

/** Returns the bundled calendar with `fields` replaced on `date`, or that day removed for null. */
export function buildAlteredCalendar(date, fields) {
  const { days, events } = readBundledData();
  const alterDay = (day) => (fields ? [{ ...day, ...fields }] : []);
  return createCalendar({
    days: days.flatMap((day) => (day.gregorianDate === date ? alterDay(day) : [day])),
    events,
  });
}

/** Returns fakes for a phone whose wall clock reads `now` in `timeZone`. */
export function createTestServices({
  now = '2027-01-08 09:00',
  timeZone = KOCHI.timeZone,
  permission = 'granted',
  calendar: testCalendar = calendar,
  ...options
} = {}) {
  const clock = createFakeClock(parseInstant(now, timeZone), timeZone);
  const services = {
    ...createFakeServices({ clock, ...options }),
    loadCalendar: () => testCalendar,
  };
  services.alertScheduler.permission.status = permission;
  return services;
}

/** Returns the wall clock of each pending alert, in the zone of the fake phone. */
export function listPendingTimes({ alertScheduler, clock }) {
  return alertScheduler
    .getPendingAlerts()
    .map(({ firesAt }) => formatInstant(firesAt, clock.timeZone));
}

/** The runtime logs each failure that a test injects. */
export function silenceWarnings() {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(() => console.warn.mockRestore());
}
