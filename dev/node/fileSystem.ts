import { createHash } from 'node:crypto';
import { createReadStream, existsSync, mkdirSync, statSync } from 'node:fs';
import fs from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { ByteRange, FileSystem } from '@/adapters/FileSystem';

import { resolveInside } from './resolveInside';

async function readRange(filePath: string, { offset, length }: ByteRange): Promise<Uint8Array> {
  const handle = await fs.open(filePath);
  try {
    const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
    return buffer.slice(0, bytesRead);
  } finally {
    await handle.close();
  }
}

/** A real directory as the app's data directory. */
export function createNodeFileSystem(dataDirectory: string): FileSystem {
  mkdirSync(dataDirectory, { recursive: true });

  function resolvePath(path: string): string {
    return resolveInside(dataDirectory, path);
  }

  async function prepareDestination(path: string): Promise<string> {
    await fs.mkdir(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
    getSize: async (path) => statSync(resolvePath(path), { throwIfNoEntry: false })?.size ?? null,
    async readBytes(path, range) {
      if (range) return readRange(resolvePath(path), range);
      return new Uint8Array(await fs.readFile(resolvePath(path)));
    },
    writeBytes: async (path, bytes) => fs.writeFile(await prepareDestination(path), bytes),
    appendBytes: async (path, bytes) => fs.appendFile(await prepareDestination(path), bytes),
    importFile: async (sourceUri, path) =>
      fs.copyFile(fileURLToPath(sourceUri), await prepareDestination(path)),
    movePath: async (sourcePath, destinationPath) =>
      fs.rename(resolvePath(sourcePath), await prepareDestination(destinationPath)),
    deletePath: async (path) => fs.rm(resolvePath(path), { recursive: true, force: true }),
    listDirectory: async (path) =>
      existsSync(resolvePath(path)) ? Array.from(await fs.readdir(resolvePath(path))) : [],
    async computeSha256(path) {
      const hash = createHash('sha256');
      for await (const chunk of createReadStream(resolvePath(path))) hash.update(chunk);
      return hash.digest('hex');
    },
    // There is no device backup here, but a missing path fails as it does on iOS.
    excludeFromBackup: async (path) => fs.access(resolvePath(path)),
    async getDiskSpace() {
      const { bavail, blocks, bsize } = await fs.statfs(dataDirectory);
      return { freeBytes: bavail * bsize, totalBytes: blocks * bsize };
    },
  };
}
