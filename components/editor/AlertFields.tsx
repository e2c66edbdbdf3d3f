import { Columns } from '@/components/ui/Field';
import { buildOptions } from '@/components/ui/option';
import { SelectField } from '@/components/ui/Select';
import { TimeField } from '@/components/ui/TimeField';
import { Toggle } from '@/components/ui/Toggle';
import { listIntegers } from '@/lib/collections';
import type { ReminderDraft } from '@/lib/reminders/draft';
import { MAX_DAYS_BEFORE } from '@/lib/reminders/reminder';
import { useLocale } from '@/lib/state/hooks';

interface AlertFieldsProps {
  draft: ReminderDraft;
  onChange(change: Partial<ReminderDraft>): void;
}

export function AlertFields({ draft, onChange }: AlertFieldsProps) {
  const { t } = useLocale();
  const formatDaysBefore = (count: number) =>
    count === 0 ? t('editor.onTheDay') : t('editor.daysBeforeValue', { count });

  return (
    <>
      <Columns>
        <TimeField
          label={t('editor.alertTime')}
          time={draft.alertTime}
          onChange={(alertTime) => onChange({ alertTime })}
        />
        <SelectField
          label={t('editor.daysBefore')}
          value={draft.daysBefore}
          options={buildOptions(listIntegers(0, MAX_DAYS_BEFORE), formatDaysBefore)}
          onChange={(daysBefore) => onChange({ daysBefore })}
        />
      </Columns>
      {draft.daysBefore > 0 && (
        <Toggle
          label={t('editor.sameDayAlert')}
          isOn={draft.isSameDayAlertEnabled}
          onChange={(isSameDayAlertEnabled) => onChange({ isSameDayAlertEnabled })}
        />
      )}
    </>
  );
}
