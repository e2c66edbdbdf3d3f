import { findMinimum } from '@/lib/collections';
import type { Reminder } from '@/lib/reminders/reminder';

import type { RootState } from './store';

export function selectAreAlertsOff({ session }: RootState): boolean {
  return session.alertPermission !== null && session.alertPermission !== 'granted';
}

/** Returns the instant of the nearest alert that is pending on the device for `reminder`. */
export function selectNextAlertInstant(state: RootState, reminder: Reminder): number | undefined {
  const [alertId] = reminder.scheduledIds;
  if (!alertId || selectAreAlertsOff(state)) return undefined;
  return state.alertRecords.find(({ id }) => id === alertId)?.firesAt;
}

export function selectNextAlertedReminder(state: RootState): Reminder | undefined {
  return findMinimum(
    state.reminders,
    (reminder) => selectNextAlertInstant(state, reminder) ?? Infinity,
  );
}
