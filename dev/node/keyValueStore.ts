import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

import {
  createMemoryKeyValueStore,
  type KeyValueEntries,
  type MemoryKeyValueStore,
} from '../fakes/keyValueStore';

/** Replaces the JSON file atomically. */
export function writeKeyValueFile(filePath: string, entries: KeyValueEntries): void {
  writeFileSync(`${filePath}.tmp`, JSON.stringify(entries), { mode: 0o600 });
  renameSync(`${filePath}.tmp`, filePath);
}

export function createNodeKeyValueStore(filePath: string): MemoryKeyValueStore {
  const savedEntries = existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : {};
  return createMemoryKeyValueStore(savedEntries, (entries) => writeKeyValueFile(filePath, entries));
}
