import { assert, property } from 'fast-check';

import { anyDate, anyTown } from '@/test/arbitraries';

import { getCivilDate, getInstant, getStartOfDay, getWallClock } from './zoned-time';

it('starts each civil date at its first instant', () => {
  assert(
    property(anyDate, anyTown, (date, { timeZone }) => {
      const start = getStartOfDay(date, timeZone);
      expect(getCivilDate(start, timeZone)).toBe(date);
      expect(getCivilDate(start - 1, timeZone)).not.toBe(date);
    }),
  );
});

it('moves a time in a DST gap forward', () => {
  expect(getInstant('2027-03-28', '01:30', 'Europe/London')).toBe(
    Date.parse('2027-03-28T02:30+01:00'),
  );
});

it('takes the earlier instant of a time in a DST overlap', () => {
  expect(getInstant('2027-10-31', '01:30', 'Europe/London')).toBe(
    Date.parse('2027-10-31T01:30+01:00'),
  );
});

it('uses the historical offset of a zone', () => {
  expect(getInstant('1944-05-10', '09:00', 'Asia/Kolkata')).toBe(
    Date.parse('1944-05-10T09:00+06:30'),
  );
});

it('rounds a wall clock to the nearest minute, across midnight', () => {
  const wallClock = getWallClock(Date.parse('2027-01-08T23:59:40+05:30'), 'Asia/Kolkata');

  expect(wallClock).toEqual({ date: '2027-01-09', hour: 0, minute: 0 });
});

it('names an unknown zone in its error', () => {
  expect(() => getCivilDate(0, 'Mars/Olympus')).toThrow('received "Mars/Olympus"');
});
