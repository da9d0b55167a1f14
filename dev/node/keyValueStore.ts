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

export interface NodeKeyValueStore extends MemoryKeyValueStore {
  /** Stops saving, as the end of the process does. A response may still arrive after that. */
  dispose(): void;
}

export function createNodeKeyValueStore(filePath: string): NodeKeyValueStore {
  const savedEntries = existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : {};
  let isDisposed = false;
  const store = createMemoryKeyValueStore(savedEntries, (entries) => {
    if (!isDisposed) writeKeyValueFile(filePath, entries);
  });
  return {
    ...store,
    dispose() {
      isDisposed = true;
    },
  };
}
