import type { ByteRange, FileSystem } from '@/adapters/FileSystem';

/** Reads a range of a file in pieces of at most `chunkLength` bytes. */
export async function* readChunks(
  files: FileSystem,
  path: string,
  range: ByteRange,
  chunkLength: number,
): AsyncIterable<Uint8Array> {
  const end = range.offset + range.length;
  for (let offset = range.offset; offset < end; offset += chunkLength) {
    yield await files.readBytes(path, { offset, length: Math.min(chunkLength, end - offset) });
  }
}
