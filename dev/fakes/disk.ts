import type { FileSystem } from '@/adapters/FileSystem';
import { SatchelError } from '@/types/SatchelError';

export interface FakeDisk extends FileSystem {
  backupExcludedPaths: string[];
  /** Sets the free space, which writes then consume. Null restores the real disk's. */
  setFreeBytes(freeBytes: number | null): void;
}

/** Adds a controllable amount of free space to a real file system. */
export function createFakeDisk(files: FileSystem): FakeDisk {
  const backupExcludedPaths: string[] = [];
  let freeBytes: number | null = null;

  function allocateBytes(path: string, byteCount: number): void {
    if (freeBytes === null) return;
    if (byteCount > freeBytes) {
      throw new SatchelError(
        'disk_full',
        `${path} needs ${byteCount} bytes; ${freeBytes} are free`,
      );
    }
    freeBytes -= byteCount;
  }

  return {
    ...files,
    backupExcludedPaths,
    setFreeBytes(value) {
      freeBytes = value;
    },
    async writeBytes(path, bytes) {
      allocateBytes(path, bytes.length);
      await files.writeBytes(path, bytes);
    },
    async appendBytes(path, bytes) {
      allocateBytes(path, bytes.length);
      await files.appendBytes(path, bytes);
    },
    async importFile(sourceUri, path) {
      await files.importFile(sourceUri, path);
      allocateBytes(path, (await files.getSize(path)) ?? 0);
    },
    async excludeFromBackup(path) {
      await files.excludeFromBackup(path);
      backupExcludedPaths.push(path);
    },
    async getDiskSpace() {
      const space = await files.getDiskSpace();
      return { ...space, freeBytes: freeBytes ?? space.freeBytes };
    },
  };
}
