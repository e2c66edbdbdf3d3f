import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { parseAlertId } from '@/lib/alerts/alert-id';
import { groupByKey } from '@/lib/collections';
import type { Reminder } from '@/lib/reminders/reminder';

import { hydrateState, recordAlerts } from './actions';

/** Reading the original avoids creating a draft proxy for each of up to 500 reminders. */
function getOriginal(reminders: Reminder[]): Reminder[] {
  return original(reminders) ?? reminders;
}

const initialState: Reminder[] = [];

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    /** Adds each reminder, or replaces the one with its `id`. */
    upsertReminders(reminders, { payload }: PayloadAction<Reminder[]>) {
      const allReminders = [...getOriginal(reminders), ...payload];
      return [...new Map(allReminders.map((reminder) => [reminder.id, reminder])).values()];
    },
    deleteReminder(reminders, { payload: id }: PayloadAction<string>) {
      return getOriginal(reminders).filter((reminder) => reminder.id !== id);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(hydrateState, (_, { payload }) => payload.reminders)
      .addCase(recordAlerts, (reminders, { payload }) => {
        const alertIds = payload.pendingRecords.map(({ id }) => id);
        const idsByReminderId = groupByKey(alertIds, (id) => parseAlertId(id)?.reminderId);
        getOriginal(reminders).forEach((reminder, index) => {
          const scheduledIds = idsByReminderId.get(reminder.id) ?? [];
          if (scheduledIds.join() !== reminder.scheduledIds.join()) {
            reminders[index] = { ...reminder, scheduledIds };
          }
        });
      }),
});

export const { upsertReminders, deleteReminder } = remindersSlice.actions;
