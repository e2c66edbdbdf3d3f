import type { Services, StorageEntry } from '@/lib/services/services';
import type { Settings } from '@/lib/settings/settings';

import {
  decodeState,
  encodeValue,
  isStateKey,
  mapValuesByKey,
  type DecodedState,
  type StoredState,
} from './stored-state';

export interface Persistence {
  loadedState: DecodedState;
  /** Writes the values that differ from the last successful write. Calls must not overlap. */
  writeState(state: StoredState): Promise<void>;
}

/** Reads the stored state. The only writer comes with the result, so no write precedes a read. */
export async function openPersistence(
  { storage, clock }: Pick<Services, 'storage' | 'clock'>,
  defaultSettings: Settings,
): Promise<Persistence> {
  const entries = await storage.readEntries((await storage.listKeys()).filter(isStateKey));
  const loadedState = decodeState(entries, defaultSettings);
  const writtenValues = mapValuesByKey(loadedState);
  const unreadableTexts = new Map(
    entries.filter(([key]) => loadedState.unreadableKeys.includes(key)),
  );

  /** Copies the value of `key` elsewhere if it is unreadable, so that it can be replaced. */
  async function preserveUnreadableValue(key: string): Promise<void> {
    const text = unreadableTexts.get(key);
    if (text === undefined) return;
    await storage.writeEntries([[`unreadable:${key}:${clock.getNow()}`, text]]);
    unreadableTexts.delete(key);
  }

  async function writeState(state: StoredState): Promise<void> {
    const values = mapValuesByKey(state);
    const removedKeys = [...writtenValues.keys()].filter((key) => !values.has(key));
    const changes = [...values].filter(([key, value]) => writtenValues.get(key) !== value);

    // Removal comes first, because it frees the space that a write may need.
    if (removedKeys.length > 0) await storage.removeKeys(removedKeys);
    for (const key of removedKeys) writtenValues.delete(key);
    if (changes.length === 0) return;

    await Promise.all(changes.map(([key]) => preserveUnreadableValue(key)));
    // A failed write may be partly applied, so its keys are tracked with an unknown value.
    for (const [key] of changes) writtenValues.set(key, undefined);
    await storage.writeEntries(
      changes.map(([key, value]): StorageEntry => [key, encodeValue(value)]),
    );
    for (const [key, value] of changes) writtenValues.set(key, value);
  }

  return { loadedState, writeState };
}
