import type { AdSlot } from './AdSlot';
import type { Billing } from './Billing';
import type { Device } from './Device';
import type { FileSystem } from './FileSystem';
import type { KeyValueStore } from './KeyValueStore';
import type { Lifecycle } from './Lifecycle';
import type { Llama } from './Llama';
import type { Network } from './Network';
import type { Pdf } from './Pdf';
import type { Pickers } from './Pickers';
import type { SecretStore } from './SecretStore';
import type { Sharing } from './Sharing';
import type { Speech } from './Speech';
import type { Sqlite } from './Sqlite';

/** Everything that an entry point passes to the app. */
export interface Adapters {
  /** Null in a build that has no Satchel server, which works with a local profile only. */
  serverUrl: string | null;
  openRouterBaseUrl: string;
  adSlot: AdSlot;
  billing: Billing;
  device: Device;
  files: FileSystem;
  keyValue: KeyValueStore;
  lifecycle: Lifecycle;
  llama: Llama;
  network: Network;
  pdf: Pdf;
  pickers: Pickers;
  secrets: SecretStore;
  sharing: Sharing;
  speech: Speech;
  sqlite: Sqlite;
}
