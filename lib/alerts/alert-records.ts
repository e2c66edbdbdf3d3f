import { z } from 'zod';

import { DAY_MS } from '@/lib/time/units';
import { getInstant } from '@/lib/time/zoned-time';

import { parseAlertId } from './alert-id';

/** A scheduled alert. It outlives the alert, as the only evidence that it was delivered. */
export const alertRecordSchema = z.object({ id: z.string(), firesAt: z.number() });

export type AlertRecord = z.infer<typeof alertRecordSchema>;

/** Exceeds the longest days-before window, during which an advance alert's record is needed. */
const RETENTION_MS = 14 * DAY_MS;

interface DeliveryContext {
  pendingAlerts: ReadonlyMap<string, AlertRecord>;
  now: number;
  timeZone: string;
}

/** Returns the recent `records` whose alert has come due and is no longer pending. */
export function listDeliveredRecords(
  records: readonly AlertRecord[],
  { pendingAlerts, now, timeZone }: DeliveryContext,
): AlertRecord[] {
  return records.flatMap((record) => {
    const key = parseAlertId(record.id);
    if (!key || pendingAlerts.has(record.id)) return [];

    // On iOS an alert follows the device's zone, so after eastward travel it fires earlier.
    const firesAt = Math.min(record.firesAt, getInstant(key.alertDate, key.alertTime, timeZone));
    return firesAt <= now && firesAt > now - RETENTION_MS ? [{ id: record.id, firesAt }] : [];
  });
}
