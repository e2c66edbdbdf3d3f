import { z } from 'zod';

import { parseJson } from '@/lib/text/parse-json';

import { MAX_REMINDER_COUNT, reminderSchema, type Reminder } from './reminder';

export const MAX_BACKUP_MEGABYTES = 5;
const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;
const BACKUP_FORMAT = 'naalvazhi-backup';
const BACKUP_VERSION = 1;

export interface BackupFile {
  byteCount: number;
  readText(): Promise<string>;
}

export type BackupError =
  | { code: 'tooLarge' | 'empty' | 'notABackup' | 'damaged' | 'newerVersion' | 'tooManyReminders' }
  | { code: 'invalidTitle' | 'invalidNote' | 'invalidReminder'; reminderNumber: number };

export type BackupResult = { reminders: Reminder[] } | { error: BackupError };

export interface RestorePlan {
  /** The reminders to add or replace. */
  changedReminders: Reminder[];
  counts: Record<'total' | 'added' | 'updated' | 'unchanged', number>;
}

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });
const contentSchema = z.object({ reminders: z.array(z.unknown()) });

export function serializeBackup(reminders: readonly Reminder[], now: number): string {
  const backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: new Date(now).toISOString(),
    // Pending alerts belong to one phone.
    reminders: reminders.map((reminder) => ({ ...reminder, scheduledIds: undefined })),
  };
  return `${JSON.stringify(backup, null, 2)}\n`;
}

function describeInvalidReminder(error: z.ZodError): BackupError {
  const [reminderIndex, field] = error.issues[0]?.path ?? [];
  const reminderNumber = Number(reminderIndex) + 1;
  if (field === 'title') return { code: 'invalidTitle', reminderNumber };
  return { code: field === 'note' ? 'invalidNote' : 'invalidReminder', reminderNumber };
}

function parseBackup(text: string): BackupResult {
  if (text === '') return { error: { code: 'empty' } };

  const backup = parseJson(text);
  if (backup === undefined) {
    return { error: { code: text.includes(BACKUP_FORMAT) ? 'damaged' : 'notABackup' } };
  }

  const header = headerSchema.safeParse(backup);
  if (!header.success) return { error: { code: 'notABackup' } };
  if (header.data.version > BACKUP_VERSION) return { error: { code: 'newerVersion' } };

  const entries = contentSchema.safeParse(backup).data?.reminders;
  if (!entries) return { error: { code: 'damaged' } };
  if (entries.length > MAX_REMINDER_COUNT) return { error: { code: 'tooManyReminders' } };

  const reminders = z.array(reminderSchema).safeParse(entries);
  if (!reminders.success) return { error: describeInvalidReminder(reminders.error) };
  return { reminders: reminders.data.map((reminder) => ({ ...reminder, scheduledIds: [] })) };
}

/** Validates `file` as a whole. An oversized file is rejected without being read. */
export async function readBackup(file: BackupFile): Promise<BackupResult> {
  if (file.byteCount > MAX_BACKUP_BYTES) return { error: { code: 'tooLarge' } };
  // `trim` also removes a byte order mark.
  return parseBackup((await file.readText()).trim());
}

/** Merges by `id`: the newer `updatedAt` wins, so restoring a file twice changes nothing. */
export function planRestore(
  currentReminders: readonly Reminder[],
  backupReminders: readonly Reminder[],
): RestorePlan | { error: BackupError } {
  const currentById = new Map(currentReminders.map((reminder) => [reminder.id, reminder]));
  const changedById = new Map<string, Reminder>();
  for (const reminder of backupReminders) {
    const existing = changedById.get(reminder.id) ?? currentById.get(reminder.id);
    if (!existing || Date.parse(reminder.updatedAt) > Date.parse(existing.updatedAt)) {
      changedById.set(reminder.id, reminder);
    }
  }

  const changedReminders = [...changedById.values()];
  const addedCount = changedReminders.filter(({ id }) => !currentById.has(id)).length;
  if (currentReminders.length + addedCount > MAX_REMINDER_COUNT) {
    return { error: { code: 'tooManyReminders' } };
  }
  return {
    changedReminders,
    counts: {
      total: backupReminders.length,
      added: addedCount,
      updated: changedReminders.length - addedCount,
      unchanged: backupReminders.length - changedReminders.length,
    },
  };
}
