import type { Failure } from './SatchelError';
import type { Capability, LoadPolicy } from './model';

export type ModelFileRole = 'weights' | 'projector';

/** A `paused` file that is `isInterrupted` resumes by itself; any other waits for the user. */
export type ModelFileStatus =
  | { state: 'downloading' }
  | { state: 'paused'; isInterrupted: boolean }
  | { state: 'ready' }
  | { state: 'failed'; failure: Failure };

export interface ModelFile {
  /** Relative to the app's data directory. A file has this path only after it is verified. */
  path: string;
  /** Null for an imported file. */
  url: string | null;
  bytes: number | null;
  sha256: string | null;
  /** The strong ETag or the Last-Modified date of the bytes received so far, for If-Range. */
  validator: string | null;
  /** True if the user started or resumed the download on mobile data. */
  isMeteredAllowed: boolean;
  status: ModelFileStatus;
}

export interface GgufSummary {
  name: string | null;
  architecture: string;
  quantization: string | null;
  maxContextTokens: number;
  kvBytesPerToken: number;
  capabilities: Capability[];
}

export interface LocalModel {
  id: string;
  name: string;
  /** True if the name comes from the server's list, which takes precedence over the metadata. */
  isListed: boolean;
  /** Null until the weights are verified. */
  metadata: GgufSummary | null;
  weights: ModelFile;
  projector: ModelFile | null;
  loadPolicy: LoadPolicy;
}

/** A GGUF file that can be downloaded. `modelId` is set for an entry of the server's list. */
export interface DownloadSource {
  modelId?: string;
  name: string;
  url: string;
  bytes: number | null;
  sha256: string | null;
}

export interface TransferProgress {
  phase: 'receiving' | 'verifying';
  receivedBytes: number;
  /** Null until the transfer has run long enough to measure. */
  bytesPerSecond: number | null;
}
