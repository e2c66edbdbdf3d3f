import { getMalayalamDate } from '@/lib/calendar/day-details';
import { findMinimum } from '@/lib/collections';
import { formatMalayalamDay, formatRelativeDate, formatShortDate } from '@/lib/i18n/format-date';
import { joinPhrases, type Locale } from '@/lib/i18n/locale';
import type { Reminder } from '@/lib/reminders/reminder';
import { getCivilDate } from '@/lib/time/zoned-time';

import type { Alert } from './alert-scheduler';
import { iterateAlerts, type AlertTimeContext, type TimedAlert } from './alert-times';

/** iOS keeps at most 64 pending notifications for an app. */
const MAX_PENDING_ALERT_COUNT = 60;

export interface AlertPlanInput extends AlertTimeContext {
  reminders: readonly Reminder[];
  locale: Locale;
}

/** Merges the reminders' alert sequences, so only the alerts that are returned get computed. */
function listNearestAlerts(input: AlertPlanInput, limit: number): TimedAlert[] {
  const cursors = input.reminders
    .filter(({ enabled }) => enabled)
    .map((reminder) => {
      const iterator = iterateAlerts(reminder, input);
      return { iterator, alert: iterator.next().value };
    });

  const alerts: TimedAlert[] = [];
  while (alerts.length < limit) {
    const cursor = findMinimum(cursors, ({ alert }) => (alert ? alert.firesAt : Infinity));
    if (!cursor?.alert) break;
    alerts.push(cursor.alert);
    cursor.alert = cursor.iterator.next().value;
  }
  return alerts;
}

function buildAlert(
  { id, firesAt, reminder, occurrence }: TimedAlert,
  { calendar, locale, timeZone }: AlertPlanInput,
): Alert {
  const firingDate = getCivilDate(firesAt, timeZone);
  const summary = joinPhrases(
    formatRelativeDate(locale, occurrence.date, firingDate),
    formatShortDate(locale, occurrence.date, firingDate),
    formatMalayalamDay(locale, getMalayalamDate(calendar, occurrence.date)),
    occurrence.event?.isEstimated && locale.t('event.expected'),
  );
  const body = reminder.note ? `${summary}\n${reminder.note}` : summary;
  return { id, firesAt, title: reminder.title, body };
}

/** Returns the alerts that should be pending: the nearest 60 across all enabled reminders. */
export function planAlerts(input: AlertPlanInput): Alert[] {
  const nearestAlerts = listNearestAlerts(input, MAX_PENDING_ALERT_COUNT + 1);
  const alerts = nearestAlerts
    .slice(0, MAX_PENDING_ALERT_COUNT)
    .map((alert) => buildAlert(alert, input));

  const lastAlert = alerts.at(-1);
  if (lastAlert && nearestAlerts.length > alerts.length) {
    // The request comes first, because a collapsed notification shows only its first lines.
    lastAlert.body = `${input.locale.t('alert.openApp')}\n${lastAlert.body}`;
  }
  return alerts;
}
