import type { Place } from '@/lib/places/place';
import { findNearbyTown, findTown, type Town } from '@/lib/places/towns';
import { getUtcOffset } from '@/lib/time/zoned-time';

import { formatUtcOffset } from './format-time';
import type { Locale } from './locale';

export function getTownName({ language }: Locale, town: Town): string {
  return language === 'ml' ? town.nameMl : town.name;
}

export function formatPlaceName(locale: Locale, place: Place): string {
  if (place.source === 'list') {
    const town = findTown(place.name);
    return town ? getTownName(locale, town) : place.name;
  }
  const nearbyTown = place.source === 'gps' ? findNearbyTown(place) : undefined;
  if (!nearbyTown) return place.name;
  return locale.t('location.near', { town: getTownName(locale, nearbyTown) });
}

/** Names the zone of `place`. Returns null when its clocks agree with the device's at `instant`. */
export function formatZoneNote(
  locale: Locale,
  place: Place,
  deviceTimeZone: string,
  instant: number,
): string | null {
  if (getUtcOffset(instant, place.timeZone) === getUtcOffset(instant, deviceTimeZone)) return null;
  return locale.t('day.zoneNote', {
    place: formatPlaceName(locale, place),
    offset: formatUtcOffset(instant, place.timeZone),
  });
}
