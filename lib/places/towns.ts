import { z } from 'zod';

import townRecords from '@/assets/data/places.json';
import { findMinimum, groupByKey } from '@/lib/collections';
import { createNameIndex, type NameIndex } from '@/lib/text/name-index';
import { tokenizeText } from '@/lib/text/normalize-text';

import { isIndianTimeZone, placeSchema, type Coordinates, type Place } from './place';

const townSchema = placeSchema.omit({ source: true }).extend({
  // A test checks every zone name; checking here would unpack each zone at start-up.
  timeZone: z.string(),
  nameMl: z.string(),
  region: z.enum(['kerala', 'gulf', 'india', 'world']),
  aliases: z.array(z.string()),
});

export type Town = z.infer<typeof townSchema>;

/** Grouped by region, then sorted by English name. */
export const TOWNS: readonly Town[] = z.array(townSchema).parse(townRecords);

const KILOMETERS_PER_DEGREE = 111;
const MAX_NEARBY_DISTANCE_KM = 25;

let townIndex: NameIndex<Town> | undefined;

/** Returns every town for an empty `query`. */
export function searchTowns(query: string): Town[] {
  townIndex ??= createNameIndex(TOWNS, ({ name, nameMl, aliases }) => [name, nameMl, ...aliases]);
  return townIndex.findMatches(tokenizeText(query));
}

/** Outside India, the towns in `deviceTimeZone` and their region come first. */
export function groupTownsByRegion(
  towns: Town[],
  deviceTimeZone: string,
): Map<Town['region'], Town[]> {
  const isLocal = ({ timeZone }: Town) =>
    timeZone === deviceTimeZone && !isIndianTimeZone(timeZone);
  const orderedTowns = [...towns.filter(isLocal), ...towns.filter((town) => !isLocal(town))];
  return groupByKey(orderedTowns, ({ region }) => region);
}

export function findTown(name: string): Town | undefined {
  return TOWNS.find((town) => town.name === name);
}

export function getTownPlace(name: string): Place {
  const town = findTown(name);
  if (!town) throw new RangeError(`name must be a bundled town, received "${name}"`);
  const { latitude, longitude, timeZone } = town;
  return { name, latitude, longitude, timeZone, source: 'list' };
}

/** An equirectangular approximation, which is accurate over short distances. */
function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const longitudeScale = Math.cos((from.latitude * Math.PI) / 180);
  const eastDegrees = (to.longitude - from.longitude) * longitudeScale;
  return Math.hypot(to.latitude - from.latitude, eastDegrees) * KILOMETERS_PER_DEGREE;
}

export function findNearbyTown(position: Coordinates): Town | undefined {
  const town = findMinimum(TOWNS, (candidate) => getDistanceKm(position, candidate));
  return town && getDistanceKm(position, town) <= MAX_NEARBY_DISTANCE_KM ? town : undefined;
}
