import { findPartitionIndex, getElement } from '@/lib/collections';
import { padTwoDigits } from '@/lib/time/iso-date';
import { getTimeParts, type TimeOfDay, type TimeParts } from '@/lib/time/time-of-day';
import { MINUTE_MS } from '@/lib/time/units';
import { getUtcOffset, getWallClock } from '@/lib/time/zoned-time';

import type { Locale } from './locale';

export function getDayPeriod({ names: { dayPeriods } }: Locale, hour: number): string {
  const nextIndex = findPartitionIndex(dayPeriods, ({ fromHour }) => fromHour <= hour);
  return getElement(dayPeriods, nextIndex - 1).name;
}

export function convertToTwelveHour(hour: number): number {
  return hour % 12 || 12;
}

/** "2:01", for a context that implies the period of the day. */
export function formatDigits({ hour, minute }: TimeParts): string {
  return `${convertToTwelveHour(hour)}:${padTwoDigits(minute)}`;
}

function addDayPeriod(locale: Locale, time: string, hour: number): string {
  return locale.t('time.withPeriod', { time, period: getDayPeriod(locale, hour) });
}

function formatTimeParts(locale: Locale, parts: TimeParts): string {
  return addDayPeriod(locale, formatDigits(parts), parts.hour);
}

/** "7 AM". */
export function formatHour(locale: Locale, hour: number): string {
  return addDayPeriod(locale, String(convertToTwelveHour(hour)), hour);
}

/** "7:00 AM". */
export function formatTimeOfDay(locale: Locale, time: TimeOfDay): string {
  return formatTimeParts(locale, getTimeParts(time));
}

/** "7:00 AM", rounded to the nearest minute. */
export function formatTime(locale: Locale, instant: number, timeZone: string): string {
  return formatTimeParts(locale, getWallClock(instant, timeZone));
}

/** "2:01–3:28 PM", or "11:05 AM–12:32 PM" when the periods differ. */
export function formatTimeRange(
  locale: Locale,
  startsAt: number,
  endsAt: number,
  timeZone: string,
): string {
  const start = getWallClock(startsAt, timeZone);
  const end = getWallClock(endsAt, timeZone);
  const isSamePeriod = getDayPeriod(locale, start.hour) === getDayPeriod(locale, end.hour);
  // Malayalam says the period first, so it also covers the end of a range of a few hours.
  const isEndImplied = locale.language === 'ml' && end.hour - start.hour <= 3;

  if (isSamePeriod || isEndImplied) {
    return addDayPeriod(locale, `${formatDigits(start)}–${formatDigits(end)}`, start.hour);
  }
  return `${formatTimeParts(locale, start)}–${formatTimeParts(locale, end)}`;
}

/** "UTC+5:30". */
export function formatUtcOffset(instant: number, timeZone: string): string {
  const offsetMinutes = Math.round(getUtcOffset(instant, timeZone) / MINUTE_MS);
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  const sign = offsetMinutes < 0 ? '−' : '+';
  return minutes === 0 ? `UTC${sign}${hours}` : `UTC${sign}${hours}:${padTwoDigits(minutes)}`;
}
