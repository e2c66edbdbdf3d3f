import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { deleteReminder, upsertReminders } from './reminders-slice';
import type { TaskName } from './session-slice';
import type { RootState } from './store';

type Trigger = (action: UnknownAction, state: RootState, previousState: RootState) => boolean;

const isReminderEdit = isAnyOf(upsertReminders, deleteReminder);

/** The date, zone, place and language determine both the alerts and the widget's text. */
function hasContextChanged(state: RootState, previousState: RootState): boolean {
  return (
    state.session.deviceTime !== previousState.session.deviceTime ||
    state.settings.place !== previousState.settings.place ||
    state.settings.labelLanguage !== previousState.settings.labelLanguage
  );
}

/** The state changes after which each task runs. */
export const TASK_TRIGGERS: Record<TaskName, Trigger> = {
  save: (_, state, previousState) =>
    state.settings !== previousState.settings ||
    state.reminders !== previousState.reminders ||
    state.alertRecords !== previousState.alertRecords,
  alerts: (action, state, previousState) =>
    isReminderEdit(action) || hasContextChanged(state, previousState),
  widget: (_, state, previousState) => hasContextChanged(state, previousState),
};
