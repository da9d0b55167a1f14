import { TextDecoder } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

import { SatchelError } from '@/types/SatchelError';

/** Decodes a text file in its detected encoding, without a byte order mark and with LF line endings. */
export function decodeText(bytes: Uint8Array, fileName: string): string {
  const text = new TextDecoder(detect(bytes) ?? undefined).decode(bytes);
  if (text.includes('\0')) {
    throw new SatchelError('attachment_binary', `${fileName} contains U+0000`, {
      params: { fileName },
    });
  }
  return text.replace(/\r\n?/g, '\n');
}
