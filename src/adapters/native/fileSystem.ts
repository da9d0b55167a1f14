import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { SatchelError } from '@/types/SatchelError';

import type { FileSystem } from '../FileSystem';

/** The system refuses writes somewhat before the free space reaches zero. */
const RESERVED_DISK_BYTES = 50_000_000;

/** react-native-blob-util takes absolute paths, not URIs. */
export function toAbsolutePath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function withHandle<T>(file: File, mode: FileMode, access: (handle: FileHandle) => T): T {
  const handle = file.open(mode);
  try {
    return access(handle);
  } finally {
    handle.close();
  }
}

/** The library's errors have no code for a full disk and iOS localises their text, so this checks the disk. */
async function runWrite(
  path: string,
  byteCount: number,
  write: (destination: File) => void | Promise<void>,
): Promise<void> {
  try {
    await write(prepareDestination(path));
  } catch (cause) {
    if (Paths.availableDiskSpace >= byteCount + RESERVED_DISK_BYTES) throw cause;
    throw new SatchelError('disk_full', `No space to write ${byteCount} bytes to ${path}`, {
      cause,
    });
  }
}

export function createNativeFileSystem(): FileSystem {
  return {
    getUri: (path) => getFile(path).uri,
    async getSize(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    async readBytes(path, range) {
      if (!range) return getFile(path).bytes();
      return withHandle(getFile(path), FileMode.ReadOnly, (handle) => {
        handle.offset = range.offset;
        return handle.readBytes(range.length);
      });
    },
    writeBytes: (path, bytes) => runWrite(path, bytes.length, (file) => file.write(bytes)),
    // On iOS `write(bytes, { append: true })` raises an uncatchable exception when the disk is full.
    appendBytes: (path, bytes) =>
      runWrite(path, bytes.length, (file) => {
        if (!file.exists) file.create();
        withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
      }),
    async importFile(sourceUri, path) {
      const source = new File(sourceUri);
      await runWrite(path, source.size, (file) => source.copy(file, { overwrite: true }));
      // A file in the cache is the picker's own copy, which can be gigabytes.
      if (source.uri.startsWith(Paths.cache.uri)) source.delete();
    },
    movePath: async (sourcePath, destinationPath) =>
      getFile(sourcePath).move(prepareDestination(destinationPath), { overwrite: true }),
    async deletePath(path) {
      const entries = [getFile(path), new Directory(Paths.document, path)];
      entries.find((entry) => entry.exists)?.delete();
    },
    async listDirectory(path) {
      const directory = new Directory(Paths.document, path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    computeSha256: (path) => BlobUtil.fs.hash(toAbsolutePath(getFile(path).uri), 'sha256'),
    async excludeFromBackup(path) {
      // Android reads its exclusions from plugins/android-resources/xml.
      if (Platform.OS !== 'ios') return;
      // This function parses its argument as the path of a URL, so it stays percent-encoded.
      await BlobUtil.ios.excludeFromBackupKey(getFile(path).uri.replace(/^file:\/\//, ''));
    },
    getDiskSpace: async () => ({
      freeBytes: Paths.availableDiskSpace,
      totalBytes: Paths.totalDiskSpace,
    }),
  };
}
