import { router } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import { DeleteReminderDialog } from '@/components/reminders/DeleteReminderDialog';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { buildOptions } from '@/components/ui/option';
import { StackScreen } from '@/components/ui/Screen';
import { useSheet } from '@/components/ui/Sheet';
import {
  isRuleComplete,
  updateRuleDraft,
  type ReminderDraft,
  type RuleDraft,
} from '@/lib/reminders/draft';
import { OBSERVANCE_RULES, titleSchema, type Reminder } from '@/lib/reminders/reminder';
import { useLocale, useToday } from '@/lib/state/hooks';

import { AlertFields } from './AlertFields';
import { DiscardGuard } from './DiscardGuard';
import { MoreOptions } from './MoreOptions';
import { OccurrencePreview } from './OccurrencePreview';
import { RuleFields } from './RuleFields';
import { NoteField, TitleField } from './TextFields';
import { useSaveReminder } from './use-save-reminder';

interface ReminderEditorProps {
  initialDraft: ReminderDraft;
  /** The reminder being edited. Absent for a new one. */
  reminder?: Reminder;
}

export function ReminderEditor({ initialDraft, reminder }: ReminderEditorProps) {
  const { t } = useLocale();
  const today = useToday();
  const saveReminder = useSaveReminder(reminder);
  const deleteDialog = useSheet();
  const scrollRef = useRef<ScrollView>(null);
  const [originalDraft] = useState(initialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [status, setStatus] = useState<'editing' | 'invalid' | 'closing'>('editing');
  const isChanged = JSON.stringify(draft) !== JSON.stringify(originalDraft);
  const hasTitle = titleSchema.safeParse(draft.title).success;

  // Navigating in an effect lets the discard guard switch off first.
  useEffect(() => {
    if (status === 'closing') router.dismissTo('/reminders');
  }, [status]);

  function changeDraft(change: Partial<ReminderDraft>) {
    setDraft((current) => ({ ...current, ...change }));
  }

  function changeRule(change: Partial<RuleDraft>) {
    setDraft((current) => ({ ...current, rule: updateRuleDraft(current.rule, change, today) }));
  }

  function submitDraft() {
    if (!hasTitle || !isRuleComplete(draft.rule)) {
      setStatus('invalid');
      scrollRef.current?.scrollTo({ y: 0 });
      return;
    }
    Keyboard.dismiss();
    saveReminder(draft);
    setStatus('closing');
  }

  return (
    <StackScreen
      isModal
      title={t(reminder ? 'editor.editTitle' : 'editor.newTitle')}
      scrollRef={scrollRef}
      footer={<Button label={t('editor.save')} onPress={submitDraft} />}
    >
      <ChipGroup
        label={t('editor.occasion')}
        value={draft.rule.observanceRule}
        options={buildOptions(OBSERVANCE_RULES, (occasion) => t(`occasion.${occasion}`))}
        onChange={(observanceRule) => changeRule({ observanceRule })}
      />
      <TitleField
        title={draft.title}
        occasion={draft.rule.observanceRule}
        hasError={status === 'invalid' && !hasTitle}
        onChange={(title) => changeDraft({ title })}
      />
      <RuleFields rule={draft.rule} areErrorsVisible={status === 'invalid'} onChange={changeRule} />
      <AlertFields draft={draft} onChange={changeDraft} />
      {isRuleComplete(draft.rule) && (
        <OccurrencePreview rule={draft.rule} alertTime={draft.alertTime} />
      )}
      <NoteField note={draft.note} onChange={(note) => changeDraft({ note })} />
      <MoreOptions rule={draft.rule} onChange={changeRule} />
      {reminder && (
        <Button
          variant="tinted"
          tone="error"
          icon={Trash2}
          label={t('editor.delete')}
          onPress={deleteDialog.open}
        />
      )}
      {reminder && deleteDialog.control.isOpen && (
        <DeleteReminderDialog
          reminder={reminder}
          onClose={deleteDialog.control.onClose}
          onDeleted={() => setStatus('closing')}
        />
      )}
      <DiscardGuard hasUnsavedChanges={isChanged && status !== 'closing'} />
    </StackScreen>
  );
}
