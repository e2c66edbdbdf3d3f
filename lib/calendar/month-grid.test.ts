import { assert, property } from 'fast-check';

import { getMonthRange, getWeekday, listDates } from '@/lib/time/iso-date';
import { anyDate } from '@/test/arbitraries';
import { KOCHI, calendar } from '@/test/fixtures';

import { getMonthGrid, isWeeklyHoliday } from './month-grid';

it('has every date of the month in its weekday’s column', () => {
  assert(
    property(anyDate, (date) => {
      const cells = getMonthGrid(calendar, date, KOCHI).weeks.flatMap((week) =>
        week.flatMap((day, column) => (day ? [[day.date, column]] : [])),
      );

      expect(cells).toEqual(listDates(getMonthRange(date)).map((day) => [day, getWeekday(day)]));
    }),
    { numRuns: 40 },
  );
});

it('lists both Malayalam years in August', () => {
  expect(getMonthGrid(calendar, '2027-08-01', KOCHI).malayalamMonths).toMatchObject([
    { year: 1202, month: 4 },
    { year: 1203, month: 5 },
  ]);
});

it('treats Sundays and the second Saturday as weekly holidays', () => {
  const holidays = listDates(getMonthRange('2027-01-01')).filter(isWeeklyHoliday);

  expect(holidays.map((date) => date.slice(-2))).toEqual(['03', '09', '10', '17', '24', '31']);
});
