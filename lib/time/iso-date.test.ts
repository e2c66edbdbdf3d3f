import { assert, integer, property } from 'fast-check';

import { anyDate } from '@/test/arbitraries';

import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonthRange,
  getWeekday,
  isIsoDate,
} from './iso-date';

it('counts the days that addDays added', () => {
  assert(
    property(anyDate, integer({ min: -5000, max: 5000 }), (date, dayCount) => {
      expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    }),
  );
});

it('clamps to the last day of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

it('includes the leap day in the range of February', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ firstDate: '2028-02-01', lastDate: '2028-02-29' });
});

it('numbers weekdays from Sunday', () => {
  expect(getWeekday('2027-01-08')).toBe(5);
});

it.each(['2027-02-30', '2027-1-8', '08-01-2027', '', undefined])(
  'rejects %p as a date',
  (value) => {
    expect(isIsoDate(value)).toBe(false);
  },
);
