import type { Calendar } from '@/lib/calendar/calendar';
import { isRoutineSeries } from '@/lib/calendar/calendar-event';
import { MAX_BACKUP_MEGABYTES, type BackupError } from '@/lib/reminders/backup';
import type { OccurrenceReason } from '@/lib/reminders/occurrence-reason';
import { MAX_REMINDER_COUNT, type ReminderRule, type Repeat } from '@/lib/reminders/reminder';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '@/lib/reminders/text-limits';
import { getCivilDate, type DeviceTime } from '@/lib/time/zoned-time';

import { getEventName, getQualifiedIntervalName } from './format-almanac';
import { formatDayOfMonth, formatShortDate, getMonthName } from './format-date';
import { formatTime } from './format-time';
import { MISSING_VALUE, joinPhrases, type Locale } from './locale';

export function getSeriesName(locale: Locale, calendar: Calendar, seriesId: string): string {
  // Each njattuvela event is named after its own Naal.
  if (seriesId === 'njattuvela') return locale.t('rule.njattuvela');
  const [event] = calendar.listSeriesEvents(seriesId);
  return event ? getEventName(locale, event) : locale.t('rule.unknownEvent');
}

export function formatRepeat({ t }: Locale, repeat: Repeat, seriesId: string | null): string {
  const isEveryTime = repeat === 'yearly' && seriesId !== null && isRoutineSeries(seriesId);
  return t(isEveryTime ? 'repeat.everyTime' : `repeat.${repeat}`);
}

function formatRuleSubject(locale: Locale, calendar: Calendar, rule: ReminderRule): string {
  const hasMonth = rule.repeat !== 'monthly';
  const month = hasMonth && rule.meMonth ? getMonthName(locale, 'meMonths', rule.meMonth) : null;

  switch (rule.type) {
    case 'meDate':
      return month ? `${month} ${rule.meDay}` : locale.t('rule.meDay', { day: String(rule.meDay) });
    case 'naal':
    case 'thidhi': {
      const name = getQualifiedIntervalName(locale, rule.type, rule[`${rule.type}Index`]);
      return month ? locale.t('rule.inMonth', { name, month }) : name;
    }
    case 'gregorian':
      return rule.gregorianDate ? formatDayOfMonth(locale, rule.gregorianDate) : MISSING_VALUE;
    case 'event':
      return rule.seriesId ? getSeriesName(locale, calendar, rule.seriesId) : MISSING_VALUE;
  }
}

/** "Naal · Pooyam in Makaram, yearly". */
export function formatRuleSummary(locale: Locale, calendar: Calendar, rule: ReminderRule): string {
  const repeat = formatRepeat(locale, rule.repeat, rule.seriesId).toLowerCase();
  const subject = formatRuleSubject(locale, calendar, rule);
  return joinPhrases(locale.t(`reminderType.${rule.type}`), `${subject}, ${repeat}`);
}

export function formatReason(locale: Locale, rule: ReminderRule, reason: OccurrenceReason): string {
  const kind = rule.type === 'thidhi' ? 'thidhi' : 'naal';
  return locale.t(`reason.${reason.code}`, {
    name: getQualifiedIntervalName(locale, kind, rule[`${kind}Index`]),
    gridDate: reason.gridDate ? formatDayOfMonth(locale, reason.gridDate) : '',
  });
}

/** "Alert on Fri, 15 Jan at 6:00 AM", in the device's `timeZone`. */
export function formatAlertTime(
  locale: Locale,
  firesAt: number,
  { timeZone, today }: DeviceTime,
): string {
  return locale.t('reminders.nextAlert', {
    date: formatShortDate(locale, getCivilDate(firesAt, timeZone), today),
    time: formatTime(locale, firesAt, timeZone),
  });
}

export function formatBackupError({ t }: Locale, error: BackupError): string {
  return t(`backupError.${error.code}`, {
    reminderNumber: 'reminderNumber' in error ? error.reminderNumber : 0,
    megabytes: MAX_BACKUP_MEGABYTES,
    reminderLimit: MAX_REMINDER_COUNT,
    titleLimit: MAX_TITLE_LENGTH,
    noteLimit: MAX_NOTE_LENGTH,
  });
}
