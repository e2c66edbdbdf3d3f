import { z } from 'zod';

import { LANGUAGES, type Language } from '@/lib/i18n/language';
import { REFERENCE_PLACE, placeSchema } from '@/lib/places/place';
import { timeOfDaySchema } from '@/lib/time/time-of-day';

export const FONT_SCALE_RANGE = { min: 0.8, max: 1.6, step: 0.1 };
export const MAX_HIJRI_OFFSET = 2;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export const settingsSchema = z.object({
  fontScale: z.number().min(FONT_SCALE_RANGE.min).max(FONT_SCALE_RANGE.max),
  place: placeSchema,
  defaultAlertTime: timeOfDaySchema,
  hijriOffset: z.int().min(-MAX_HIJRI_OFFSET).max(MAX_HIJRI_OFFSET),
  labelLanguage: z.enum(LANGUAGES),
  theme: z.enum(THEME_PREFERENCES),
  lastAdShownAt: z.iso.datetime().nullable(),
  /** Set by choosing a place or by closing the first-run banner. */
  isWelcomeDismissed: z.boolean(),
  /** Storage keys that failed to load and that the user has been told about. */
  acknowledgedUnreadableKeys: z.array(z.string()),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ThemePreference = Settings['theme'];

export function buildDefaultSettings(deviceLanguage: Language): Settings {
  return {
    fontScale: 1,
    place: REFERENCE_PLACE,
    defaultAlertTime: '07:00',
    hijriOffset: 0,
    labelLanguage: deviceLanguage,
    theme: 'system',
    lastAdShownAt: null,
    isWelcomeDismissed: false,
    acknowledgedUnreadableKeys: [],
  };
}
