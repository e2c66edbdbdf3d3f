import { z } from 'zod';

import type { Calendar } from '@/lib/calendar/calendar';
import { getDayDetails, type DayDetails } from '@/lib/calendar/day-details';
import { formatEventLabel, getIntervalName } from '@/lib/i18n/format-almanac';
import { formatMalayalamDay, formatShortDate } from '@/lib/i18n/format-date';
import { formatDigits } from '@/lib/i18n/format-time';
import { MISSING_VALUE, getLocale, type Locale } from '@/lib/i18n/locale';
import type { Settings } from '@/lib/settings/settings';
import { addDays, isDateInRange, listDates } from '@/lib/time/iso-date';
import { getWallClock, type DeviceTime } from '@/lib/time/zoned-time';

export const SNAPSHOT_DAY_COUNT = 90;

// Every value is a string, because iOS keeps them in UserDefaults, which rejects null.
const widgetDaySchema = z.object({
  gregorianDate: z.string(),
  malayalamDate: z.string(),
  naal: z.string(),
  thidhi: z.string(),
  sunrise: z.string(),
  sunset: z.string(),
  rahu: z.string(),
  /** Empty on a day without events. */
  event: z.string(),
});

export const widgetSnapshotSchema = z.object({
  /** The device's date and zone when the snapshot was built. */
  deviceTime: z.object({ today: z.string(), timeZone: z.string() }),
  labels: z.object({
    naal: z.string(),
    thidhi: z.string(),
    sunrise: z.string(),
    sunset: z.string(),
    rahu: z.string(),
    openApp: z.string(),
  }),
  days: z.record(z.string(), widgetDaySchema),
});

export type WidgetDay = z.infer<typeof widgetDaySchema>;
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;

function buildWidgetDay(locale: Locale, day: DayDetails, timeZone: string): WidgetDay {
  const { sunTimes, events } = day;
  const formatInstant = (instant: number) => formatDigits(getWallClock(instant, timeZone));
  return {
    gregorianDate: formatShortDate(locale, day.date),
    malayalamDate: formatMalayalamDay(locale, day.malayalamDate),
    naal: getIntervalName(locale, 'naal', day.naals[0]?.index),
    thidhi: getIntervalName(locale, 'thidhi', day.thidhis[0]?.index),
    sunrise: sunTimes ? formatInstant(sunTimes.sunrise) : MISSING_VALUE,
    sunset: sunTimes ? formatInstant(sunTimes.sunset) : MISSING_VALUE,
    rahu: sunTimes
      ? `${formatInstant(sunTimes.rahuStart)}–${formatInstant(sunTimes.rahuEnd)}`
      : MISSING_VALUE,
    event: events[0] ? formatEventLabel(locale, events[0]) : '',
  };
}

/** Returns the widget's text for today and the following days, keyed by date. */
export function buildWidgetSnapshot(
  calendar: Calendar,
  deviceTime: DeviceTime,
  { place, labelLanguage }: Pick<Settings, 'place' | 'labelLanguage'>,
): WidgetSnapshot {
  const locale = getLocale(labelLanguage);
  const { t } = locale;
  const { today } = deviceTime;
  const days = listDates({ firstDate: today, lastDate: addDays(today, SNAPSHOT_DAY_COUNT - 1) })
    .filter((date) => isDateInRange(date, calendar))
    .map((date) => getDayDetails(calendar, date, place));

  return {
    deviceTime,
    labels: {
      naal: t('almanac.naal'),
      thidhi: t('almanac.thidhi'),
      sunrise: t('almanac.sunrise'),
      sunset: t('almanac.sunset'),
      rahu: t('almanac.rahu'),
      openApp: t('widget.openApp'),
    },
    days: Object.fromEntries(
      days.map((day) => [day.date, buildWidgetDay(locale, day, place.timeZone)]),
    ),
  };
}
