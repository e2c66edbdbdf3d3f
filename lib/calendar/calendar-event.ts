import { z } from 'zod';

import { isoDateSchema } from '@/lib/time/iso-date';

export const EVENT_CATEGORIES = ['festival', 'publicHoliday', 'religious', 'other'] as const;

export const calendarEventSchema = z.object({
  /** `<seriesId>-<date>`. */
  id: z.string().min(1),
  /** Stable across years and releases, because saved reminders refer to it. */
  seriesId: z.string().min(1),
  date: isoDateSchema,
  nameEn: z.string().min(1),
  nameMl: z.string().min(1),
  category: z.enum(EVENT_CATEGORIES),
  isPublicHoliday: z.boolean(),
  /** The date depends on a moon sighting or an announcement, and is not yet confirmed. */
  isEstimated: z.boolean(),
});

export type CalendarEvent = z.infer<typeof calendarEventSchema>;
export type EventCategory = CalendarEvent['category'];

const ROUTINE_SERIES_IDS = new Set([
  'ekadashi',
  'pradosham',
  'shashti',
  'pournami',
  'amavasi',
  'njattuvela',
]);

/** A routine series recurs at least once a month; every other series is annual. */
export function isRoutineSeries(seriesId: string): boolean {
  return ROUTINE_SERIES_IDS.has(seriesId);
}

export function isAnnualEvent(event: CalendarEvent): boolean {
  return !isRoutineSeries(event.seriesId);
}
