import { buildSampleReminders } from '@/dev/sample-reminders';
import { deleteReminder, upsertReminders } from '@/lib/state/reminders-slice';
import { setPlace, updateSettings } from '@/lib/state/settings-slice';
import {
  LONDON,
  buildReminder,
  createTestServices,
  listPendingTimes,
  parseInstant,
  silenceWarnings,
} from '@/test/fixtures';
import { dispatchAndSettle, launchRuntime } from '@/test/runtime';

silenceWarnings();

const once = buildReminder({ repeat: 'once', resolvedDate: '2027-01-23' });

async function launchWithReminders(reminders, options) {
  const services = createTestServices({ reminders, ...options });
  return { services, scheduler: services.alertScheduler, runtime: await launchRuntime(services) };
}

it('records the identifiers of pending alerts in the reminder', async () => {
  const { runtime, scheduler } = await launchWithReminders([once]);

  expect(runtime.store.getState().reminders[0].scheduledIds).toEqual([
    scheduler.getPendingAlerts()[0].id,
  ]);
});

it('makes no scheduler change when the pending alerts are current', async () => {
  const { runtime, scheduler } = await launchWithReminders(buildSampleReminders(10));
  const spies = ['scheduleAlert', 'cancelAlert', 'cancelAllAlerts'].map((name) =>
    jest.spyOn(scheduler, name),
  );

  await runtime.refreshAll();

  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

it('schedules every alert again after a restart, in case a force-stop cleared the alarms', async () => {
  const { services, scheduler } = await launchWithReminders([once]);
  jest.spyOn(scheduler, 'scheduleAlert');

  await launchRuntime(services);

  expect(scheduler.scheduleAlert).toHaveBeenCalledTimes(1);
});

it('cancels the alerts of a deleted reminder', async () => {
  const { runtime, scheduler } = await launchWithReminders([once]);

  await dispatchAndSettle(runtime, deleteReminder(once.id));

  expect(scheduler.getPendingAlerts()).toEqual([]);
});

it('rewrites the alerts when the language changes', async () => {
  const { runtime, scheduler } = await launchWithReminders([once]);

  await dispatchAndSettle(runtime, updateSettings({ labelLanguage: 'ml' }));

  expect(scheduler.getPendingAlerts()[0].body).toContain('ഇന്ന്');
});

it('moves a local-basis alert when the place changes', async () => {
  const { runtime, services } = await launchWithReminders([buildReminder({ dateBasis: 'local' })]);

  await dispatchAndSettle(runtime, setPlace(LONDON));

  expect(listPendingTimes(services)[0]).toBe('2027-01-22 07:00');
});

it('schedules the alerts once permission is granted in system settings', async () => {
  const { runtime, services, scheduler } = await launchWithReminders([once], {
    permission: 'denied',
  });
  scheduler.permission.status = 'granted';

  await runtime.refreshAll();

  expect(listPendingTimes(services)).toEqual(['2027-01-23 07:00']);
});

describe('after a time-zone change', () => {
  it('keeps the wall-clock time', async () => {
    const { runtime, services } = await launchWithReminders([once]);
    services.clock.timeZone = 'Asia/Dubai';

    await runtime.refreshAll();

    expect(listPendingTimes(services)).toEqual(['2027-01-23 07:00']);
  });

  it('does not repeat a delivered alert after westward travel and a restart', async () => {
    const { services } = await launchWithReminders([once]);
    Object.assign(services.clock, {
      now: parseInstant('2027-01-23 08:00'),
      timeZone: 'Europe/London',
    });

    await launchRuntime(services);

    expect(listPendingTimes(services)).toEqual([]);
  });

  it('promptly shows an alert whose time was skipped by eastward travel', async () => {
    const { runtime, services } = await launchWithReminders([once], { timeZone: 'Europe/London' });
    Object.assign(services.clock, {
      now: parseInstant('2027-01-23 09:00'),
      timeZone: 'Asia/Kolkata',
    });

    await runtime.refreshAll();

    expect(listPendingTimes(services)).toEqual(['2027-01-23 09:01']);
  });
});

it('alerts again on the same day when the user moves a delivered alert later', async () => {
  const { runtime, services } = await launchWithReminders([once]);
  services.clock.now = parseInstant('2027-01-23 08:00');

  await dispatchAndSettle(runtime, upsertReminders([{ ...once, alertTime: '18:00' }]));

  expect(listPendingTimes(services)).toEqual(['2027-01-23 18:00']);
});

it('adds no same-day alert after the advance alert was delivered', async () => {
  const { services } = await launchWithReminders([
    { ...once, daysBefore: 7, isSameDayAlertEnabled: false },
  ]);
  services.clock.now = parseInstant('2027-01-22 08:00');

  await launchRuntime(services);

  expect(listPendingTimes(services)).toEqual([]);
});

it.each(['listPendingAlerts', 'cancelAlert', 'scheduleAlert'])(
  'converges after %s fails',
  async (failingOperation) => {
    const { runtime, services, scheduler } = await launchWithReminders([once]);
    scheduler.faults.shouldFail = (operation) => operation === failingOperation;
    await dispatchAndSettle(runtime, upsertReminders([{ ...once, alertTime: '08:00' }]));
    expect(runtime.store.getState().session.hasTaskFailed.alerts).toBe(true);

    scheduler.faults.shouldFail = () => false;
    await runtime.refreshAll();

    expect(listPendingTimes(services)).toEqual(['2027-01-23 08:00']);
  },
);

it('leaves pending alerts alone when the stored state cannot be loaded', async () => {
  const { services } = await launchWithReminders([once]);
  services.storage.faults.shouldFail = () => true;

  await launchRuntime(services);

  expect(listPendingTimes(services)).toEqual(['2027-01-23 07:00']);
});
