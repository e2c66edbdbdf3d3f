import { router } from 'expo-router';

import type { ReminderType } from '@/lib/reminders/reminder';
import type { IsoDate } from '@/lib/time/iso-date';

/** The route parameters that pre-fill a new reminder. */
export type ReminderPrefill = {
  date?: IsoDate;
  type?: ReminderType;
  seriesId?: string;
};

export function openDay(date: IsoDate): void {
  router.navigate({ pathname: '/day/[date]', params: { date } });
}

export function openNewReminder(prefill: ReminderPrefill = {}): void {
  router.navigate({ pathname: '/reminder/new', params: prefill });
}

export function openReminder(id: string): void {
  router.navigate({ pathname: '/reminder/[id]', params: { id } });
}

export function openLocation(): void {
  router.navigate('/location');
}
