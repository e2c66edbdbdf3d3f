import { Body, Observer, SearchRiseSet } from 'astronomy-engine';
import { assert, integer, property } from 'fast-check';

import { addDays, listDates } from '@/lib/time/iso-date';
import { HOUR_MS } from '@/lib/time/units';
import { getCivilDate } from '@/lib/time/zoned-time';
import { anyDate, anyTown } from '@/test/arbitraries';
import { SVALBARD } from '@/test/fixtures';

import { computeDaylight } from './sun-times';

const AUCKLAND = { latitude: -36.85, longitude: 174.76, timeZone: 'Pacific/Auckland' };
const KIRITIMATI = { latitude: 1.87, longitude: -157.43, timeZone: 'Pacific/Kiritimati' };
const LOS_ANGELES = { latitude: 34.05, longitude: -118.24, timeZone: 'America/Los_Angeles' };

function measureErrorMs({ latitude, longitude }, direction, instant) {
  const observer = new Observer(latitude, longitude, 0);
  const expected = SearchRiseSet(Body.Sun, observer, direction, new Date(instant - 6 * HOUR_MS), 1);
  return Math.abs(expected.date.getTime() - instant);
}

function listCivilDates(date, place) {
  return Object.values(computeDaylight(date, place)).map((instant) =>
    getCivilDate(instant, place.timeZone),
  );
}

it('is within 30 seconds of astronomy-engine up to latitude 60°', () => {
  const buildDegreesArbitrary = (limit) =>
    integer({ min: -limit * 100, max: limit * 100 }).map((value) => value / 100);
  assert(
    property(
      anyDate,
      buildDegreesArbitrary(60),
      buildDegreesArbitrary(180),
      (date, latitude, longitude) => {
        const place = { latitude, longitude, timeZone: 'UTC' };
        const { sunrise, sunset } = computeDaylight(date, place);

        expect(measureErrorMs(place, +1, sunrise)).toBeLessThan(30_000);
        expect(measureErrorMs(place, -1, sunset)).toBeLessThan(30_000);
      },
    ),
    {
      examples: [
        ['2027-06-21', 60, 25],
        ['2050-12-21', -60, -70],
      ],
    },
  );
});

it('stays on the civil date in every bundled town', () => {
  assert(
    property(anyDate, anyTown, (date, town) => {
      expect(listCivilDates(date, town)).toEqual([date, date]);
    }),
  );
});

it.each([
  ['Auckland', AUCKLAND, '2027-04-04'],
  ['Kiritimati', KIRITIMATI, '2027-01-08'],
  ['Los Angeles as clocks go forward', LOS_ANGELES, '2027-03-14'],
  ['Los Angeles as clocks go back', LOS_ANGELES, '2027-11-07'],
])('stays on the civil date in %s', (_, place, middleDate) => {
  for (const date of listDates({
    firstDate: addDays(middleDate, -1),
    lastDate: addDays(middleDate, 1),
  })) {
    expect(listCivilDates(date, place)).toEqual([date, date]);
  }
});

it.each([
  ['polar night', SVALBARD, '2027-01-08'],
  ['polar day', SVALBARD, '2027-06-21'],
  ['an equinox at the pole', { ...SVALBARD, latitude: 90 }, '2027-03-20'],
])('returns null in %s', (_, place, date) => {
  expect(computeDaylight(date, place)).toBeNull();
});
