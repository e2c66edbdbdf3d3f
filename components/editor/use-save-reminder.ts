import { useState } from 'react';

import { buildReminderFromDraft, type ReminderDraft } from '@/lib/reminders/draft';
import type { Reminder } from '@/lib/reminders/reminder';
import { useRuntime } from '@/lib/state/hooks';
import { upsertReminders } from '@/lib/state/reminders-slice';

import { useDraftContext } from './use-draft-context';

/** Returns a function that saves a valid draft, over `reminder` if one is given. */
export function useSaveReminder(reminder: Reminder | undefined): (draft: ReminderDraft) => void {
  const { requestAlertPermission, services, store } = useRuntime();
  const context = useDraftContext();
  // One identifier for the editor's lifetime, so that a double tap on Save makes one reminder.
  const [id] = useState(() => reminder?.id ?? services.createUuid());

  return (draft) => {
    const updatedAt = new Date(services.clock.getNow()).toISOString();
    const metadata = { id, createdAt: reminder?.createdAt ?? updatedAt, updatedAt };
    store.dispatch(upsertReminders([buildReminderFromDraft(context, draft, metadata)]));
    if (store.getState().session.alertPermission !== 'granted') void requestAlertPermission();
  };
}
