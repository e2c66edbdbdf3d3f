import { isRoutineSeries } from '@/lib/calendar/calendar-event';
import { listIntegers } from '@/lib/collections';
import { addDays } from '@/lib/time/iso-date';
import { calendar } from '@/test/fixtures';
import releasedSeriesIds from '@/test/formats/released-series-ids.json';

import { applyOverrides } from './compute-events';
import { ALL_SERIES } from './series';

const COMPLETE_ME_YEARS = listIntegers(1191, 1225);
const annualSeries = ALL_SERIES.filter(({ seriesId }) => !isRoutineSeries(seriesId));

function findEvent(seriesId, year) {
  return calendar.listSeriesEvents(seriesId).find(({ date }) => date.startsWith(year));
}

/** Atham can fall in the last days of Karkidakam; it counts in the year of its Thiruvonam. */
function getMeYear({ seriesId, date }) {
  return calendar.getRecord(seriesId === 'atham' ? addDays(date, 10) : date).meYear;
}

it('has at least 70 annual series', () => {
  expect(new Set(annualSeries.map(({ seriesId }) => seriesId)).size).toBeGreaterThanOrEqual(70);
});

it.each(annualSeries)('dates $seriesId in every complete Malayalam year', ({ seriesId, rule }) => {
  const years = calendar.listSeriesEvents(seriesId).map(getMeYear);
  const allowedCounts = rule.type === 'hijri' ? [1, 2] : [1];

  const wrongYears = COMPLETE_ME_YEARS.filter(
    (meYear) => !allowedCounts.includes(years.filter((year) => year === meYear).length),
  );

  expect(wrongYears).toEqual([]);
});

it('keeps every released seriesId, because saved reminders refer to them', () => {
  expect(ALL_SERIES.map(({ seriesId }) => seriesId).sort()).toEqual(releasedSeriesIds);
});

it('names every event in Malayalam script', () => {
  expect(calendar.events.filter(({ nameMl }) => /[a-z]/i.test(nameMl))).toEqual([]);
});

it.each([
  ['thrissur-pooram', '2022-05-10'],
  ['karkidaka-vavu', '2024-08-03'],
  ['vinayaka-chathurthi', '2023-08-20'],
  ['guru-samadhi', '2023-09-22'],
  ['guru-samadhi', '2027-09-22'],
  ['thiruvonam', '2027-09-12'],
  ['atham', '2027-09-03'],
  ['vishu', '2027-04-15'],
  ['shivaratri', '2027-03-06'],
  ['deepavali', '2027-10-28'],
  ['guruvayur-ekadashi', '2027-12-09'],
  ['kuchela-dinam', '2027-12-22'],
  ['easter', '2027-03-28'],
  ['eid-al-fitr', '2025-03-31'],
])('dates %s on the published %s', (seriesId, date) => {
  expect(findEvent(seriesId, date.slice(0, 4))).toMatchObject({ date, isEstimated: false });
});

it.each([
  ['mahanavami', '2027'],
  ['mahanavami', '2033'],
  ['guruvayur-ekadashi', '2029'],
  ['vaikathashtami', '2041'],
  ['eid-al-fitr', '2027'],
])('marks %s %s as estimated', (seriesId, year) => {
  expect(findEvent(seriesId, year).isEstimated).toBe(true);
});

describe('applyOverrides', () => {
  const results = [{ date: '2030-04-15' }];
  const buildOverride = (ruleDate, date) => ({ seriesId: 'vishu', ruleDate, change: { date } });

  it('replaces the date that the rule gives', () => {
    const overrides = [buildOverride('2030-04-15', '2030-04-14')];

    expect(applyOverrides(results, overrides)).toEqual([{ date: '2030-04-14' }]);
  });

  it('rejects an override for a date that the rule already gives', () => {
    const overrides = [buildOverride('2030-04-15', '2030-04-15')];

    expect(() => applyOverrides(results, overrides)).toThrow('already gives');
  });

  it('rejects an override that matches no result', () => {
    const overrides = [buildOverride('2030-04-16', '2030-04-14')];

    expect(() => applyOverrides(results, overrides)).toThrow('does not give');
  });
});
