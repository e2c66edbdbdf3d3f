import type { Calendar } from '@/lib/calendar/calendar';
import type { Observer } from '@/lib/places/place';
import type { Occurrence } from '@/lib/reminders/occurrence';
import { iterateOccurrences } from '@/lib/reminders/occurrences';
import type { Reminder } from '@/lib/reminders/reminder';
import { addDays, type IsoDate } from '@/lib/time/iso-date';
import { MINUTE_MS } from '@/lib/time/units';
import { getCivilDate, getInstant } from '@/lib/time/zoned-time';

import { buildAlertId } from './alert-id';
import type { AlertRecord } from './alert-records';

export interface AlertTimeContext {
  calendar: Calendar;
  place: Observer;
  now: number;
  /** The device's zone, in which alerts fire. */
  timeZone: string;
  pendingAlerts: ReadonlyMap<string, AlertRecord>;
  deliveredIds: ReadonlySet<string>;
}

export interface TimedAlert extends AlertRecord {
  reminder: Reminder;
  occurrence: Occurrence;
}

/** A pending alert this close to `now` is about to be shown, and rescheduling could repeat it. */
const IMMINENT_WINDOW_MS = 2 * MINUTE_MS;

/** Returns when to show an alert that is still pending although its wall-clock time has passed. */
function getOverdueInstant({ firesAt }: AlertRecord, now: number): number {
  if (Math.abs(firesAt - now) <= IMMINENT_WINDOW_MS) return firesAt;
  return (Math.ceil(now / MINUTE_MS) + 1) * MINUTE_MS;
}

/** Returns the alert of `occurrence` on `alertDate`, or why there is nothing to schedule. */
function resolveAlert(
  reminder: Reminder,
  occurrence: Occurrence,
  alertDate: IsoDate,
  { now, timeZone, pendingAlerts, deliveredIds }: AlertTimeContext,
): TimedAlert | 'delivered' | 'missed' {
  const { id: reminderId, alertTime } = reminder;
  const id = buildAlertId({ reminderId, occurrenceDate: occurrence.date, alertDate, alertTime });
  if (deliveredIds.has(id)) return 'delivered';

  const firesAt = getInstant(alertDate, alertTime, timeZone);
  if (firesAt > now) return { id, firesAt, reminder, occurrence };

  // Eastward travel or a force-stop leaves an alert pending after its time.
  const overdueAlert = pendingAlerts.get(id);
  if (!overdueAlert) return 'missed';
  return { id, firesAt: getOverdueInstant(overdueAlert, now), reminder, occurrence };
}

/** Yields the alerts of `reminder` that are still to be shown, in time order. */
export function* iterateAlerts(
  reminder: Reminder,
  context: AlertTimeContext,
): Generator<TimedAlert, void> {
  const { calendar, place, now, timeZone } = context;
  // Yesterday's alert can still be pending after eastward travel.
  const fromDate = addDays(getCivilDate(now, timeZone), -1);

  for (const occurrence of iterateOccurrences(calendar, reminder, { fromDate, place })) {
    const firstAlertDate = addDays(occurrence.date, -reminder.daysBefore);
    const firstAlert = resolveAlert(reminder, occurrence, firstAlertDate, context);
    if (typeof firstAlert === 'object') yield firstAlert;

    if (reminder.daysBefore > 0 && (reminder.isSameDayAlertEnabled || firstAlert === 'missed')) {
      const sameDayAlert = resolveAlert(reminder, occurrence, occurrence.date, context);
      if (typeof sameDayAlert === 'object') yield sameDayAlert;
    }
  }
}
