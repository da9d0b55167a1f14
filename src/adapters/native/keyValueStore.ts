import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../KeyValueStore';

export function createNativeKeyValueStore(): KeyValueStore {
  const storage = createMMKV({ id: 'satchel' });
  return {
    getItem: (key) => storage.getString(key) ?? null,
    setItem: (key, value) => storage.set(key, value),
    removeItem: (key) => void storage.remove(key),
    listKeys: () => storage.getAllKeys(),
  };
}
