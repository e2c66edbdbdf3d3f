import { z } from 'zod';

import {
  meDaySchema,
  monthSchema,
  naalIndexSchema,
  thidhiIndexSchema,
} from '@/lib/calendar/day-record';
import type { IntervalKind } from '@/lib/calendar/numbering';
import { isoDateSchema } from '@/lib/time/iso-date';
import { timeOfDaySchema } from '@/lib/time/time-of-day';

import { MAX_NOTE_LENGTH, truncateTitle } from './text-limits';

export const MAX_REMINDER_COUNT = 500;
export const MAX_DAYS_BEFORE = 7;

export const REMINDER_TYPES = ['meDate', 'naal', 'thidhi', 'gregorian', 'event'] as const;
export const OBSERVANCE_RULES = ['pirannal', 'sraddham', 'sunrise'] as const;
export const OCCURRENCE_CHOICES = ['customary', 'first', 'second'] as const;
export const DATE_BASES = ['kerala', 'local'] as const;
const REPEATS = ['once', 'monthly', 'yearly'] as const;

export type ReminderType = (typeof REMINDER_TYPES)[number];
export type ObservanceRule = (typeof OBSERVANCE_RULES)[number];
export type Repeat = (typeof REPEATS)[number];

/** The fields that determine a reminder's dates. */
const ruleSchema = z.object({
  type: z.enum(REMINDER_TYPES),
  repeat: z.enum(REPEATS),
  meMonth: monthSchema.nullable().default(null),
  meDay: meDaySchema.nullable().default(null),
  naalIndex: naalIndexSchema.nullable().default(null),
  thidhiIndex: thidhiIndexSchema.nullable().default(null),
  gregorianDate: isoDateSchema.nullable().default(null),
  eventId: z.string().max(100).nullable().default(null),
  seriesId: z.string().max(100).nullable().default(null),
  /** The occasion: `sunrise` is the rule of "Other". */
  observanceRule: z.enum(OBSERVANCE_RULES).default('sunrise'),
  /** Which date to use when the Naal or Thidhi falls twice in the month. */
  occurrenceChoice: z.enum(OCCURRENCE_CHOICES).default('customary'),
  /** Whose sunrise and sunset decide the date: the reference place's or the user's. */
  dateBasis: z.enum(DATE_BASES).default('kerala'),
  /** The date to which a `once` reminder resolved when it was saved. */
  resolvedDate: isoDateSchema.nullable().default(null),
});

export type ReminderRule = z.infer<typeof ruleSchema>;

export function isIntervalType(type: ReminderType): type is IntervalKind {
  return type === 'naal' || type === 'thidhi';
}

export function isMalayalamMonthType(type: ReminderType): boolean {
  return type === 'meDate' || isIntervalType(type);
}

export function listAllowedRepeats(type: ReminderType): Repeat[] {
  return REPEATS.filter((repeat) => repeat !== 'monthly' || isMalayalamMonthType(type));
}

export function listAllowedTypes(observanceRule: ObservanceRule): ReminderType[] {
  return REMINDER_TYPES.filter((type) => type !== 'event' || observanceRule === 'sunrise');
}

const REQUIRED_FIELDS = {
  meDate: 'meDay',
  naal: 'naalIndex',
  thidhi: 'thidhiIndex',
  gregorian: 'gregorianDate',
  event: 'seriesId',
} as const satisfies Record<ReminderType, keyof ReminderRule>;

export const titleSchema = z
  .string()
  .trim()
  .min(1)
  .refine((title) => truncateTitle(title) === title, 'title exceeds the length limit');

export const reminderSchema = z
  .object({
    id: z.guid(),
    title: titleSchema,
    note: z
      .string()
      .refine((note) => note.length <= MAX_NOTE_LENGTH, 'note exceeds the length limit')
      .nullable()
      .default(null),
    ...ruleSchema.shape,
    alertTime: timeOfDaySchema,
    daysBefore: z.int().min(0).max(MAX_DAYS_BEFORE),
    /** Applies when `daysBefore` is above 0. */
    isSameDayAlertEnabled: z.boolean().default(true),
    enabled: z.boolean(),
    /** The identifiers of this reminder's pending alerts, nearest first. */
    scheduledIds: z.array(z.string()).default([]),
    createdAt: z.iso.datetime({ offset: true }),
    updatedAt: z.iso.datetime({ offset: true }),
  })
  .refine((rule) => rule[REQUIRED_FIELDS[rule.type]] !== null, 'The field of this type is null')
  .refine((rule) => listAllowedRepeats(rule.type).includes(rule.repeat), 'type forbids this repeat')
  .refine(
    (rule) => rule.repeat !== 'yearly' || !isMalayalamMonthType(rule.type) || rule.meMonth !== null,
    'A yearly reminder of this type requires meMonth',
  );

export type Reminder = z.infer<typeof reminderSchema>;
