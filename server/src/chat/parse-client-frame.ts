import { z } from 'zod';
import { formatIssues } from '../http/router.js';
import { countJsonValues } from '../lib/count-json-values.js';
import { parseJson } from '../lib/parse-json.js';
import { clientFrameSchema, type ClientFrame } from './client-frames.js';
import type { ErrorFrame } from './server-frames.js';

// A 16 MB frame can hold millions of values, and parsing them blocks the worker for seconds.
export const MAX_FRAME_VALUE_COUNT = 250_000;
// Each value of a large frame can have several issues, and listing them all is as slow.
const MAX_ISSUE_LISTING_LENGTH = 16_384;

const optionalId = z.string().max(100).optional().catch(undefined);
const idsSchema = z.object({ conversationId: optionalId, requestId: optionalId });

function createErrorFrame(json: unknown, message: string): ErrorFrame {
  const ids = idsSchema.safeParse(json).data;
  return { type: 'error', ...ids, code: 'invalid_frame', message, outputTokens: 0 };
}

/** For an invalid frame, returns the error to send, with the ids that could be read. */
export function parseClientFrame(data: unknown): ClientFrame | ErrorFrame {
  const text = typeof data === 'string' ? data : '';
  if (text.length > MAX_FRAME_VALUE_COUNT && countJsonValues(text) > MAX_FRAME_VALUE_COUNT) {
    return createErrorFrame(undefined, `The frame exceeds ${MAX_FRAME_VALUE_COUNT} JSON values`);
  }
  const json = parseJson(text);
  if (json === undefined) return createErrorFrame(json, 'The frame is not JSON text');

  // `validate` stops at the first issue.
  if (text.length > MAX_ISSUE_LISTING_LENGTH && !z.validate(clientFrameSchema, json)) {
    return createErrorFrame(json, 'The frame does not match the ClientFrame schema');
  }
  const result = clientFrameSchema.safeParse(json);
  return result.success ? result.data : createErrorFrame(json, formatIssues(result.error.issues));
}
