import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { FileSystem } from '@/adapters/FileSystem';
import { concatenateBytes } from '@/services/concatenateBytes';
import { SatchelError } from '@/types/SatchelError';

import { readChunks } from './readChunks';

export interface ZipWriter {
  addText(name: string, text: string): Promise<void>;
  /** Returns false if `sourcePath` does not exist. */
  addFile(name: string, sourcePath: string): Promise<boolean>;
  finishArchive(): Promise<void>;
}

const CHUNK_BYTES = 1_000_000;
// The limits of a ZIP file without the ZIP64 extension, which fflate does not write.
const MAX_ENTRY_COUNT = 65_534;
const MAX_ARCHIVE_BYTES = 4_000_000_000;

/** Appends a ZIP file to `path`, holding about one chunk in memory. */
export function createZipWriter(files: FileSystem, path: string): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  let pendingByteCount = 0;
  let writtenByteCount = 0;
  let entryCount = 0;

  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
    pendingByteCount += chunk.length;
  });

  async function flushChunks(minByteCount: number): Promise<void> {
    if (entryCount > MAX_ENTRY_COUNT || writtenByteCount + pendingByteCount > MAX_ARCHIVE_BYTES) {
      const message = `Archive needs ZIP64 at entryCount ${entryCount}, ${writtenByteCount} bytes`;
      const params = { maxBytes: MAX_ARCHIVE_BYTES, maxEntryCount: MAX_ENTRY_COUNT };
      throw new SatchelError('backup_too_large', message, { params });
    }
    if (pendingByteCount < minByteCount) return;
    const bytes = concatenateBytes(pendingChunks.splice(0));
    writtenByteCount += pendingByteCount;
    pendingByteCount = 0;
    await files.appendBytes(path, bytes);
  }

  function addEntry<Entry extends ZipPassThrough | ZipDeflate>(entry: Entry): Entry {
    entryCount += 1;
    zip.add(entry);
    return entry;
  }

  return {
    async addText(name, text) {
      addEntry(new ZipDeflate(name)).push(strToU8(text), true);
      await flushChunks(CHUNK_BYTES);
    },
    async addFile(name, sourcePath) {
      const length = await files.getSize(sourcePath);
      if (length === null) return false;
      // Media and Office files are compressed already.
      const entry = addEntry(new ZipPassThrough(name));
      for await (const chunk of readChunks(files, sourcePath, { offset: 0, length }, CHUNK_BYTES)) {
        entry.push(chunk);
        await flushChunks(CHUNK_BYTES);
      }
      entry.push(new Uint8Array(), true);
      return true;
    },
    async finishArchive() {
      zip.end();
      await flushChunks(0);
    },
  };
}
