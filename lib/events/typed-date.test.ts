import { assert, constantFrom, property } from 'fast-check';

import { getMalayalamDate } from '@/lib/calendar/day-details';
import { formatEraDate } from '@/lib/i18n/format-date';
import { anyDate } from '@/test/arbitraries';
import { calendar, english, malayalam } from '@/test/fixtures';

import { parseTypedDate } from './typed-date';

const parseQuery = (query) => parseTypedDate(calendar, query, '2027-01-08');

it.each([
  ['14/4/2027', '2027-04-14'],
  ['1/2/2027', '2027-02-01'],
  ['14-04-27', '2027-04-14'],
  ['14.4', '2027-04-14'],
  ['2027-04-14', '2027-04-14'],
  ['١٤/٤/٢٠٢٧', '2027-04-14'],
  ['14th April 2027', '2027-04-14'],
  ['apr 14, 2027', '2027-04-14'],
  ['മെയ് 1', '2027-05-01'],
  ['29 feb', '2028-02-29'],
  ['1 jan', '2028-01-01'],
  ['chingam 1', '2027-08-18'],
  ['ചിങ്ങം 1 1203', '2027-08-18'],
  ['1 Chingam 2026', '2026-08-17'],
  ['karkadakam 17', '2027-08-02'],
])('reads "%s" as %s', (query, date) => {
  expect(parseQuery(query)).toEqual({ status: 'found', date });
});

it('converts any Malayalam date back to its Gregorian date', () => {
  assert(
    property(anyDate, constantFrom(english, malayalam), (date, locale) => {
      const query = formatEraDate(locale, 'meMonths', getMalayalamDate(calendar, date));

      expect(parseQuery(query)).toEqual({ status: 'found', date });
    }),
  );
});

it.each(['31/2/2027', '4/14/2027', 'kumbham 32', 'dhanu 0'])(
  'reports "%s" as nonexistent',
  (query) => {
    expect(parseQuery(query)).toEqual({ status: 'nonexistent' });
  },
);

it.each(['3/2/1958', '1/1/2051', 'chingam 1 1100'])('reports "%s" as out of range', (query) => {
  expect(parseQuery(query)).toEqual({ status: 'outOfRange' });
});

it.each(['', '14', 'vishu 2030', 'chingam', 'april 2027', 'ma 1'])(
  'does not read "%s" as a date',
  (query) => {
    expect(parseQuery(query)).toBeNull();
  },
);
