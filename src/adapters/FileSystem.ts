export interface ByteRange {
  offset: number;
  length: number;
}

/**
 * Paths are relative to the app's data directory, whose absolute location changes across updates.
 * Writes create missing parent directories and throw the SatchelError `disk_full` when space runs out.
 */
export interface FileSystem {
  /** Returns a URI that media views, sharing and llama.cpp can read. Never store it. */
  getUri(path: string): string;
  /** Returns null if the file does not exist. */
  getSize(path: string): Promise<number | null>;
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Copies a file that a picker returned into the data directory. `sourceUri` is valid once. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Renames a file and replaces an existing destination. The rename itself is atomic. */
  movePath(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Returns entry names. A missing directory is empty. */
  listDirectory(path: string): Promise<string[]>;
  /** Returns the lowercase hex digest without reading the file into JavaScript memory. */
  computeSha256(path: string): Promise<string>;
  excludeFromBackup(path: string): Promise<void>;
  getDiskSpace(): Promise<{ freeBytes: number; totalBytes: number }>;
}
