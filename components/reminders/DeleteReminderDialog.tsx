import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { Reminder } from '@/lib/reminders/reminder';
import { useAppDispatch, useLocale } from '@/lib/state/hooks';
import { deleteReminder } from '@/lib/state/reminders-slice';

interface DeleteReminderDialogProps {
  reminder: Reminder;
  onClose(): void;
  onDeleted?(): void;
}

export function DeleteReminderDialog({ reminder, onClose, onDeleted }: DeleteReminderDialogProps) {
  const { t } = useLocale();
  const dispatch = useAppDispatch();

  function confirmDeletion() {
    dispatch(deleteReminder(reminder.id));
    onClose();
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      tone="error"
      title={t('reminders.deleteTitle')}
      body={t('reminders.deleteBody', { title: reminder.title })}
      confirmLabel={t('reminders.delete')}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
