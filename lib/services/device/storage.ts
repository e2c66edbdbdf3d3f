import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage, StorageEntry } from '../services';

export const deviceStorage: KeyValueStorage = {
  listKeys: () => AsyncStorage.getAllKeys(),
  async readEntries(keys) {
    const entries = await AsyncStorage.multiGet(keys);
    return entries.flatMap(([key, value]): StorageEntry[] =>
      value === null ? [] : [[key, value]],
    );
  },
  writeEntries: (entries) => AsyncStorage.multiSet(entries),
  removeKeys: (keys) => AsyncStorage.multiRemove(keys),
};
