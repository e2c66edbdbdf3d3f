import { useState } from 'react';

import {
  planRestore,
  readBackup,
  serializeBackup,
  type BackupError,
  type RestorePlan,
} from '@/lib/reminders/backup';
import { useAgendaSource, useRuntime, useToday } from '@/lib/state/hooks';
import { upsertReminders } from '@/lib/state/reminders-slice';

export type BackupOperation = 'save' | 'restore' | 'export';

export type BackupStatus =
  | { type: 'idle' }
  | { type: 'busy'; operation: BackupOperation }
  | { type: 'previewing' | 'restored'; plan: RestorePlan }
  | { type: 'rejected'; error: BackupError }
  | { type: 'failed'; reason: 'nothingToSave' | 'nothingToExport' | 'shareFailed' | 'readFailed' };

const IDLE: BackupStatus = { type: 'idle' };

const importICalendar = () => import('@/lib/reminders/icalendar');

export function useBackup() {
  const { requestAlertPermission, services, store } = useRuntime();
  const { clock, sharing } = services;
  const source = useAgendaSource();
  const today = useToday();
  const [status, setStatus] = useState(IDLE);

  async function saveBackup(): Promise<BackupStatus> {
    if (source.reminders.length === 0) return { type: 'failed', reason: 'nothingToSave' };
    await sharing.shareFile({
      name: `naalvazhi-backup-${today}.json`,
      mimeType: 'application/json',
      content: serializeBackup(source.reminders, clock.getNow()),
    });
    return IDLE;
  }

  async function exportCalendar(): Promise<BackupStatus> {
    const { serializeICalendar } = await importICalendar();
    const content = serializeICalendar(source, today, clock.getNow());
    if (content === null) return { type: 'failed', reason: 'nothingToExport' };
    await sharing.shareFile({ name: `naalvazhi-${today}.ics`, mimeType: 'text/calendar', content });
    return IDLE;
  }

  async function previewRestore(): Promise<BackupStatus> {
    const file = await sharing.pickFile();
    if (!file) return IDLE;
    const backup = await readBackup(file);
    const plan = 'error' in backup ? backup : planRestore(source.reminders, backup.reminders);
    return 'error' in plan ? { type: 'rejected', error: plan.error } : { type: 'previewing', plan };
  }

  function startOperation(operation: BackupOperation) {
    const operations = { save: saveBackup, restore: previewRestore, export: exportCalendar };
    const reason = operation === 'restore' ? 'readFailed' : 'shareFailed';
    setStatus({ type: 'busy', operation });
    operations[operation]().then(setStatus, () => setStatus({ type: 'failed', reason }));
  }

  function applyRestore(plan: RestorePlan) {
    store.dispatch(upsertReminders(plan.changedReminders));
    setStatus({ type: 'restored', plan });
    void requestAlertPermission();
  }

  return { status, startOperation, applyRestore, cancelRestore: () => setStatus(IDLE) };
}
