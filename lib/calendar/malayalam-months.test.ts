import { listIntegers } from '@/lib/collections';
import { isDateInRange } from '@/lib/time/iso-date';
import { LONDON, buildTruncatedCalendar, calendar } from '@/test/fixtures';

import { listIntervals } from './intervals';
import { iterateMalayalamMonths, listNearbyObservances } from './malayalam-months';
import { INTERVAL_COUNTS } from './numbering';
import { findPirannalDate } from './observance-dates';

it.each(['naal', 'thidhi'])('finds by estimation every %s that a full scan finds', (kind) => {
  const scannedDates = listIntervals(calendar, kind)
    .map((interval) => findPirannalDate(interval, LONDON))
    .filter((date) => isDateInRange(date, calendar));

  const estimatedDates = [...iterateMalayalamMonths(calendar, calendar.firstDate)].flatMap(
    (month) =>
      listIntegers(1, INTERVAL_COUNTS[kind])
        .map((index) => ({ kind, index, findDate: findPirannalDate, place: LONDON }))
        .flatMap((query) => listNearbyObservances(calendar, month, query).map(({ date }) => date))
        .filter((date) => isDateInRange(date, month)),
  );

  expect(estimatedDates.sort()).toEqual(scannedDates);
});

it('yields a last month of which the calendar has only one day', () => {
  const months = [...iterateMalayalamMonths(buildTruncatedCalendar('2027-01-15'), '2027-01-01')];

  expect(months.map(({ lastDate }) => lastDate)).toEqual(['2027-01-14', '2027-01-15']);
});
