import { assert, asyncProperty, nat, string } from 'fast-check';

import { buildSampleReminders, buildVariedReminder } from '@/dev/sample-reminders';
import { buildReminder } from '@/test/fixtures';
import backupV1 from '@/test/formats/backup-v1.json';

import { planRestore, readBackup, serializeBackup } from './backup';

function readText(text) {
  return readBackup({ byteCount: Buffer.byteLength(text), readText: async () => text });
}

function buildBackupText(fields) {
  return JSON.stringify({ ...backupV1, ...fields }, null, 2);
}

describe('readBackup', () => {
  it('reads every field of a version 1 backup', async () => {
    expect(await readText(buildBackupText())).toMatchObject({ reminders: backupV1.reminders });
  });

  it('reads back any reminder that was saved', async () => {
    await assert(
      asyncProperty(nat(1000), string({ unit: 'binary', maxLength: 100 }), async (index, note) => {
        const reminders = [{ ...buildVariedReminder(index), note }];

        expect(await readText(serializeBackup(reminders, 0))).toEqual({ reminders });
      }),
    );
  });

  it('reads the largest backup that the app can write', async () => {
    const fields = { title: '👨‍👩‍👧‍👦'.repeat(60), note: 'ക'.repeat(500) };
    const reminders = Array.from({ length: 500 }, () => buildReminder(fields));

    expect((await readText(serializeBackup(reminders, 0))).reminders).toHaveLength(500);
  });

  it('accepts a byte order mark and CRLF line endings', async () => {
    const text = buildBackupText();

    expect(await readText(`\ufeff${text.replaceAll('\n', '\r\n')}`)).toEqual(await readText(text));
  });

  it.each([
    ['empty', ' \n'],
    ['notABackup', 'BEGIN:VCALENDAR'],
    ['notABackup', '{"reminders": []}'],
    ['notABackup', 'null'],
    ['damaged', buildBackupText().slice(0, 300)],
    ['damaged', buildBackupText({ reminders: undefined })],
    ['newerVersion', buildBackupText({ version: 2, reminders: {} })],
    ['tooManyReminders', buildBackupText({ reminders: buildSampleReminders(501) })],
  ])('reports %s (case %#)', async (code, text) => {
    expect(await readText(text)).toEqual({ error: { code } });
  });

  it.each([
    ['invalidTitle', { title: 'a'.repeat(61) }],
    ['invalidNote', { note: '🎂'.repeat(251) }],
    ['invalidReminder', { naalIndex: 28 }],
    ['invalidReminder', { meMonth: null }],
  ])('reports %s with the number of the reminder that has %j', async (code, fields) => {
    const text = buildBackupText({
      reminders: [buildReminder(), { ...buildReminder(), ...fields }],
    });

    expect(await readText(text)).toEqual({ error: { code, reminderNumber: 2 } });
  });

  it('rejects a file above 5 MB without reading it', async () => {
    const file = { byteCount: 5 * 1024 * 1024 + 1, readText: jest.fn() };

    expect(await readBackup(file)).toEqual({ error: { code: 'tooLarge' } });
    expect(file.readText).not.toHaveBeenCalled();
  });
});

describe('planRestore', () => {
  const older = buildReminder({ updatedAt: '2027-01-02T04:00:00+05:30' });
  const newer = { ...older, title: 'Edited', updatedAt: '2027-01-01T23:00:00.000Z' };

  it('replaces a reminder with a newer one', () => {
    expect(planRestore([older], [newer]).changedReminders).toEqual([newer]);
  });

  it('keeps a reminder that is newer than the backup', () => {
    expect(planRestore([newer], [older]).changedReminders).toEqual([]);
  });

  it('keeps the newer of two entries with one id', () => {
    expect(planRestore([], [newer, older]).changedReminders).toEqual([newer]);
  });

  it('is idempotent', () => {
    const reminders = buildSampleReminders(20);
    const { changedReminders } = planRestore([], reminders);

    expect(planRestore(changedReminders, reminders).counts).toEqual({
      total: 20,
      added: 0,
      updated: 0,
      unchanged: 20,
    });
  });

  it('rejects a merge that exceeds 500 reminders', () => {
    expect(planRestore(buildSampleReminders(500), [older])).toEqual({
      error: { code: 'tooManyReminders' },
    });
  });
});
