import { TextDecoder } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

/** Decodes a text file in its detected encoding, without a byte order mark and with LF line endings. */
export function decodeText(bytes: Uint8Array): string {
  const text = new TextDecoder(detect(bytes) ?? undefined).decode(bytes);
  if (text.includes('\0')) throw new TypeError('The decoded text contains U+0000');
  return text.replace(/\r\n?/g, '\n');
}
