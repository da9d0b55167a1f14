import { SatchelError } from '@/types/SatchelError';

import { EndOfBytesError } from './ByteReader';
import { type GgufMetadata, parseGgufHeader } from './parseGgufHeader';

const MEBIBYTE = 2 ** 20;
/** A header does not state its length. Its vocabulary makes it up to about 16 MiB long. */
const PREFIX_BYTE_COUNTS = [1, 8, 24, 64].map((count) => count * MEBIBYTE);

function assertWithinFile(endOffset: number, fileSize: number): void {
  if (endOffset <= fileSize) return;
  throw new SatchelError('gguf_truncated', `endOffset ${endOffset} exceeds fileSize ${fileSize}`);
}

/** Reads only the header, and throws a SatchelError unless the file holds all of its tensors. */
export async function readGgufMetadata(
  fileSize: number,
  readPrefix: (byteCount: number) => Promise<Uint8Array>,
): Promise<GgufMetadata> {
  if (fileSize === 0) throw new SatchelError('gguf_wrong_format', 'fileSize is 0');
  for (const byteCount of PREFIX_BYTE_COUNTS) {
    const prefix = await readPrefix(Math.min(byteCount, fileSize));
    try {
      const { metadata, minimumFileSize } = parseGgufHeader(prefix);
      assertWithinFile(minimumFileSize, fileSize);
      return metadata;
    } catch (error) {
      if (!(error instanceof EndOfBytesError)) throw error;
      assertWithinFile(error.endOffset, fileSize);
    }
  }
  throw new SatchelError('gguf_damaged', 'header exceeds the largest of PREFIX_BYTE_COUNTS');
}
