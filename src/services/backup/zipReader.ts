// fflate's streaming Unzip finds the end of an entry by searching for a header signature, so it
// misreads entries that contain one, as every Office file does. This reads the central directory.
import { buf as updateCrc32 } from 'crc-32';
import { Inflate, strFromU8 } from 'fflate';

import type { FileSystem } from '@/adapters/FileSystem';
import { SatchelError } from '@/types/SatchelError';

import { readChunks } from './readChunks';

export interface ZipEntry {
  name: string;
  isDeflated: boolean;
  crc32: number;
  compressedBytes: number;
  bytes: number;
  headerOffset: number;
}

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const MAX_COMMENT_BYTES = 65_535;
const MAX_DIRECTORY_BYTES = 32_000_000;
const STORED_CHUNK_BYTES = 1_000_000;
/** DEFLATE expands up to 1,032 times, so one chunk yields at most 34 MB. */
const DEFLATED_CHUNK_BYTES = 32_768;

export function createDamagedError(reason: string, cause?: unknown): SatchelError {
  return new SatchelError('backup_damaged', reason, { cause });
}

async function readView(files: FileSystem, path: string, offset: number, length: number) {
  const bytes = await files.readBytes(path, { offset, length });
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function hasRecord(view: DataView, offset: number, record: typeof END_RECORD): boolean {
  return (
    offset + record.length <= view.byteLength && view.getUint32(offset, true) === record.signature
  );
}

async function readDirectory(files: FileSystem, path: string): Promise<DataView> {
  const fileBytes = (await files.getSize(path)) ?? 0;
  const tailBytes = Math.min(fileBytes, END_RECORD.length + MAX_COMMENT_BYTES);
  const tail = await readView(files, path, fileBytes - tailBytes, tailBytes);
  for (let offset = tail.byteLength - END_RECORD.length; offset >= 0; offset -= 1) {
    if (!hasRecord(tail, offset, END_RECORD)) continue;
    const length = tail.getUint32(offset + 12, true);
    const start = tail.getUint32(offset + 16, true);
    if (length > MAX_DIRECTORY_BYTES || start + length > fileBytes) break;
    return readView(files, path, start, length);
  }
  const head = await readView(files, path, 0, Math.min(fileBytes, LOCAL_HEADER.length));
  if (hasRecord(head, 0, LOCAL_HEADER)) throw createDamagedError('ZIP has no central directory');
  throw new SatchelError('backup_unrecognized', 'File has no ZIP signature');
}

export async function listZipEntries(files: FileSystem, path: string): Promise<ZipEntry[]> {
  const view = await readDirectory(files, path);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < view.byteLength) {
    if (!hasRecord(view, offset, CENTRAL_HEADER)) {
      throw createDamagedError(`Central directory has no header at offset ${offset}`);
    }
    const nameStart = offset + CENTRAL_HEADER.length;
    const nameEnd = Math.min(nameStart + view.getUint16(offset + 28, true), view.byteLength);
    const nameBytes = new Uint8Array(view.buffer, view.byteOffset + nameStart, nameEnd - nameStart);
    entries.push({
      // The names that import looks for are ASCII, so any single-byte decoding finds them.
      name: strFromU8(nameBytes, true).replaceAll('\\', '/'),
      isDeflated: view.getUint16(offset + 10, true) !== 0,
      crc32: view.getInt32(offset + 16, true),
      compressedBytes: view.getUint32(offset + 20, true),
      bytes: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    });
    offset = nameEnd + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
  }
  return entries;
}

async function* readRawChunks(files: FileSystem, path: string, entry: ZipEntry) {
  const fileBytes = (await files.getSize(path)) ?? 0;
  if (entry.headerOffset + LOCAL_HEADER.length + entry.compressedBytes > fileBytes) {
    throw createDamagedError(`Entry ${entry.name} ends after the archive's ${fileBytes} bytes`);
  }
  const header = await readView(files, path, entry.headerOffset, LOCAL_HEADER.length);
  const headerBytes = LOCAL_HEADER.length + header.getUint16(26, true) + header.getUint16(28, true);
  const range = { offset: entry.headerOffset + headerBytes, length: entry.compressedBytes };
  yield* readChunks(
    files,
    path,
    range,
    entry.isDeflated ? DEFLATED_CHUNK_BYTES : STORED_CHUNK_BYTES,
  );
}

async function* inflateChunks(chunks: AsyncIterable<Uint8Array>): AsyncIterable<Uint8Array> {
  const output: Uint8Array[] = [];
  const inflate = new Inflate((chunk) => output.push(chunk));
  for await (const chunk of chunks) {
    try {
      inflate.push(chunk);
    } catch (error) {
      throw createDamagedError('Entry is not valid DEFLATE data', error);
    }
    yield* output.splice(0);
  }
}

/** Yields an entry's content, and throws `backup_damaged` unless its size and checksum are right. */
export async function* readZipEntry(
  files: FileSystem,
  path: string,
  entry: ZipEntry,
): AsyncIterable<Uint8Array> {
  const rawChunks = readRawChunks(files, path, entry);
  let byteCount = 0;
  let crc32 = 0;
  for await (const chunk of entry.isDeflated ? inflateChunks(rawChunks) : rawChunks) {
    byteCount += chunk.length;
    if (byteCount > entry.bytes) break;
    crc32 = updateCrc32(chunk, crc32);
    yield chunk;
  }
  if (byteCount !== entry.bytes || crc32 !== entry.crc32) {
    throw createDamagedError(`Entry ${entry.name} does not match its size and CRC-32`);
  }
}
