import type { z } from 'zod';

import type { FileSystem } from '@/adapters/FileSystem';
import { MAX_MEDIA_BYTES } from '@/services/artifacts/limits';
import { SatchelError } from '@/types/SatchelError';

import {
  ARCHIVE_VERSION,
  conversationSchema,
  getConversationPath,
  getFileDirectory,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  type ArchivedConversation,
  type Manifest,
} from './archiveFormat';
import { createDamagedError, listZipEntries, readZipEntry, type ZipEntry } from './zipReader';

/** Entry names are only looked up, never used as paths. */
export interface Archive {
  manifest: Manifest;
  /** The size of all entries after extraction. */
  totalBytes: number;
  /** The size of the conversation's JSON, or 0 if its entry is missing. */
  getConversationBytes(conversationId: string): number;
  readConversation(conversationId: string): Promise<ArchivedConversation>;
  /** Returns the number of bytes written to `destinationPath`. */
  extractFile(fileId: string, destinationPath: string): Promise<number>;
}

const MAX_JSON_BYTES = 100_000_000;

/** Finder metadata, which macOS adds when it compresses a directory. */
const METADATA_ENTRY = /(^|\/)(__MACOSX\/|\._[^/]*$|\.DS_Store$)/;
/** The leading directory is present when an archive was extracted and compressed again. */
const ENTRY_KEY = /(?:^|\/)(files\/[\w-]+\/(?=[^/]+$)|conversations\/[^/]+$|manifest\.json$)/;

function indexEntries(entries: ZipEntry[]): Map<string, ZipEntry> {
  const entriesByKey = new Map<string, ZipEntry>();
  for (const entry of entries) {
    const key = ENTRY_KEY.exec(entry.name)?.[1];
    if (key && !METADATA_ENTRY.test(entry.name)) entriesByKey.set(key, entry);
  }
  return entriesByKey;
}

function validateEntry<T>(schema: z.ZodType<T>, value: unknown, name: string): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const params = { entryName: name, field: result.error.issues[0]?.path.join('.') ?? '' };
  const message = `Entry ${name} does not match its schema`;
  throw new SatchelError('backup_value_invalid', message, { params, cause: result.error });
}

export async function openArchive(files: FileSystem, path: string): Promise<Archive> {
  const entries = indexEntries(await listZipEntries(files, path));

  function readEntry(key: string, maxBytes: number): AsyncIterable<Uint8Array> {
    const entry = entries.get(key);
    if (!entry) throw createDamagedError(`Entry ${key} is missing`);
    if (entry.bytes > maxBytes) {
      const message = `Entry ${key} has ${entry.bytes} bytes, above maxBytes ${maxBytes}`;
      throw new SatchelError('backup_entry_too_large', message, { params: { maxBytes } });
    }
    return readZipEntry(files, path, entry);
  }

  async function readJson(key: string): Promise<unknown> {
    const decoder = new TextDecoder();
    let text = '';
    for await (const chunk of readEntry(key, MAX_JSON_BYTES)) {
      text += decoder.decode(chunk, { stream: true });
    }
    try {
      return JSON.parse(text);
    } catch (error) {
      throw createDamagedError(`Entry ${key} is not JSON`, error);
    }
  }

  const manifestJson = entries.has(MANIFEST_PATH) ? await readJson(MANIFEST_PATH) : null;
  const version = manifestHeaderSchema.safeParse(manifestJson).data?.version;
  if (version === undefined) {
    throw new SatchelError('backup_unrecognized', `Archive has no ${MANIFEST_PATH} of this format`);
  }
  if (version > ARCHIVE_VERSION) {
    throw new SatchelError('backup_too_new', `version ${version} exceeds ${ARCHIVE_VERSION}`);
  }

  return {
    manifest: validateEntry(manifestSchema, manifestJson, MANIFEST_PATH),
    totalBytes: [...entries.values()].reduce((total, entry) => total + entry.bytes, 0),
    getConversationBytes: (conversationId) =>
      entries.get(getConversationPath(conversationId))?.bytes ?? 0,
    async readConversation(conversationId) {
      const key = getConversationPath(conversationId);
      return validateEntry(conversationSchema, await readJson(key), key);
    },
    async extractFile(fileId, destinationPath) {
      let byteCount = 0;
      for await (const chunk of readEntry(getFileDirectory(fileId), MAX_MEDIA_BYTES)) {
        await files.appendBytes(destinationPath, chunk);
        byteCount += chunk.length;
      }
      return byteCount;
    },
  };
}
