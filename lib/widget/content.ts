import { joinSpokenPhrases } from '@/lib/i18n/locale';
import { addDays, type IsoDate } from '@/lib/time/iso-date';
import { getStartOfDay } from '@/lib/time/zoned-time';

import type { WidgetDay, WidgetSnapshot } from './snapshot';

/** What a widget shows at one time. Without `day` it asks the user to open the app. */
export interface WidgetContent {
  day?: WidgetDay;
  labels: WidgetSnapshot['labels'];
  spokenLabel: string;
}

export interface WidgetTimelineEntry {
  startsAt: number;
  content: WidgetContent;
}

export const WIDGET_DETAIL_FIELDS = ['naal', 'thidhi', 'sunrise', 'sunset', 'rahu'] as const;
/** The width of the longest label with its value, in em. */
export const WIDGET_COLUMN_EM_WIDTH = 12;

/** `date` defaults to the day on which the snapshot was built. */
export function getWidgetContent(
  { deviceTime, labels, days }: WidgetSnapshot,
  date?: IsoDate,
): WidgetContent {
  const day = days[date ?? deviceTime.today];
  if (!day) return { labels, spokenLabel: labels.openApp };

  const details = WIDGET_DETAIL_FIELDS.map((field) => `${labels[field]} ${day[field]}`);
  const spokenLabel = joinSpokenPhrases(
    day.gregorianDate,
    day.malayalamDate,
    day.event,
    ...details,
  );
  return { day, labels, spokenLabel };
}

/** Returns an entry at each local midnight from today. The final entry has no day. */
export function buildWidgetTimeline(snapshot: WidgetSnapshot): WidgetTimelineEntry[] {
  const { today, timeZone } = snapshot.deviceTime;
  const entries: WidgetTimelineEntry[] = [];
  for (let date = today; ; date = addDays(date, 1)) {
    const content = getWidgetContent(snapshot, date);
    entries.push({ startsAt: getStartOfDay(date, timeZone), content });
    if (!content.day) return entries;
  }
}
