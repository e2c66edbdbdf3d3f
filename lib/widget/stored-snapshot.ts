import type { KeyValueStorage } from '@/lib/services/services';
import { parseJson } from '@/lib/text/parse-json';

import { widgetSnapshotSchema, type WidgetSnapshot } from './snapshot';

const SNAPSHOT_KEY = 'widget-snapshot';

export function writeSnapshot(storage: KeyValueStorage, snapshot: WidgetSnapshot): Promise<void> {
  return storage.writeEntries([[SNAPSHOT_KEY, JSON.stringify(snapshot)]]);
}

/** Returns null when the snapshot is missing or unreadable; it can always be rebuilt. */
export async function readSnapshot(storage: KeyValueStorage): Promise<WidgetSnapshot | null> {
  const [entry] = await storage.readEntries([SNAPSHOT_KEY]).catch(() => []);
  return entry ? (widgetSnapshotSchema.safeParse(parseJson(entry[1])).data ?? null) : null;
}
