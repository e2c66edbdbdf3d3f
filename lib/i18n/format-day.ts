import type { DayDetails } from '@/lib/calendar/day-details';
import type { IntervalKind } from '@/lib/calendar/numbering';
import type { Place } from '@/lib/places/place';

import {
  formatEventLabel,
  formatIntervalEnd,
  formatSunTime,
  getQualifiedIntervalName,
  type SunTimeField,
} from './format-almanac';
import { formatEraDate, formatSpokenDate } from './format-date';
import { formatPlaceName } from './format-place';
import { MISSING_VALUE, joinPhrases, type Locale } from './locale';

const INTERVAL_KINDS: IntervalKind[] = ['naal', 'thidhi'];
const SUN_TIME_FIELDS: SunTimeField[] = ['sunrise', 'sunset', 'rahu', 'gulika'];

function formatIntervals(locale: Locale, day: DayDetails, kind: IntervalKind, timeZone: string) {
  const phrases = day[`${kind}s`].map((interval, listIndex) => {
    const name = getQualifiedIntervalName(locale, kind, interval.index);
    const label = listIndex === 0 ? name : locale.t('almanac.then', { name });
    if (interval.endsAt === null) return label;
    return `${label} ${formatIntervalEnd(locale, interval, day.date, timeZone)}`;
  });
  return phrases.join(', ') || MISSING_VALUE;
}

/** Returns one "label: value" line for the Naals, the Thidhis and each sun time of `day`. */
export function listAlmanacLines(locale: Locale, day: DayDetails, timeZone: string): string[] {
  const { t } = locale;
  return [
    ...INTERVAL_KINDS.map(
      (kind) => `${t(`almanac.${kind}`)}: ${formatIntervals(locale, day, kind, timeZone)}`,
    ),
    ...SUN_TIME_FIELDS.map(
      (field) =>
        `${t(`almanac.${field}`)}: ${formatSunTime(locale, day.sunTimes, field, timeZone)}`,
    ),
  ];
}

export function formatHijriDate(locale: Locale, { hijriDate }: DayDetails): string {
  return locale.t('almanac.hijri', { date: formatEraDate(locale, 'hijriMonths', hijriDate) });
}

export function formatSakaDate(locale: Locale, { sakaDate }: DayDetails): string {
  return locale.t('almanac.saka', { date: formatEraDate(locale, 'sakaMonths', sakaDate) });
}

/** Returns `day` as plain text for the share sheet. */
export function formatSharedDay(locale: Locale, day: DayDetails, place: Place): string {
  return [
    formatSpokenDate(locale, day.date),
    formatEraDate(locale, 'meMonths', day.malayalamDate),
    ...day.events.map((event) => formatEventLabel(locale, event)),
    '',
    ...listAlmanacLines(locale, day, place.timeZone),
    '',
    formatHijriDate(locale, day),
    formatSakaDate(locale, day),
    joinPhrases(formatPlaceName(locale, place), locale.t('common.appName')),
  ].join('\n');
}
