import { ME_MONTH, NAAL } from '@/lib/calendar/numbering';
import { getTownPlace } from '@/lib/places/towns';
import { KOCHI, calendar } from '@/test/fixtures';

import { createRuleDraft } from './draft';
import { previewRule } from './preview';

function buildPreview(fields, place = KOCHI) {
  const context = { calendar, place, today: '2027-01-08' };
  return previewRule(context, { ...createRuleDraft(context, '2027-01-20'), ...fields });
}

it.each([
  ['endsSoonAfterSunrise', { observanceRule: 'pirannal', naalIndex: NAAL.pooyam }],
  ['noSunrise', { naalIndex: NAAL.ayilyam }],
  ['firstOfTwoSunrises', { naalIndex: NAAL.thrikketta }],
  ['secondOfTwoSunrises', { observanceRule: 'pirannal', naalIndex: NAAL.thrikketta }],
  ['startsBeforeSunset', { observanceRule: 'sraddham', naalIndex: NAAL.moolam }],
  ['first', { naalIndex: NAAL.aswathi }],
  ['second', { observanceRule: 'pirannal', naalIndex: NAAL.aswathi }],
  [
    'firstBeforeSankramam',
    { observanceRule: 'pirannal', naalIndex: NAAL.moolam, meMonth: ME_MONTH.mithunam },
  ],
  ['beforeMonth', { observanceRule: 'sraddham', type: 'thidhi', thidhiIndex: 7 }],
  ['leapDay', { type: 'gregorian', gregorianDate: '2024-02-29' }],
])('gives the reason %s', (code, fields) => {
  expect(buildPreview(fields).occurrences[0].reason.code).toBe(code);
});

it('gives no reason for the date that the grid shows', () => {
  expect(buildPreview({ naalIndex: NAAL.rohini }).occurrences[0].reason).toBeNull();
});

it('explains a Kerala date that differs from the grid abroad', () => {
  const { occurrences } = buildPreview({ naalIndex: NAAL.pooyam }, getTownPlace('New York'));

  expect(occurrences[0].reason.code).toBe('keralaDate');
});

it.each([
  [29, false],
  [31, true],
])('reports for monthly day %d whether a month is skipped', (meDay, expected) => {
  expect(buildPreview({ type: 'meDate', repeat: 'monthly', meDay }).hasSkippedMonth).toBe(expected);
});
