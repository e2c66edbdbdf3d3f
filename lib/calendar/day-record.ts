import { z } from 'zod';

import { isoDateSchema } from '@/lib/time/iso-date';

import { INTERVAL_COUNTS, MAX_ME_DAY } from './numbering';

/** The longest Naal lasts almost 69 Naazika. */
const MAX_NAAZIKA = 68;

export const monthSchema = z.int().min(1).max(12);
export const meDaySchema = z.int().min(1).max(MAX_ME_DAY);
export const naalIndexSchema = z.int().min(1).max(INTERVAL_COUNTS.naal);
export const thidhiIndexSchema = z.int().min(1).max(INTERVAL_COUNTS.thidhi);

const naazikaSchema = z.int().min(0).max(MAX_NAAZIKA);
const vinazhikaSchema = z.int().min(0).max(59);
const durationSchema = z.object({ naazika: naazikaSchema, vinazhika: vinazhikaSchema });

/** One day at the reference place. Every duration counts from that place's sunrise. */
export const dayRecordSchema = z.object({
  gregorianDate: isoDateSchema,
  meYear: z.int(),
  meMonth: monthSchema,
  meDay: meDaySchema,
  naalIndex: naalIndexSchema,
  naalEndNaazika: naazikaSchema,
  naalEndVinazhika: vinazhikaSchema,
  thidhiIndex: thidhiIndexSchema,
  thidhiEndNaazika: naazikaSchema,
  thidhiEndVinazhika: vinazhikaSchema,
  sakaYear: z.int(),
  sakaMonth: monthSchema,
  sakaDay: z.int().min(1).max(31),
  hijriYear: z.int(),
  hijriMonth: monthSchema,
  hijriDay: z.int().min(1).max(30),
  eventIds: z.array(z.string()),
  /** The end of the following Naal, when it also ends before the next sunrise. */
  skippedNaalEnd: durationSchema.optional(),
  /** The end of the following Thidhi, when it also ends before the next sunrise. */
  skippedThidhiEnd: durationSchema.optional(),
  /** The instant at which the Sun entered this month's sign. Present when `meDay` is 1. */
  sankramamAt: z.iso.datetime().optional(),
});

export type DayRecord = z.infer<typeof dayRecordSchema>;

const compiledSchema = z.compile(dayRecordSchema);

export function isDayRecord(value: unknown): value is DayRecord {
  return z.validate(compiledSchema, value);
}
