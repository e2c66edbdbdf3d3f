import { listDates } from '@/lib/time/iso-date';
import { buildAlteredCalendar, calendar } from '@/test/fixtures';

import { readBundledData, validateCalendarData } from './bundled-calendar';
import { getNextIndex } from './numbering';

const { days } = readBundledData();

function listMonthLengths(dayField) {
  const lastDays = days.filter((_, index) => days[index + 1]?.[dayField] === 1);
  return [...new Set(lastDays.map((day) => day[dayField]))].sort();
}

it('has one record for each date from 2015 to 2050', () => {
  const expectedDates = listDates({ firstDate: '2015-01-01', lastDate: '2050-12-31' });

  expect(days.map((day) => day.gregorianDate)).toEqual(expectedDates);
});

it('passes validation as a whole', () => {
  expect(() => validateCalendarData(readBundledData())).not.toThrow();
});

it.each([
  ['2021-03-12', { meMonth: 11, meDay: 28 }],
  ['2024-02-28', { meMonth: 11, meDay: 15 }],
  ['2025-03-20', { meYear: 1200, meMonth: 12, meDay: 6 }],
  ['2025-03-20', { naalIndex: 17, naalEndNaazika: 42, naalEndVinazhika: 37 }],
  ['2025-03-20', { thidhiIndex: 21, thidhiEndNaazika: 50, thidhiEndVinazhika: 42 }],
  ['2025-03-20', { sakaYear: 1946, sakaMonth: 12, sakaDay: 29 }],
  ['2027-01-08', { meYear: 1202, meMonth: 9, meDay: 24 }],
  ['2021-04-13', { hijriYear: 1442, hijriMonth: 9, hijriDay: 1 }],
])('records %s as %o', (date, expected) => {
  expect(calendar.getRecord(date)).toMatchObject(expected);
});

it('gives every Malayalam month 29 to 32 days', () => {
  expect(listMonthLengths('meDay')).toEqual([29, 30, 31, 32]);
});

it('gives every Hijri month 29 or 30 days', () => {
  expect(listMonthLengths('hijriDay')).toEqual([29, 30]);
});

it.each([
  ['naal', 'skippedNaalEnd'],
  ['thidhi', 'skippedThidhiEnd'],
])('records every %s that contains no sunrise', (kind, skippedField) => {
  const mismatches = days.slice(0, -1).filter((day, index) => {
    const indexAfterNext = getNextIndex(kind, getNextIndex(kind, day[`${kind}Index`]));
    return (days[index + 1][`${kind}Index`] === indexAfterNext) !== skippedField in day;
  });

  expect(mismatches).toEqual([]);
});

it('lists the events of each day in its eventIds', () => {
  expect(days.flatMap((day) => day.eventIds)).toEqual(calendar.events.map((event) => event.id));
});

it('returns null for an invalid record', () => {
  expect(buildAlteredCalendar('2027-01-08', { naalIndex: 28 }).getRecord('2027-01-08')).toBeNull();
});

it('returns the right record after a missing one', () => {
  expect(buildAlteredCalendar('2027-01-08', null).getRecord('2027-01-09').meDay).toBe(25);
});
