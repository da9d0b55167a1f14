import JSZip from 'jszip';

import { SatchelError } from '@/types/SatchelError';

import { MAX_EXPANDED_BYTES } from '../limits';

/** Office saves a password-protected file as a compound file instead of a ZIP archive. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

/** JSZip documents `internalStream`, but its type declarations lack it. */
interface StreamableEntry extends JSZip.JSZipObject {
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
}

/** Counts the bytes of an entry without keeping them, and stops once the count exceeds `maxBytes`. */
function measureEntry(entry: StreamableEntry, maxBytes: number): Promise<number> {
  return new Promise((resolve, reject) => {
    const stream = entry.internalStream('uint8array');
    let byteCount = 0;
    stream.on('data', (chunk) => {
      byteCount += chunk.length;
      if (byteCount <= maxBytes) return;
      stream.pause();
      resolve(byteCount);
    });
    stream.on('error', reject);
    stream.on('end', () => resolve(byteCount));
    stream.resume();
  });
}

/** Opens a docx, xlsx or pptx archive. Sizes are measured, since the declared ones can be false. */
export async function openOfficePackage(bytes: Uint8Array, fileName: string): Promise<JSZip> {
  if (COMPOUND_FILE_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    throw new SatchelError('attachment_password_protected', `${fileName} is a compound file`, {
      params: { fileName },
    });
  }
  const archive = await JSZip.loadAsync(bytes);
  let remainingBytes = MAX_EXPANDED_BYTES;
  for (const entry of archive.file(/./)) {
    remainingBytes -= await measureEntry(entry as StreamableEntry, remainingBytes);
    if (remainingBytes < 0) {
      const message = `${fileName} expands past MAX_EXPANDED_BYTES ${MAX_EXPANDED_BYTES}`;
      const params = { fileName, maxBytes: MAX_EXPANDED_BYTES };
      throw new SatchelError('attachment_expands_too_far', message, { params });
    }
  }
  return archive;
}

export function readPart(archive: JSZip, partName: string): Promise<string> {
  const entry = archive.file(partName);
  if (!entry) throw new Error(`The archive has no part ${partName}`);
  return entry.async('string');
}
