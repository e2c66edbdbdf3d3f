import { assert, constantFrom, property, string } from 'fast-check';

import { calendar } from '@/test/fixtures';

import { EVENT_ALIASES } from './event-aliases';
import { searchEvents, searchSeries } from './search-events';

const fromDate = '2027-01-08';

function runSearch(query, category = null) {
  return searchEvents(calendar, { query, category, fromDate });
}

function listSeriesIds(query, category) {
  return [...new Set(runSearch(query, category).map(({ seriesId }) => seriesId))].sort();
}

it.each([
  ['onam', 'thiruvonam'],
  ['ഓണം', 'thiruvonam'],
  ['  THIRU   vonam ', 'thiruvonam'],
  ['sivarathri', 'shivaratri'],
  ['maha shivaraathri', 'shivaratri'],
  ['diwali', 'deepavali'],
  ['ramzan', 'eid-al-fitr'],
  ['ramzan', 'ramadan-start'],
  ['perunnal', 'bakrid'],
  ['janmashtami', 'ashtami-rohini'],
  ['sree krishna jayanthi', 'ashtami-rohini'],
  ['Srikrishna Jayanti', 'ashtami-rohini'],
  ['ekadasi', 'ekadashi'],
  ['vavu bali', 'karkidaka-vavu'],
  ['trichur pooram', 'thrissur-pooram'],
  ['pooram thrissur', 'thrissur-pooram'],
  ['തൃശൂർപൂരം', 'thrissur-pooram'],
  ['xmas', 'christmas'],
  ['X’mas day', 'christmas'],
  ['when is vishu?', 'vishu'],
  ['ratri', 'shivaratri'],
  ['കര്\u200dക്കടക വാവ്', 'karkidaka-vavu'],
  ['പെരുന്നാള്\u200d', 'eid-al-fitr'],
  ['ക്രിസ്\u200cമസ്\u200c', 'christmas'],
  ['വി\u200dഷു', 'vishu'],
])('finds "%s" as %s', (query, seriesId) => {
  expect(listSeriesIds(query)).toContain(seriesId);
});

it('finds any event at every keystroke of either of its names', () => {
  assert(
    property(
      constantFrom(...calendar.events.slice(0, 200)),
      constantFrom('nameEn', 'nameMl'),
      (event, field) => {
        const prefixes = [...event[field]].map((_, index) => event[field].slice(0, index + 1));

        expect(prefixes.filter((prefix) => !runSearch(prefix).includes(event))).toEqual([]);
      },
    ),
  );
});

it('returns results in date order for any text', () => {
  assert(
    property(string({ unit: 'grapheme', maxLength: 3 }), (query) => {
      const dates = runSearch(query).map(({ date }) => date);

      expect(dates.join()).toBe([...dates].sort().join());
    }),
  );
});

it('does not match inside a word when a word starts with the query', () => {
  expect(listSeriesIds('eid')).toEqual(['bakrid', 'eid-al-fitr', 'nabi-dinam']);
});

it.each(['vishu 2030', '2030 vishu', 'vishu2030', 'വിഷു ൨൦൩൦', 'vishu 1205'])(
  'narrows "%s" to one year',
  (query) => {
    expect(runSearch(query).map(({ id }) => id)).toEqual(['vishu-2030-04-15']);
  },
);

it('includes earlier events for a name', () => {
  expect(runSearch('vishu')[0].date).toBe('2015-04-15');
});

it('lists the upcoming events for an empty query', () => {
  expect(runSearch('  ')).toEqual(calendar.events.filter(({ date }) => date >= fromDate));
});

it.each(['zzzq', 'दीवाली', '🎉'])('finds nothing for "%s"', (query) => {
  expect(runSearch(query)).toEqual([]);
});

it.each(['festival', 'publicHoliday'])('lists Thiruvonam under %s', (category) => {
  expect(listSeriesIds('thiruvonam', category)).toEqual(['thiruvonam']);
});

it.each(['holidays 2027', 'പൊതു അവധി 2027'])('lists the public holidays for "%s"', (query) => {
  expect(runSearch(query)).toEqual(runSearch('2027', 'publicHoliday'));
});

it('excludes other categories', () => {
  expect(listSeriesIds('vishu', 'religious')).toEqual([]);
});

it('has aliases only for series that exist', () => {
  const unknownIds = Object.keys(EVENT_ALIASES).filter(
    (id) => calendar.listSeriesEvents(id).length === 0,
  );

  expect(unknownIds).toEqual([]);
});

it('returns the next event of each matching series once', () => {
  expect(searchSeries(calendar, 'ekadashi', fromDate).map(({ id }) => id)).toEqual([
    'ekadashi-2027-01-19',
    'thriprayar-ekadashi-2027-11-24',
    'guruvayur-ekadashi-2027-12-09',
  ]);
});
