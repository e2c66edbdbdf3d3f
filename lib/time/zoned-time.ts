// Hermes caches the process UTC offset, so every conversion takes an explicit IANA zone.
import moment, { type MomentZone } from 'moment-timezone';

import { getOrCompute } from '@/lib/collections';

import { getUtcDate, getUtcMidnight, type IsoDate } from './iso-date';
import { getTimeParts, type TimeOfDay, type TimeParts } from './time-of-day';
import { HOUR_MS, MINUTE_MS } from './units';

export interface WallClock extends TimeParts {
  date: IsoDate;
}

/** The device's civil date and IANA zone. */
export interface DeviceTime {
  today: IsoDate;
  timeZone: string;
}

// moment normalises the name on every lookup, which costs more than finding the offset.
const zonesByName = new Map<string, MomentZone | null>();

function getZone(timeZone: string): MomentZone {
  const zone = getOrCompute(zonesByName, timeZone, () => moment.tz.zone(timeZone));
  if (!zone) throw new RangeError(`timeZone must be an IANA zone name, received "${timeZone}"`);
  return zone;
}

export function isTimeZone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

/** Returns the `Area/City` zone names in use in any country, sorted. */
export function listTimeZones(): string[] {
  const names = moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country));
  return [...new Set(names)].sort();
}

/** Returns the offset east of UTC, in milliseconds, of `timeZone` at `instant`. */
export function getUtcOffset(instant: number, timeZone: string): number {
  return Math.round(0 - getZone(timeZone).utcOffset(instant) * MINUTE_MS);
}

export function getCivilDate(instant: number, timeZone: string): IsoDate {
  return getUtcDate(instant + getUtcOffset(instant, timeZone));
}

/** Returns the wall clock of `timeZone` at `instant`, rounded to the nearest minute. */
export function getWallClock(instant: number, timeZone: string): WallClock {
  const localMs = Math.round((instant + getUtcOffset(instant, timeZone)) / MINUTE_MS) * MINUTE_MS;
  const value = new Date(localMs);
  return { date: getUtcDate(localMs), hour: value.getUTCHours(), minute: value.getUTCMinutes() };
}

/**
 * Returns the instant at which `timeZone` reads `time` on `date`.
 * A time in a DST gap moves forward by the gap; a time in an overlap is the earlier instant.
 */
export function getInstant(date: IsoDate, time: TimeOfDay, timeZone: string): number {
  const { hour, minute } = getTimeParts(time);
  const localMs = getUtcMidnight(date) + hour * HOUR_MS + minute * MINUTE_MS;
  return localMs + Math.round(getZone(timeZone).parse(localMs) * MINUTE_MS);
}

export function getStartOfDay(date: IsoDate, timeZone: string): number {
  return getInstant(date, '00:00', timeZone);
}
