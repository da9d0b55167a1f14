import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

import { createMemoryKeyValueStore, type MemoryKeyValueStore } from '../fakes/keyValueStore';

/** A key-value store in a JSON file, which each write replaces atomically. */
export function createNodeKeyValueStore(filePath: string): MemoryKeyValueStore {
  const initialEntries = existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : {};
  return createMemoryKeyValueStore(initialEntries, (entries) => {
    writeFileSync(`${filePath}.tmp`, JSON.stringify(entries), { mode: 0o600 });
    renameSync(`${filePath}.tmp`, filePath);
  });
}
