import { z } from 'zod';

import { isTimeZone } from '@/lib/time/zoned-time';

export const MAX_LATITUDE = 90;
export const MAX_LONGITUDE = 180;

export const placeSchema = z.object({
  name: z.string().min(1),
  latitude: z.number().min(-MAX_LATITUDE).max(MAX_LATITUDE),
  longitude: z.number().min(-MAX_LONGITUDE).max(MAX_LONGITUDE),
  timeZone: z.string().refine(isTimeZone, 'timeZone must be an IANA zone name'),
  source: z.enum(['gps', 'list', 'manual']),
});

export type Place = z.infer<typeof placeSchema>;
export type Coordinates = Pick<Place, 'latitude' | 'longitude'>;

/** The fields of a Place that astronomical calculations use. */
export type Observer = Pick<Place, 'latitude' | 'longitude' | 'timeZone'>;

/** The default place, and the place from whose sunrise the bundled Naazika values count. */
export const REFERENCE_PLACE: Place = {
  name: 'Kochi',
  latitude: 10,
  longitude: 76.3,
  timeZone: 'Asia/Kolkata',
  source: 'list',
};

/** Phones report India's zone under both its current and its former name. */
export function isIndianTimeZone(timeZone: string): boolean {
  return timeZone === 'Asia/Kolkata' || timeZone === 'Asia/Calcutta';
}
