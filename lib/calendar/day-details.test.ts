import { assert, property } from 'fast-check';

import { NAAL_CYCLE, listSegments } from '@/lib/astronomy/ephemeris';
import { listDates } from '@/lib/time/iso-date';
import { HOUR_MS } from '@/lib/time/units';
import { anyDate, anyTown } from '@/test/arbitraries';
import {
  DUBAI,
  KOCHI,
  LONDON,
  SVALBARD,
  buildAlteredCalendar,
  calendar,
  formatInstant,
} from '@/test/fixtures';

import { getDayDetails } from './day-details';
import { VINAZHIKA_MS, convertNaazikaToMs } from './naazika';
import { NAAL, getNextIndex } from './numbering';

it.each([
  ['Kochi', KOCHI, '2027-01-08 06:44', NAAL.pooradam, '2027-01-08 09:13'],
  ['Dubai', DUBAI, '2027-01-08 07:06', NAAL.pooradam, '2027-01-08 07:43'],
  ['London', LONDON, '2027-01-08 08:04', NAAL.uthradam, '2027-01-09 06:46'],
])('computes 2027-01-08 in %s', (_, place, sunrise, naalIndex, naalEnd) => {
  const { sunTimes, naals } = getDayDetails(calendar, '2027-01-08', place);

  expect(formatInstant(sunTimes.sunrise, place.timeZone)).toBe(sunrise);
  expect(naals[0].index).toBe(naalIndex);
  expect(formatInstant(naals[0].endsAt, place.timeZone)).toBe(naalEnd);
});

it('equals the record on every date at the reference place', () => {
  const mismatches = listDates(calendar).filter((date) => {
    const record = calendar.getRecord(date);
    const details = getDayDetails(calendar, date, KOCHI);
    return ['naal', 'thidhi'].some((kind) => {
      const [{ index, duration }] = details[`${kind}s`];
      const expected = [
        record[`${kind}Index`],
        record[`${kind}EndNaazika`],
        record[`${kind}EndVinazhika`],
      ];
      return String([index, duration.naazika, duration.vinazhika]) !== String(expected);
    });
  });

  expect(mismatches).toEqual([]);
});

it('ends each Naal within one Vinazhika of the ephemeris, in any town', () => {
  assert(
    property(anyDate, anyTown, (date, town) => {
      const [{ index, endsAt }] = getDayDetails(calendar, date, town).naals;
      const [segment] = listSegments(NAAL_CYCLE, endsAt - HOUR_MS, endsAt - HOUR_MS);

      expect(index).toBe(segment.index);
      expect(Math.abs(endsAt - segment.endsAt)).toBeLessThanOrEqual(VINAZHIKA_MS);
    }),
  );
});

it('lists consecutive intervals up to the next sunrise, in any town', () => {
  assert(
    property(anyDate, anyTown, (date, town) => {
      const { thidhis } = getDayDetails(calendar, date, town);
      const expectedIndices = thidhis
        .slice(0, -1)
        .map(({ index }) => getNextIndex('thidhi', index));

      expect(thidhis.slice(1).map(({ index }) => index)).toEqual(expectedIndices);
      expect(thidhis.filter((thidhi) => thidhi.endsAfterNextSunrise)).toEqual([thidhis.at(-1)]);
    }),
  );
});

it('counts each duration from the local sunrise', () => {
  assert(
    property(anyDate, anyTown, (date, town) => {
      const { naals, sunTimes } = getDayDetails(calendar, date, town);
      const computedEnd = sunTimes.sunrise + convertNaazikaToMs(naals[0].duration);

      expect(Math.abs(computedEnd - naals[0].endsAt)).toBeLessThanOrEqual(VINAZHIKA_MS / 2);
    }),
  );
});

it('lists a Naal that contains no sunrise', () => {
  const { naals } = getDayDetails(calendar, '2027-01-23', KOCHI);

  expect(naals.map(({ index }) => index)).toEqual([NAAL.pooyam, NAAL.ayilyam, NAAL.makam]);
});

it('returns the record’s Naal without times where there is no sunrise', () => {
  expect(getDayDetails(calendar, '2027-01-08', SVALBARD)).toMatchObject({
    sunTimes: null,
    naals: [{ index: NAAL.pooradam, endsAt: null, duration: null }],
  });
});

it('returns no almanac values for a missing record', () => {
  const details = getDayDetails(buildAlteredCalendar('2027-01-08', null), '2027-01-08', KOCHI);

  expect(details).toMatchObject({ malayalamDate: null, hijriDate: null, naals: [], thidhis: [] });
});

it('omits an end that needs a record after the last date', () => {
  expect(getDayDetails(calendar, '2050-12-31', KOCHI).naals.at(-1).endsAt).toBeNull();
});

it.each([
  [-2, { year: 1448, month: 7, day: 29 }],
  [0, { year: 1448, month: 8, day: 1 }],
  [2, { year: 1448, month: 8, day: 3 }],
])('rolls a Hijri offset of %d over the month boundary', (hijriOffset, expected) => {
  expect(getDayDetails(calendar, '2027-01-10', KOCHI, hijriOffset).hijriDate).toEqual(expected);
});
