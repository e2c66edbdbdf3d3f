import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { UnavailableScreen } from '@/components/ui/UnavailableScreen';
import { createDraftFromReminder } from '@/lib/reminders/draft';
import { useLocale, useRuntime } from '@/lib/state/hooks';

import { ReminderEditor } from './ReminderEditor';
import { useDraftContext } from './use-draft-context';

export function EditReminderScreen() {
  const { t } = useLocale();
  const { id } = useLocalSearchParams();
  const { store } = useRuntime();
  const context = useDraftContext();
  // Read once, so that the editor stays on screen while it closes after a deletion.
  const [reminder] = useState(() => store.getState().reminders.find((saved) => saved.id === id));

  if (!reminder) {
    return (
      <UnavailableScreen
        title={t('reminders.missingTitle')}
        body={t('reminders.missingBody')}
        fallbackRoute="/reminders"
      />
    );
  }
  return (
    <ReminderEditor reminder={reminder} initialDraft={createDraftFromReminder(context, reminder)} />
  );
}
