import type { KeyValueStore } from '@/adapters/KeyValueStore';

export type KeyValueEntries = Record<string, string>;

export interface MemoryKeyValueStore extends KeyValueStore {
  getEntries(): KeyValueEntries;
}

/** Keeps entries in memory, and passes all of them to `onChange` after each write. */
export function createMemoryKeyValueStore(
  initialEntries: KeyValueEntries = {},
  onChange?: (entries: KeyValueEntries) => void,
): MemoryKeyValueStore {
  const entries = new Map(Object.entries(initialEntries));
  const getEntries = (): KeyValueEntries => Object.fromEntries(entries);
  return {
    getEntries,
    getItem: (key) => entries.get(key) ?? null,
    listKeys: () => [...entries.keys()],
    setItem(key, value) {
      entries.set(key, value);
      onChange?.(getEntries());
    },
    removeItem(key) {
      entries.delete(key);
      onChange?.(getEntries());
    },
  };
}
