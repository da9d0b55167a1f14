import { fromBase64 } from '@exodus/bytes/base64.js';

import { SatchelError } from '@/types/SatchelError';

import type { ReplyTimeout } from './createReplyStream';

/** The deadline of an image or an audio clip. */
export const MEDIA_TIMEOUT: ReplyTimeout = {
  kind: 'deadline',
  durationMs: 5 * 60_000,
  errorCode: 'reply_media_timeout',
};

export function decodeBase64(base64: string): Uint8Array {
  try {
    return fromBase64(base64);
  } catch (cause) {
    throw new SatchelError('reply_malformed', 'media is not valid base64', { cause });
  }
}
