import { assert, constantFrom, integer, property } from 'fast-check';

import { ME_MONTH, NAAL } from '@/lib/calendar/numbering';
import { listIntegers } from '@/lib/collections';
import { getTownPlace } from '@/lib/places/towns';
import { anyDate, anyTown } from '@/test/arbitraries';
import { KOCHI, SVALBARD, buildAlteredCalendar, buildReminder, calendar } from '@/test/fixtures';

import { findOccurrences } from './occurrences';
import { DATE_BASES, OBSERVANCE_RULES } from './reminder';

const anyNaal = integer({ min: 1, max: 27 });
const anyObservanceRule = constantFrom(...OBSERVANCE_RULES);

function findDates(fields, query = {}) {
  const fullQuery = { fromDate: '2027-01-01', place: KOCHI, limit: 1, ...query };
  return findOccurrences(calendar, buildReminder(fields), fullQuery).map(({ date }) => date);
}

describe.each([
  ['ends soon after sunrise', ME_MONTH.makaram, NAAL.pooyam, '01-23', '01-22', '01-22'],
  ['contains no sunrise', ME_MONTH.makaram, NAAL.ayilyam, '01-23', '01-23', '01-23'],
  ['contains two sunrises', ME_MONTH.makaram, NAAL.thrikketta, '02-01', '02-02', '02-01'],
  ['falls twice in the month', ME_MONTH.makaram, NAAL.aswathi, '01-16', '02-12', '01-16'],
  ['ends at midday', ME_MONTH.makaram, NAAL.moolam, '02-03', '02-03', '02-02'],
  ['falls again at the sankramam', ME_MONTH.mithunam, NAAL.moolam, '06-19', '06-19', '06-19'],
])('a Naal that %s', (_, meMonth, naalIndex, sunrise, pirannal, sraddham) => {
  it.each(Object.entries({ sunrise, pirannal, sraddham }))(
    'has its %s date on %s',
    (observanceRule, date) => {
      expect(findDates({ meMonth, naalIndex, observanceRule })).toEqual([`2027-${date}`]);
    },
  );
});

describe('a Naal reminder', () => {
  it('occurs exactly once in every Malayalam year, under any rule and in any town', () => {
    const anyMonth = integer({ min: 1, max: 12 });
    const anyBasis = constantFrom(...DATE_BASES);
    assert(
      property(
        anyNaal,
        anyMonth,
        anyObservanceRule,
        anyBasis,
        anyTown,
        (naalIndex, meMonth, observanceRule, dateBasis, place) => {
          const query = { fromDate: '2015-08-17', toDate: '2050-08-16', limit: Infinity, place };
          const dates = findDates({ naalIndex, meMonth, observanceRule, dateBasis }, query);

          expect(dates.map((date) => calendar.getRecord(date).meYear)).toEqual(
            listIntegers(1191, 1225),
          );
        },
      ),
    );
  });

  it('occurs once in each Malayalam month when monthly', () => {
    assert(
      property(anyNaal, anyObservanceRule, anyDate, (naalIndex, observanceRule, fromDate) => {
        const dates = findDates(
          { naalIndex, observanceRule, repeat: 'monthly' },
          { fromDate, limit: 13 },
        );
        const months = dates.map((date) => calendar.getRecord(date).meMonth);

        expect(months.slice(1)).toEqual(months.slice(0, -1).map((month) => (month % 12) + 1));
      }),
    );
  });

  it.each([
    ['pirannal', 'first', '2027-01-16'],
    ['sraddham', 'second', '2027-02-12'],
  ])('lets a %s use the %s of two', (observanceRule, occurrenceChoice, expected) => {
    expect(findDates({ naalIndex: NAAL.aswathi, observanceRule, occurrenceChoice })).toEqual([
      expected,
    ]);
  });

  it('does not move to the second of two once the first has passed', () => {
    expect(findDates({ naalIndex: NAAL.aswathi }, { fromDate: '2027-01-17' })[0]).toMatch(/^2028/);
  });

  it.each([
    ['kerala', getTownPlace('New York'), '2027-01-23'],
    ['local', getTownPlace('New York'), '2027-01-22'],
    ['local', SVALBARD, '2027-01-23'],
  ])('applies the %s date basis abroad (case %#)', (dateBasis, place, expected) => {
    expect(findDates({ dateBasis }, { place })).toEqual([expected]);
  });

  it('still occurs when the first record of its month is missing', () => {
    const query = { fromDate: '2027-01-01', place: KOCHI, limit: 1 };

    const [{ date }] = findOccurrences(
      buildAlteredCalendar('2027-01-15', null),
      buildReminder(),
      query,
    );

    expect(date).toBe('2027-01-23');
  });
});

