import { listDeliveredRecords, type AlertRecord } from './alert-records';
import type { Alert, AlertScheduler } from './alert-scheduler';
import { planAlerts, type AlertPlanInput } from './plan-alerts';

export interface SynchronizationInput extends Omit<
  AlertPlanInput,
  'pendingAlerts' | 'deliveredIds'
> {
  records: readonly AlertRecord[];
  /** Also reschedules unchanged alerts. A force-stop on Android clears alarms but not the list. */
  shouldRescheduleAll: boolean;
}

export interface SynchronizationResult {
  deliveredRecords: AlertRecord[];
  /** What the scheduler holds now, nearest first, whether or not every step succeeded. */
  pendingRecords: AlertRecord[];
  errors: unknown[];
}

function isSameAlert(a: Alert, b: Alert | undefined): boolean {
  return a.firesAt === b?.firesAt && a.title === b.title && a.body === b.body;
}

async function collectErrors(operations: Promise<void>[]): Promise<unknown[]> {
  const results = await Promise.allSettled(operations);
  return results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
}

/**
 * Makes the pending alerts equal to the plan by applying only the differences, so that a failure
 * leaves the other alerts in place and the next call completes the work. Calls must not overlap.
 */
export async function synchronizeAlerts(
  scheduler: AlertScheduler,
  input: SynchronizationInput,
): Promise<SynchronizationResult> {
  const listedAlerts = await scheduler.listPendingAlerts();
  const pendingAlerts = new Map(listedAlerts.map((alert) => [alert.id, alert]));
  const deliveredRecords = listDeliveredRecords(input.records, { ...input, pendingAlerts });
  const deliveredIds = new Set(deliveredRecords.map(({ id }) => id));

  const plannedAlerts = planAlerts({ ...input, pendingAlerts, deliveredIds });
  const plannedIds = new Set(plannedAlerts.map(({ id }) => id));
  const obsoleteAlerts = listedAlerts.filter(({ id }) => !plannedIds.has(id));
  const outdatedAlerts = plannedAlerts
    .filter(({ firesAt }) => firesAt > input.now)
    .filter(
      (alert) => input.shouldRescheduleAll || !isSameAlert(alert, pendingAlerts.get(alert.id)),
    );

  const cancelAlert = async ({ id }: Alert) => {
    await scheduler.cancelAlert(id);
    pendingAlerts.delete(id);
  };
  const scheduleAlert = async (alert: Alert) => {
    if (await scheduler.scheduleAlert(alert)) pendingAlerts.set(alert.id, alert);
  };

  // Scheduling waits for every cancellation, so that the pending count stays within its limit.
  let errors = await collectErrors(obsoleteAlerts.map(cancelAlert));
  if (errors.length === 0) errors = await collectErrors(outdatedAlerts.map(scheduleAlert));

  const pendingRecords = [...pendingAlerts.values()]
    .map(({ id, firesAt }) => ({ id, firesAt }))
    .sort((a, b) => a.firesAt - b.firesAt);
  return { deliveredRecords, pendingRecords, errors };
}
