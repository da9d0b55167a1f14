import { mkdirSync } from 'node:fs';
import path from 'node:path';

import type { FileSystem } from '@/adapters/FileSystem';
import type { SecretStore } from '@/adapters/SecretStore';

import { DEVICE_LAYOUT } from '../deviceLayout';
import type { MemoryKeyValueStore } from '../fakes/keyValueStore';
import { createNodeFileSystem } from './fileSystem';
import { createNodeKeyValueStore } from './keyValueStore';
import { createNodeLlama, type NodeLlama } from './llama';
import { createNodePdf, type NodePdf } from './pdf';
import { createNodeSecretStore } from './secretStore';
import { createNodeSqlite, type NodeSqlite } from './sqlite';

export interface NodeDevice {
  /** Holds all state of the device: the database, preferences, secrets and `dataDirectory`. */
  deviceDirectory: string;
  dataDirectory: string;
  files: FileSystem;
  keyValue: MemoryKeyValueStore;
  llama: NodeLlama;
  pdf: NodePdf;
  secrets: SecretStore;
  sqlite: NodeSqlite;
  /** Closes the database and ends the child processes. The files stay. */
  dispose(): void;
}

/** Creates the Node implementations of a phone's storage, inference and PDF modules. */
export function createNodeDevice(deviceDirectory: string, tokenIntervalMs = 0): NodeDevice {
  mkdirSync(deviceDirectory, { recursive: true });
  const dataDirectory = path.join(deviceDirectory, DEVICE_LAYOUT.dataDirectory);
  const sqlite = createNodeSqlite(
    path.join(deviceDirectory, DEVICE_LAYOUT.databaseFile),
    dataDirectory,
  );
  const keyValue = createNodeKeyValueStore(path.join(deviceDirectory, DEVICE_LAYOUT.keyValueFile));
  const llama = createNodeLlama(tokenIntervalMs);
  const pdf = createNodePdf(dataDirectory);
  return {
    deviceDirectory,
    dataDirectory,
    files: createNodeFileSystem(dataDirectory),
    keyValue,
    secrets: createNodeSecretStore(path.join(deviceDirectory, DEVICE_LAYOUT.secretsFile)),
    llama,
    pdf,
    sqlite,
    dispose: () => [sqlite, keyValue, llama, pdf].forEach((adapter) => adapter.dispose()),
  };
}