describe('a Thidhi with no date in its month', () => {
  const sapthami = { type: 'thidhi', thidhiIndex: 7, observanceRule: 'sraddham' };

  it('uses the last one before the month when yearly', () => {
    expect(findDates({ ...sapthami, meMonth: ME_MONTH.makaram })).toEqual(['2027-01-14']);
  });

  it('is found by a query that ends before that month starts', () => {
    const query = { fromDate: '2027-01-14', toDate: '2027-01-14' };

    expect(findDates({ ...sapthami, meMonth: ME_MONTH.makaram }, query)).toEqual(['2027-01-14']);
  });

  it('skips the month when monthly', () => {
    const dates = findDates({ ...sapthami, repeat: 'monthly' }, { fromDate: '2027-01-15' });

    expect(calendar.getRecord(dates[0]).meMonth).toBe(ME_MONTH.kumbham);
  });

  it('never makes a yearly reminder miss a year', () => {
    const anyThidhi = integer({ min: 1, max: 30 });
    assert(
      property(
        anyThidhi,
        integer({ min: 6, max: 12 }),
        anyObservanceRule,
        (thidhiIndex, meMonth, observanceRule) => {
          const query = { fromDate: '2015-08-17', toDate: '2050-08-16', limit: Infinity };

          expect(
            findDates({ type: 'thidhi', thidhiIndex, meMonth, observanceRule }, query),
          ).toHaveLength(35);
        },
      ),
    );
  });
});

it('skips the months that lack a Malayalam day number', () => {
  const dates = findDates({ type: 'meDate', meDay: 32, repeat: 'monthly' }, { limit: 3 });

  expect(dates.map((date) => calendar.getRecord(date).meDay)).toEqual([32, 32, 32]);
});

it('has no occurrence for a day number that its month never has', () => {
  expect(findDates({ type: 'meDate', meDay: 32, meMonth: ME_MONTH.kumbham })).toEqual([]);
});

it('moves a yearly 29 February to 28 February in a common year', () => {
  const dates = findDates({ type: 'gregorian', gregorianDate: '1996-02-29' }, { limit: 2 });

  expect(dates).toEqual(['2027-02-28', '2028-02-29']);
});

it('follows every event of a repeating series', () => {
  const dates = findDates({ type: 'event', seriesId: 'ekadashi' }, { limit: 3 });

  expect(dates).toEqual(['2027-01-03', '2027-01-19', '2027-02-02']);
});

describe('a once reminder', () => {
  const once = { repeat: 'once', resolvedDate: '2027-01-23' };

  it('has one occurrence', () => {
    expect(findDates(once, { limit: 3 })).toEqual(['2027-01-23']);
  });

  it('never recurs after its resolved date', () => {
    expect(findDates(once, { fromDate: '2027-01-24' })).toEqual([]);
  });

  it('follows a correction of its event’s date', () => {
    const fields = { type: 'event', seriesId: 'vishu', repeat: 'once', resolvedDate: '2027-04-14' };

    expect(findDates(fields, { fromDate: '2027-04-15', limit: 3 })).toEqual(['2027-04-15']);
  });
});
