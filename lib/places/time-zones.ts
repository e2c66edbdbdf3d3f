import { createNameIndex, type NameIndex } from '@/lib/text/name-index';
import { tokenizeText } from '@/lib/text/normalize-text';
import { listTimeZones } from '@/lib/time/zoned-time';

import { searchTowns } from './towns';

const MAX_RESULT_COUNT = 30;

let zoneIndex: NameIndex<string> | undefined;

/** Returns the zones of the matching bundled towns, then the zones whose own name matches. */
export function searchTimeZones(query: string): string[] {
  const tokens = tokenizeText(query);
  const zones = searchTowns(query).map(({ timeZone }) => timeZone);
  if (tokens.length > 0) {
    zoneIndex ??= createNameIndex(listTimeZones(), (zone) =>
      zone === 'Asia/Kolkata' ? [zone, 'India', 'IST', 'ഇന്ത്യ'] : [zone],
    );
    zones.push(...zoneIndex.findMatches(tokens));
  }
  return [...new Set(zones)].slice(0, MAX_RESULT_COUNT);
}

export function formatTimeZoneName(timeZone: string): string {
  return timeZone.replaceAll('_', ' ').replaceAll('/', ' / ');
}
