import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/types/keyValueStore';

import { runDiskWrite } from './diskFullErrors';

export function createNativeKeyValueStore(
  asyncStorage: Pick<AsyncStorageStatic, keyof KeyValueStore>,
): KeyValueStore {
  return {
    getAllKeys: () => asyncStorage.getAllKeys(),
    // Not multiGet: it is quadratic in the key count, and one unreadable value rejects all keys.
    getItem: (key) => asyncStorage.getItem(key),
    setItem: (key, value) => runDiskWrite(() => asyncStorage.setItem(key, value)),
    removeItem: (key) => runDiskWrite(() => asyncStorage.removeItem(key)),
  };
}
