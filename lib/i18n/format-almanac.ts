import type { CalendarEvent } from '@/lib/calendar/calendar-event';
import type { DayInterval } from '@/lib/calendar/day-details';
import type { Kaalam, SunTimes } from '@/lib/calendar/kaalam';
import type { NaazikaDuration } from '@/lib/calendar/naazika';
import { AMAVASI, POURNAMI, getPaksha, type IntervalKind } from '@/lib/calendar/numbering';
import { getElement } from '@/lib/collections';
import type { IsoDate } from '@/lib/time/iso-date';
import { getWallClock } from '@/lib/time/zoned-time';

import { getWeekdayName } from './format-date';
import { formatTime, formatTimeRange } from './format-time';
import { MISSING_VALUE, type Locale } from './locale';

/** "Pooyam" or "Shashti", without the Paksha. */
export function getIntervalName(
  { names }: Locale,
  kind: IntervalKind,
  index: number | null | undefined,
): string {
  if (!index) return MISSING_VALUE;
  if (kind === 'naal') return getElement(names.naals, index - 1);
  return getElement(names.thidhis, index === AMAVASI ? POURNAMI : (index - 1) % POURNAMI);
}

/** "Pooyam" or "Shukla Shashti": a name that is unique among the intervals of its kind. */
export function getQualifiedIntervalName(
  locale: Locale,
  kind: IntervalKind,
  index: number | null | undefined,
): string {
  const name = getIntervalName(locale, kind, index);
  if (kind === 'naal' || !index || index === POURNAMI || index === AMAVASI) return name;
  return `${locale.t(`almanac.${getPaksha(index)}`)} ${name}`;
}

export function getEventName({ language }: Locale, event: CalendarEvent): string {
  return language === 'ml' ? event.nameMl : event.nameEn;
}

/** The event's name for plain text, where no "Expected" tag can be shown beside it. */
export function formatEventLabel(locale: Locale, event: CalendarEvent): string {
  const name = getEventName(locale, event);
  return event.isEstimated ? `${name} (${locale.t('event.expected')})` : name;
}

export function formatEventCategory({ t }: Locale, event: CalendarEvent): string {
  return t(`event.${event.isPublicHoliday ? 'publicHoliday' : event.category}`);
}

export function formatDuration({ t }: Locale, { naazika, vinazhika }: NaazikaDuration): string {
  return t('almanac.duration', { naazika, vinazhika });
}

/** "until 11:19 PM". An end after midnight names its weekday; one after sunrise says "next day". */
export function formatIntervalEnd(
  locale: Locale,
  { endsAt, endsAfterNextSunrise }: DayInterval,
  date: IsoDate,
  timeZone: string,
): string {
  if (endsAt === null) return MISSING_VALUE;
  const time = formatTime(locale, endsAt, timeZone);
  if (endsAfterNextSunrise) return locale.t('almanac.untilNextDay', { time });

  const endDate = getWallClock(endsAt, timeZone).date;
  if (endDate === date) return locale.t('almanac.until', { time });
  return locale.t('almanac.untilWeekday', { time, weekday: getWeekdayName(locale, endDate) });
}

export type SunTimeField = 'sunrise' | 'sunset' | Kaalam;

export function formatSunTime(
  locale: Locale,
  sunTimes: SunTimes | null,
  field: SunTimeField,
  timeZone: string,
): string {
  if (!sunTimes) return MISSING_VALUE;
  if (field === 'sunrise' || field === 'sunset') {
    return formatTime(locale, sunTimes[field], timeZone);
  }
  return formatTimeRange(locale, sunTimes[`${field}Start`], sunTimes[`${field}End`], timeZone);
}
