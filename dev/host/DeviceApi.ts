import type { FileSystem } from '@/adapters/FileSystem';
import type { Llama } from '@/adapters/Llama';
import type { Pdf } from '@/adapters/Pdf';
import type { SecretStore } from '@/adapters/SecretStore';
import type { SqliteConnection } from '@/adapters/Sqlite';

import type { KeyValueEntries } from '../fakes/keyValueStore';

export interface HttpRequest {
  url: string;
  method: string;
  headers: [string, string][];
  body: Uint8Array<ArrayBuffer> | null;
}

export interface HttpExchange {
  readHead(): Promise<{ status: number; headers: [string, string][]; hasBody: boolean }>;
  /** Resolves to null at the end of the body. */
  readChunk(): Promise<Uint8Array | null>;
  abortRequest(): Promise<void>;
}

/** One device on the device host. File URIs are URLs below `/devices/<name>/`. */
export interface DeviceApi {
  keyValueEntries: KeyValueEntries;
  files: Omit<FileSystem, 'getUri'>;
  llama: Llama;
  pdf: Pdf;
  secrets: SecretStore;
  openSqlite(): Promise<SqliteConnection>;
  moveSqliteFiles(directory: string): Promise<void>;
  saveKeyValueEntries(entries: KeyValueEntries): Promise<void>;
  startRequest(request: HttpRequest): Promise<HttpExchange>;
}
