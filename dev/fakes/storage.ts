import type { KeyValueStorage, StorageEntry } from '@/lib/services/services';

import { createFaultInjector } from './faults';

export function createFakeStorage(initialEntries: StorageEntry[] = []) {
  const values = new Map(initialEntries);
  const faults = createFaultInjector<keyof KeyValueStorage>();

  const storage: KeyValueStorage = {
    async listKeys() {
      faults.throwIfFailing('listKeys');
      return [...values.keys()];
    },
    async readEntries(keys) {
      faults.throwIfFailing('readEntries');
      const requestedKeys = new Set(keys);
      return [...values].filter(([key]) => requestedKeys.has(key));
    },
    async writeEntries(entries) {
      faults.throwIfFailing('writeEntries');
      for (const [key, value] of entries) values.set(key, value);
    },
    async removeKeys(keys) {
      faults.throwIfFailing('removeKeys');
      for (const key of keys) values.delete(key);
    },
  };
  return { ...storage, values, faults };
}
