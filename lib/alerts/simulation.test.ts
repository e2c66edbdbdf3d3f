// Five years of use, with random edits, restarts, travel and injected failures.
import { nat, noBias, sample } from 'fast-check';

import { buildSampleReminders, buildVariedReminder } from '@/dev/sample-reminders';
import { findOccurrences } from '@/lib/reminders/occurrences';
import { deleteReminder, upsertReminders } from '@/lib/state/reminders-slice';
import { createRuntime } from '@/lib/state/runtime';
import { addDays } from '@/lib/time/iso-date';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time/units';
import { getCivilDate, getInstant } from '@/lib/time/zoned-time';
import { KOCHI, calendar, createTestServices, silenceWarnings } from '@/test/fixtures';
import { dispatchAndSettle } from '@/test/runtime';

import { buildAlertId } from './alert-id';

const TIME_ZONES = [
  'Asia/Kolkata',
  'Asia/Dubai',
  'Europe/London',
  'America/Los_Angeles',
  'Pacific/Auckland',
];
const ALERT_TIMES = ['00:00', '01:30', '02:30', '07:00', '23:59'];

function createSimulation(seed) {
  const randomValues = sample(noBias(nat()), { seed, numRuns: 20_011 });
  let randomIndex = 0;
  const pickInteger = (limit) => randomValues[randomIndex++ % randomValues.length] % limit;

  const savedReminders = buildSampleReminders(12);
  const services = createTestServices({ reminders: savedReminders });
  const simulation = {
    services,
    runtime: createRuntime(services),
    /** The reminders as of the last edit that the app did not report as unsaved. */
    savedReminders,
    maxPendingCount: 0,
    failureCount: 0,
    pickInteger,
    pickItem: (items) => items[pickInteger(items.length)],
  };

  const { scheduleAlert, getPendingAlerts } = services.alertScheduler;
  services.alertScheduler.scheduleAlert = async (alert) => {
    const id = await scheduleAlert(alert);
    simulation.maxPendingCount = Math.max(simulation.maxPendingCount, getPendingAlerts().length);
    return id;
  };
  return simulation;
}

function injectFailures(simulation) {
  const { services, pickInteger } = simulation;
  for (const { faults } of [services.alertScheduler, services.storage]) {
    const isUnreliable = pickInteger(8) === 0;
    faults.shouldFail = () => isUnreliable && pickInteger(3) === 0 && ++simulation.failureCount > 0;
  }
}

function pickEdit({ runtime, pickInteger, pickItem }) {
  const { reminders } = runtime.store.getState();
  const addition = upsertReminders([buildVariedReminder(pickInteger(1000))]);
  if (reminders.length < 8) return addition;

  const reminder = pickItem(reminders);
  const alertFields = {
    alertTime: pickItem(ALERT_TIMES),
    daysBefore: pickInteger(8),
    isSameDayAlertEnabled: pickInteger(2) === 0,
  };
  return pickItem([
    addition,
    deleteReminder(reminder.id),
    upsertReminders([{ ...reminder, enabled: pickInteger(4) > 0 }]),
    upsertReminders([{ ...reminder, ...alertFields }]),
  ]);
}

function serializeReminders(reminders) {
  return reminders.map((reminder) => JSON.stringify({ ...reminder, scheduledIds: [] })).sort();
}

/** Returns the future alerts that are neither pending nor delivered, without using the planner. */
function listMissingAlertIds({ runtime, services: { alertScheduler, clock } }) {
  const pendingAlerts = alertScheduler.getPendingAlerts();
  const knownIds = new Set(
    [...pendingAlerts, ...alertScheduler.getDeliveredAlerts()].map(({ id }) => id),
  );
  const horizon = pendingAlerts[59]?.firesAt ?? clock.now + 800 * DAY_MS;
  const fromDate = getCivilDate(clock.now, clock.timeZone);
  const query = {
    fromDate,
    toDate: getCivilDate(horizon + 8 * DAY_MS, clock.timeZone),
    place: KOCHI,
    limit: Infinity,
  };

  return runtime.store
    .getState()
    .reminders.filter(({ enabled }) => enabled)
    .flatMap((reminder) =>
      findOccurrences(calendar, reminder, query).flatMap(({ date }) =>
        [reminder.daysBefore, ...(reminder.isSameDayAlertEnabled ? [0] : [])].map((daysBefore) => ({
          reminderId: reminder.id,
          occurrenceDate: date,
          alertDate: addDays(date, -daysBefore),
          alertTime: reminder.alertTime,
        })),
      ),
    )
    .filter(({ alertDate, alertTime }) => {
      const firesAt = getInstant(alertDate, alertTime, clock.timeZone);
      return firesAt > clock.now && firesAt < horizon;
    })
    .map(buildAlertId)
    .filter((id) => !knownIds.has(id));
}

async function simulateAppOpen(simulation) {
  const { services, pickInteger, pickItem } = simulation;
  const maxAbsenceMs = pickItem([6 * HOUR_MS, DAY_MS, DAY_MS, 5 * DAY_MS, 30 * DAY_MS]);
  services.clock.now += pickInteger(maxAbsenceMs / MINUTE_MS) * MINUTE_MS;
  if (pickInteger(4) === 0) services.clock.timeZone = pickItem(TIME_ZONES);
  if (pickInteger(3) === 0) simulation.runtime = createRuntime(services);
  injectFailures(simulation);

  const { store, refreshAll } = simulation.runtime;
  const wasLoaded = store.getState().session.loadStatus === 'loaded';
  await refreshAll();
  if (store.getState().session.loadStatus !== 'loaded') return;
  if (!wasLoaded && simulation.savedReminders) {
    expect(serializeReminders(store.getState().reminders)).toEqual(
      serializeReminders(simulation.savedReminders),
    );
  }

  if (pickInteger(2) === 0) await dispatchAndSettle(simulation.runtime, pickEdit(simulation));
  const { reminders, session } = store.getState();
  simulation.savedReminders = session.hasTaskFailed.save ? null : reminders;
  if (!session.hasTaskFailed.alerts) expect(listMissingAlertIds(simulation)).toEqual([]);
}

silenceWarnings();

it.each([1, 2])(
  'loses no reminder and neither misses nor repeats an alert (seed %d)',
  async (seed) => {
    const simulation = createSimulation(seed);
    const { alertScheduler, clock } = simulation.services;
    const endsAt = clock.now + 5 * 365 * DAY_MS;

    while (clock.now < endsAt) await simulateAppOpen(simulation);

    const deliveredIds = alertScheduler.getDeliveredAlerts().map(({ id }) => id);
    expect(deliveredIds).toEqual([...new Set(deliveredIds)]);
    expect(deliveredIds.length).toBeGreaterThan(200);
    expect(simulation.failureCount).toBeGreaterThan(50);
    expect(simulation.maxPendingCount).toBe(60);
  },
);
