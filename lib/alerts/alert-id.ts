import type { IsoDate } from '@/lib/time/iso-date';
import type { TimeOfDay } from '@/lib/time/time-of-day';

/** Identifies an alert by wall-clock time, so that its identifier survives a time-zone change. */
export interface AlertKey {
  reminderId: string;
  occurrenceDate: IsoDate;
  alertDate: IsoDate;
  alertTime: TimeOfDay;
}

const SEPARATOR = '_';

export function buildAlertId({ reminderId, occurrenceDate, alertDate, alertTime }: AlertKey) {
  return [reminderId, occurrenceDate, alertDate, alertTime].join(SEPARATOR);
}

/** Returns null for an alert that belongs to no reminder, such as the test alert. */
export function parseAlertId(id: string): AlertKey | null {
  const [reminderId, occurrenceDate, alertDate, alertTime] = id.split(SEPARATOR);
  if (!reminderId || !occurrenceDate || !alertDate || !alertTime) return null;
  return { reminderId, occurrenceDate, alertDate, alertTime };
}
