import { TextField } from '@/components/ui/TextField';
import type { ObservanceRule } from '@/lib/reminders/reminder';
import {
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  isAtLimit,
  truncateNote,
  truncateTitle,
} from '@/lib/reminders/text-limits';
import { useLocale } from '@/lib/state/hooks';

interface TitleFieldProps {
  title: string;
  occasion: ObservanceRule;
  hasError: boolean;
  onChange(title: string): void;
}

export function TitleField({ title, occasion, hasError, onChange }: TitleFieldProps) {
  const { t } = useLocale();
  const limitHint = t('editor.titleLimit', { limit: MAX_TITLE_LENGTH });
  return (
    <TextField
      label={t('editor.title')}
      placeholder={t(`titleExample.${occasion}`)}
      value={title}
      error={hasError ? t('editor.titleRequired') : undefined}
      hint={isAtLimit(title, truncateTitle) ? limitHint : undefined}
      enterKeyHint="done"
      onChangeText={(text) => onChange(truncateTitle(text))}
    />
  );
}

export function NoteField({ note, onChange }: { note: string; onChange(note: string): void }) {
  const { t } = useLocale();
  const limitHint = t('editor.noteLimit', { limit: MAX_NOTE_LENGTH });
  return (
    <TextField
      multiline
      // The field grows instead, and iOS scrolls the page to keep the caret visible.
      scrollEnabled={false}
      label={t('editor.note')}
      value={note}
      hint={isAtLimit(note, truncateNote) ? limitHint : undefined}
      onChangeText={(text) => onChange(truncateNote(text))}
    />
  );
}
