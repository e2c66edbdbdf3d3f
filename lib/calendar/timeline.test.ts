import { assert, property } from 'fast-check';

import { anyDate, anyTown } from '@/test/arbitraries';
import { KOCHI, calendar } from '@/test/fixtures';

import { getDayDetails } from './day-details';
import { listHourTicks, listIntervalSpans } from './timeline';

it('covers the timeline with contiguous spans', () => {
  assert(
    property(anyDate, anyTown, (date, town) => {
      const { sunTimes, naals } = getDayDetails(calendar, date, town);
      const spans = listIntervalSpans(sunTimes, naals);

      expect([...spans.map(({ start }) => start), 1]).toEqual([0, ...spans.map(({ end }) => end)]);
    }),
  );
});

it('lists the hours between two sunrises in order', () => {
  const { sunTimes } = getDayDetails(calendar, '2027-01-08', KOCHI);

  expect(listHourTicks(sunTimes, KOCHI.timeZone, 6).map(({ hour }) => hour)).toEqual([
    12, 18, 0, 6,
  ]);
});
