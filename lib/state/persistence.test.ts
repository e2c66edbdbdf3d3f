import { buildReminder, createTestServices, silenceWarnings } from '@/test/fixtures';
import storageV1 from '@/test/formats/storage-v1.json';
import { dispatchAndSettle, launchRuntime } from '@/test/runtime';

import { deleteReminder, upsertReminders } from './reminders-slice';
import { createRuntime } from './runtime';
import { updateSettings } from './settings-slice';

silenceWarnings();

async function loadState(services) {
  const runtime = createRuntime(services);
  await runtime.loadState();
  return runtime.store.getState();
}

const listTitles = ({ reminders }) => reminders.map(({ title }) => title);

it('opens every field of storage version 1', async () => {
  const services = createTestServices();
  for (const [key, value] of Object.entries(storageV1)) {
    services.storage.values.set(key, JSON.stringify(value));
  }
  const [settings, alertRecords, reminder] = Object.values(storageV1).map(({ data }) => data);

  expect(await loadState(services)).toMatchObject({
    settings,
    alertRecords,
    reminders: [reminder],
  });
});

it('starts in the device’s language on a fresh install', async () => {
  expect((await loadState(createTestServices({ language: 'ml' }))).settings.labelLanguage).toBe(
    'ml',
  );
});

it('keeps a saved reminder across a restart', async () => {
  const services = createTestServices();

  await dispatchAndSettle(
    await launchRuntime(services),
    upsertReminders([buildReminder({ title: 'Saved' })]),
  );

  expect(listTitles(await loadState(services))).toEqual(['Saved']);
});

it('keeps a deletion across a restart', async () => {
  const reminder = buildReminder();
  const services = createTestServices({ reminders: [reminder] });

  await dispatchAndSettle(await launchRuntime(services), deleteReminder(reminder.id));

  expect((await loadState(services)).reminders).toEqual([]);
});

it('writes nothing before loading succeeds', async () => {
  const services = createTestServices({ reminders: [buildReminder()] });
  const originalValues = new Map(services.storage.values);
  services.storage.faults.shouldFail = (operation) => operation === 'readEntries';

  await dispatchAndSettle(await launchRuntime(services), updateSettings({ fontScale: 1.2 }));

  expect(services.storage.values).toEqual(originalValues);
});

it('writes a change on the retry after a failed write', async () => {
  const services = createTestServices();
  const runtime = await launchRuntime(services);
  services.storage.faults.shouldFail = () => true;
  await dispatchAndSettle(runtime, upsertReminders([buildReminder({ title: 'Retried' })]));

  services.storage.faults.shouldFail = () => false;
  await runtime.refreshAll();

  expect(listTitles(await loadState(services))).toEqual(['Retried']);
});

it('keeps the earlier reminders when a write fails and the app restarts', async () => {
  const services = createTestServices({ reminders: [buildReminder({ title: 'Earlier' })] });
  const runtime = await launchRuntime(services);
  services.storage.faults.shouldFail = (operation) => operation === 'writeEntries';

  await dispatchAndSettle(runtime, upsertReminders([buildReminder()]));

  expect(listTitles(await loadState(services))).toEqual(['Earlier']);
});

describe.each([
  ['is not JSON', '{"version":1,"da'],
  ['is invalid', JSON.stringify({ version: 1, data: { title: 7 } })],
  ['has a newer version', JSON.stringify({ version: 2, data: buildReminder() })],
])('a stored reminder that %s', (_, text) => {
  function createServices() {
    const services = createTestServices({ reminders: [buildReminder({ title: 'Valid' })] });
    services.storage.values.set('reminder:other', text);
    return services;
  }

  it('does not discard the others', async () => {
    expect(listTitles(await loadState(createServices()))).toEqual(['Valid']);
  });

  it('is left in storage by later writes', async () => {
    const services = createServices();

    await dispatchAndSettle(await launchRuntime(services), upsertReminders([buildReminder()]));

    expect(services.storage.values.get('reminder:other')).toBe(text);
  });
});

it('keeps the valid settings when one is invalid', async () => {
  const { settings } = await loadState(
    createTestServices({ settings: { fontScale: 9, hijriOffset: 2 } }),
  );

  expect(settings).toMatchObject({ fontScale: 1, hijriOffset: 2 });
});

it('copies unreadable settings aside before replacing them', async () => {
  const services = createTestServices();
  services.storage.values.set('settings', 'not JSON');

  await dispatchAndSettle(await launchRuntime(services), updateSettings({ fontScale: 1.2 }));

  expect(services.storage.values.get(`unreadable:settings:${services.clock.now}`)).toBe('not JSON');
});
