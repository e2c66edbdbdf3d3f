import type { Calendar } from '@/lib/calendar/calendar';
import { getDayDetails } from '@/lib/calendar/day-details';
import { ME_MONTH } from '@/lib/calendar/numbering';
import type { Observer } from '@/lib/places/place';
import { addDays, clampDate, isIsoDate, type IsoDate } from '@/lib/time/iso-date';
import type { TimeOfDay } from '@/lib/time/time-of-day';

import type { Occurrence } from './occurrence';
import { findOccurrences } from './occurrences';
import {
  isMalayalamMonthType,
  listAllowedRepeats,
  listAllowedTypes,
  reminderSchema,
  type Reminder,
  type ReminderRule,
} from './reminder';

/** The first date that can be entered, such as a date of birth. */
export const EARLIEST_DATE: IsoDate = '1900-01-01';

/** The editor's rule. It keeps a value for every type, so that switching type loses nothing. */
export interface RuleDraft extends Omit<ReminderRule, 'eventId'> {
  meMonth: number;
  meDay: number;
  naalIndex: number;
  thidhiIndex: number;
  gregorianDate: IsoDate;
  /** A `once` rule resolves from this date, so that a bell on a future day means that day. */
  anchorDate: IsoDate;
}

export interface ReminderDraft {
  title: string;
  note: string;
  rule: RuleDraft;
  alertTime: TimeOfDay;
  daysBefore: number;
  isSameDayAlertEnabled: boolean;
}

export interface DraftContext {
  calendar: Calendar;
  place: Observer;
  today: IsoDate;
}

/** Returns a yearly Naal rule with every field taken from `date` as it appears at `place`. */
export function createRuleDraft({ calendar, place }: DraftContext, date: IsoDate): RuleDraft {
  const day = getDayDetails(calendar, clampDate(date, calendar), place);
  return {
    type: 'naal',
    repeat: 'yearly',
    meMonth: day.malayalamDate?.month ?? ME_MONTH.chingam,
    meDay: day.malayalamDate?.day ?? 1,
    naalIndex: day.naals[0]?.index ?? 1,
    thidhiIndex: day.thidhis[0]?.index ?? 1,
    gregorianDate: day.date,
    seriesId: day.events[0]?.seriesId ?? null,
    observanceRule: 'sunrise',
    occurrenceChoice: 'customary',
    dateBasis: 'kerala',
    resolvedDate: null,
    // A pirannal or sraddham can fall on the day before the one that shows its Naal.
    anchorDate: addDays(day.date, -1),
  };
}

export function createDraft(rule: RuleDraft, title: string, alertTime: TimeOfDay): ReminderDraft {
  return { title, note: '', rule, alertTime, daysBefore: 0, isSameDayAlertEnabled: true };
}

export function createDraftFromReminder(context: DraftContext, reminder: Reminder): ReminderDraft {
  const { title, note, alertTime, daysBefore, isSameDayAlertEnabled } = reminder;
  const defaults = createRuleDraft(context, reminder.resolvedDate ?? context.today);
  const rule: RuleDraft = {
    type: reminder.type,
    repeat: reminder.repeat,
    meMonth: reminder.meMonth ?? defaults.meMonth,
    meDay: reminder.meDay ?? defaults.meDay,
    naalIndex: reminder.naalIndex ?? defaults.naalIndex,
    thidhiIndex: reminder.thidhiIndex ?? defaults.thidhiIndex,
    gregorianDate: reminder.gregorianDate ?? defaults.gregorianDate,
    seriesId: reminder.seriesId,
    observanceRule: reminder.observanceRule,
    occurrenceChoice: reminder.occurrenceChoice,
    dateBasis: reminder.dateBasis,
    resolvedDate: reminder.resolvedDate,
    anchorDate: defaults.anchorDate,
  };
  return { title, note: note ?? '', rule, alertTime, daysBefore, isSameDayAlertEnabled };
}

const SUBJECT_FIELDS = ['meMonth', 'meDay', 'naalIndex', 'thidhiIndex', 'seriesId'] as const;

/** Applies `change`, and replaces a type or repeat that the result no longer allows. */
export function updateRuleDraft(
  current: RuleDraft,
  change: Partial<RuleDraft>,
  today: IsoDate,
): RuleDraft {
  const rule = { ...current, ...change };
  if (JSON.stringify(rule) === JSON.stringify(current)) return current;

  const type = listAllowedTypes(rule.observanceRule).includes(rule.type) ? rule.type : 'naal';
  const repeat = listAllowedRepeats(type).includes(rule.repeat) ? rule.repeat : 'yearly';
  const isSameSubject = SUBJECT_FIELDS.every((field) => rule[field] === current[field]);
  const anchorDate = isSameSubject ? rule.anchorDate : today;
  return { ...rule, type, repeat, anchorDate, resolvedDate: null };
}

export function isRuleComplete({ type, gregorianDate, seriesId }: RuleDraft): boolean {
  if (type === 'gregorian') return isIsoDate(gregorianDate);
  return type !== 'event' || seriesId !== null;
}

/** Returns the rule with null in every field that its type and repeat do not use. */
export function buildRule(draft: RuleDraft): ReminderRule {
  const { type, repeat, observanceRule, occurrenceChoice, dateBasis, resolvedDate } = draft;
  return {
    type,
    repeat,
    meMonth: isMalayalamMonthType(type) && repeat !== 'monthly' ? draft.meMonth : null,
    meDay: type === 'meDate' ? draft.meDay : null,
    naalIndex: type === 'naal' ? draft.naalIndex : null,
    thidhiIndex: type === 'thidhi' ? draft.thidhiIndex : null,
    gregorianDate: type === 'gregorian' ? draft.gregorianDate : null,
    seriesId: type === 'event' ? draft.seriesId : null,
    eventId: null,
    observanceRule,
    occurrenceChoice,
    dateBasis,
    resolvedDate,
  };
}

export function findDraftOccurrences(
  { calendar, place, today }: DraftContext,
  draft: RuleDraft,
  limit: number,
): Occurrence[] {
  const isAnchored = draft.repeat === 'once' && draft.type !== 'gregorian' && !draft.resolvedDate;
  const fromDate = isAnchored && draft.anchorDate > today ? draft.anchorDate : today;
  const rule = buildRule(draft);
  const query = { fromDate, place, limit };
  const occurrences = findOccurrences(calendar, rule, query);
  if (!isAnchored || rule.observanceRule !== 'sunrise' || rule.occurrenceChoice !== 'customary') {
    return occurrences;
  }

  // No custom applies to a one-off date, so the month's second is used once its first has passed.
  const [second] = findOccurrences(calendar, { ...rule, occurrenceChoice: 'second' }, query);
  return second && occurrences.every(({ date }) => second.date < date) ? [second] : occurrences;
}

/** Resolves a `once` rule to its date. The reminder is enabled only if it has an occurrence. */
export function buildReminderFromDraft(
  context: DraftContext,
  { rule, note, ...fields }: ReminderDraft,
  metadata: Pick<Reminder, 'id' | 'createdAt' | 'updatedAt'>,
): Reminder {
  const [occurrence] = findDraftOccurrences(context, rule, 1);
  return reminderSchema.parse({
    ...metadata,
    ...fields,
    ...buildRule(rule),
    note: note.trim() || null,
    eventId: occurrence?.event?.id ?? null,
    resolvedDate: rule.repeat === 'once' ? (occurrence?.date ?? rule.resolvedDate) : null,
    enabled: occurrence !== undefined,
  });
}
