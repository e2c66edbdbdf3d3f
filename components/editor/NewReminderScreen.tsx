import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';

import type { ReminderPrefill } from '@/components/navigation';
import { UnavailableScreen } from '@/components/ui/UnavailableScreen';
import { getSeriesName } from '@/lib/i18n/format-reminder';
import type { Locale } from '@/lib/i18n/locale';
import { createDraft, createRuleDraft, type DraftContext } from '@/lib/reminders/draft';
import { MAX_REMINDER_COUNT, REMINDER_TYPES } from '@/lib/reminders/reminder';
import { useLocale, useRuntime, useSetting } from '@/lib/state/hooks';
import { isoDateSchema } from '@/lib/time/iso-date';
import type { TimeOfDay } from '@/lib/time/time-of-day';

import { ReminderEditor } from './ReminderEditor';
import { useDraftContext } from './use-draft-context';

// The parameters can come from a deep link, so an invalid one is ignored.
const prefillSchema = z.object({
  date: isoDateSchema.optional().catch(undefined),
  type: z.enum(REMINDER_TYPES).optional().catch(undefined),
  seriesId: z.string().optional().catch(undefined),
});

function createPrefilledDraft(
  context: DraftContext,
  locale: Locale,
  { date = context.today, type = 'naal', seriesId }: ReminderPrefill,
  alertTime: TimeOfDay,
) {
  const rule = { ...createRuleDraft(context, date), type };
  if (!seriesId || context.calendar.listSeriesEvents(seriesId).length === 0) {
    return createDraft(rule, '', alertTime);
  }
  const title = getSeriesName(locale, context.calendar, seriesId);
  return createDraft({ ...rule, seriesId }, title, alertTime);
}

export function NewReminderScreen() {
  const locale = useLocale();
  const context = useDraftContext();
  const alertTime = useSetting('defaultAlertTime');
  const prefill = prefillSchema.parse(useLocalSearchParams());
  const { store } = useRuntime();
  // Read once, because saving from this screen can itself reach the limit.
  const [isFull] = useState(() => store.getState().reminders.length >= MAX_REMINDER_COUNT);

  if (isFull) {
    return (
      <UnavailableScreen
        title={locale.t('reminders.limitTitle')}
        body={locale.t('reminders.limitBody', { limit: MAX_REMINDER_COUNT })}
        fallbackRoute="/reminders"
      />
    );
  }
  return (
    <ReminderEditor initialDraft={createPrefilledDraft(context, locale, prefill, alertTime)} />
  );
}
