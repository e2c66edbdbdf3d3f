import { getDayDetails } from '@/lib/calendar/day-details';
import { KOCHI, LONDON, calendar, english, malayalam, parseInstant } from '@/test/fixtures';

import { formatIntervalEnd, getQualifiedIntervalName } from './format-almanac';
import { formatSharedDay } from './format-day';
import { formatZoneNote } from './format-place';
import { formatTimeOfDay, formatTimeRange } from './format-time';

it.each([
  ['00:05', '12:05 AM', 'പുലർച്ചെ 12:05'],
  ['07:00', '7:00 AM', 'രാവിലെ 7:00'],
  ['12:00', '12:00 PM', 'ഉച്ചയ്ക്ക് 12:00'],
  ['18:22', '6:22 PM', 'വൈകിട്ട് 6:22'],
  ['23:19', '11:19 PM', 'രാത്രി 11:19'],
])('formats %s as people say it', (time, ...expected) => {
  expect([formatTimeOfDay(english, time), formatTimeOfDay(malayalam, time)]).toEqual(expected);
});

it('states both periods of an English range across noon', () => {
  const [start, end] = [parseInstant('2027-01-08 11:05'), parseInstant('2027-01-08 12:32')];

  expect(formatTimeRange(english, start, end, KOCHI.timeZone)).toBe('11:05 AM–12:32 PM');
});

it.each([
  [1, 'Shukla Prathama'],
  [15, 'Pournami'],
  [29, 'Krishna Chathurdashi'],
  [30, 'Amavasi'],
])('names Thidhi %d', (thidhiIndex, expected) => {
  expect(getQualifiedIntervalName(english, 'thidhi', thidhiIndex)).toBe(expected);
});

it.each([
  ['before midnight', '2027-01-08', KOCHI, 'until 9:13 AM'],
  ['between midnight and sunrise', '2027-01-08', LONDON, 'until 6:46 AM on Saturday'],
  ['after the next sunrise', '2027-01-07', KOCHI, 'until 9:13 AM next day'],
])('labels an end %s', (_, date, place, expected) => {
  const [naal] = getDayDetails(calendar, date, place).naals;

  expect(formatIntervalEnd(english, naal, date, place.timeZone)).toBe(expected);
});

it('has no zone note when the device reports another name for the same zone', () => {
  expect(
    formatZoneNote(english, KOCHI, 'Asia/Calcutta', parseInstant('2027-01-08 09:00')),
  ).toBeNull();
});

it('formats a day as plain text', () => {
  expect(formatSharedDay(english, getDayDetails(calendar, '2027-01-14', KOCHI), KOCHI))
    .toMatchInlineSnapshot(`
"Thursday, 14 January 2027
1202 Dhanu 30
Makaravilakku
Shashti

Naal: Uthrattathi until 11:19 PM, then Revathi until 11:51 PM next day
Thidhi: Shukla Shashti until 1:59 PM, then Shukla Sapthami until 2:14 PM next day
Sunrise: 6:46 AM
Sunset: 6:22 PM
Rahu kaalam: 2:01–3:28 PM
Gulika kaalam: 9:40–11:07 AM

Hijri 1448 Sha’ban 5
Saka 1948 Pausha 24
Kochi · Naalvazhi"
`);
});
