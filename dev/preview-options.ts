import { z } from 'zod';
import { LANGUAGES } from '@/lib/i18n/language';
import { THEME_PREFERENCES } from '@/lib/settings/settings';

import { AD_STATES } from './fakes/ad-provider';
import { POSITION_OUTCOMES } from './fakes/position-provider';

/** The URL parameters of the browser preview. docs/development.md describes each one. */
const previewOptionsSchema = z.object({
  now: z.iso.datetime().optional(),
  zone: z.string().optional(),
  language: z.enum(LANGUAGES).optional(),
  theme: z.enum(THEME_PREFERENCES).optional(),
  fontScale: z.coerce.number().optional(),
  town: z.string().optional(),
  reminders: z.coerce.number().optional(),
  alerts: z.enum(['granted', 'denied', 'undetermined']).optional(),
  position: z.enum(POSITION_OUTCOMES).optional(),
  ad: z.enum(AD_STATES).optional(),
  fault: z.enum(['load', 'save', 'alerts', 'unreadable', 'record', 'crash']).optional(),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

export function readPreviewOptions(): PreviewOptions {
  return previewOptionsSchema.parse(Object.fromEntries(new URLSearchParams(location.search)));
}
