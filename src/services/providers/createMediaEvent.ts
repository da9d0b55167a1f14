import { SatchelError } from '@/types/SatchelError';
import type { MediaKind } from '@/types/artifact';
import type { ReplyEvent } from '@/types/reply';

import { encodeWav } from './encodeWav';

const SIGNATURE_LENGTH = 12;

/** Each pattern matches the first bytes of a file, read as Latin-1. */
const SIGNATURES: [pattern: RegExp, mimeType: string][] = [
  [/^\x89PNG/, 'image/png'],
  [/^\xff\xd8\xff/, 'image/jpeg'],
  [/^GIF8/, 'image/gif'],
  [/^RIFF[^]{4}WEBP/, 'image/webp'],
  [/^<(\?xml|svg)/, 'image/svg+xml'],
  [/^RIFF[^]{4}WAVE/, 'audio/wav'],
  [/^(ID3|\xff[\xfb\xf3])/, 'audio/mpeg'],
  [/^OggS/, 'audio/ogg'],
  [/^fLaC/, 'audio/flac'],
  [/^[^]{4}ftypM4A/, 'audio/mp4'],
  [/^[^]{4}ftypqt/, 'video/quicktime'],
  [/^[^]{4}ftyp/, 'video/mp4'],
  [/^[^]\x45\xdf\xa3/, 'video/webm'],
];

function detectMimeType(kind: MediaKind, bytes: Uint8Array): string | undefined {
  const header = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  const signatures = SIGNATURES.filter(([, mimeType]) => mimeType.startsWith(kind));
  return signatures.find(([pattern]) => pattern.test(header))?.[1];
}

/**
 * Takes the type from the file's signature, because providers omit or misreport it. Audio without
 * a signature that is declared as `audio/pcm` gets a WAV header, so that players can open it.
 */
export function createMediaEvent(
  kind: MediaKind,
  bytes: Uint8Array,
  declaredMimeType?: string | null,
): ReplyEvent {
  if (bytes.length === 0) throw new SatchelError('reply_media_missing', `${kind} has 0 bytes`);
  const mimeType = detectMimeType(kind, bytes) ?? declaredMimeType;
  if (mimeType === 'audio/pcm') {
    return { type: 'media', kind, mimeType: 'audio/wav', bytes: encodeWav(bytes) };
  }
  if (!mimeType?.startsWith(`${kind}/`)) {
    throw new SatchelError('reply_malformed', `mimeType ${mimeType} does not match kind ${kind}`);
  }
  return { type: 'media', kind, mimeType, bytes };
}
