import { ME_MONTH, NAAL } from '@/lib/calendar/numbering';
import { KOCHI, LONDON, buildReminder, calendar } from '@/test/fixtures';

import {
  buildReminderFromDraft,
  createDraft,
  createDraftFromReminder,
  createRuleDraft,
  updateRuleDraft,
} from './draft';

const today = '2027-01-08';
const context = { calendar, place: KOCHI, today };

function saveRule(date, change) {
  const rule = updateRuleDraft(createRuleDraft(context, date), change, today);
  return buildReminderFromDraft(context, createDraft(rule, ' Title ', '07:00'), buildReminder());
}

it('pre-fills the Naal that the day screen shows at the user’s place', () => {
  expect(createRuleDraft({ ...context, place: LONDON }, today).naalIndex).toBe(NAAL.uthradam);
});

it('stores null in the fields that the type does not use', () => {
  expect(saveRule(today, { type: 'thidhi', repeat: 'monthly' })).toMatchObject({
    meMonth: null,
    meDay: null,
    naalIndex: null,
    gregorianDate: null,
  });
});

it('replaces a monthly repeat that the new type does not allow', () => {
  expect(saveRule(today, { type: 'gregorian', repeat: 'monthly' }).repeat).toBe('yearly');
});

it('replaces the event type when the occasion is a sraddham', () => {
  expect(saveRule(today, { type: 'event', observanceRule: 'sraddham' }).type).toBe('naal');
});

it('resolves a once reminder to the future day from which it was opened', () => {
  expect(saveRule('2030-04-15', { type: 'event', repeat: 'once' })).toMatchObject({
    eventId: 'vishu-2030-04-15',
    resolvedDate: '2030-04-15',
  });
});

it('resolves a once reminder to the shown day when that is the month’s second such Naal', () => {
  expect(saveRule('2027-02-12', { repeat: 'once' }).resolvedDate).toBe('2027-02-12');
});

it('resolves a once reminder from today after the user chooses another Naal', () => {
  const change = { repeat: 'once', meMonth: ME_MONTH.makaram, naalIndex: NAAL.pooyam };

  expect(saveRule('2030-04-15', change).resolvedDate).toBe('2027-01-23');
});

it('disables a reminder that has no occurrence', () => {
  expect(saveRule(today, { type: 'meDate', meDay: 32 }).enabled).toBe(false);
});

it.each([
  buildReminder({ observanceRule: 'pirannal', note: 'Note', daysBefore: 3, dateBasis: 'local' }),
  buildReminder({ repeat: 'once', resolvedDate: '2026-02-01', enabled: false }),
])('leaves a $repeat reminder as it is when it is saved without an edit', (reminder) => {
  const draft = createDraftFromReminder(context, reminder);

  expect(buildReminderFromDraft(context, draft, reminder)).toEqual(reminder);
});
