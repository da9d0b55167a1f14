import { z } from 'zod';
import { formatIssues } from '../http/router.js';
import { parseJson } from '../lib/parse-json.js';
import { clientFrameSchema, type ClientFrame } from './client-frames.js';
import type { ErrorFrame } from './server-frames.js';

const optionalId = z.string().max(100).optional().catch(undefined);
const idsSchema = z.object({ conversationId: optionalId, requestId: optionalId });

/** For an invalid frame, returns the error to send, with the ids that could be read. */
export function parseClientFrame(data: unknown): ClientFrame | ErrorFrame {
  const json = typeof data === 'string' ? parseJson(data) : undefined;
  const result = clientFrameSchema.safeParse(json);
  if (result.success) return result.data;

  return {
    type: 'error',
    ...idsSchema.safeParse(json).data,
    code: 'invalid_frame',
    message: json === undefined ? 'The frame is not JSON text' : formatIssues(result.error.issues),
    outputTokens: 0,
  };
}
