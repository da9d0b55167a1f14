import { utc } from '@date-fns/utc';
import { addDays, addSeconds, isValid, startOfDay } from 'date-fns';
import { z } from 'zod';
import { ReplyError } from '../chat/reply-error.js';

const TIMEOUT_STATUSES = [408, 504, 524];
const CONTEXT_OVERFLOW_PATTERN = /context[ _](length|size|window)|maximum context/i;

/** The `error` member of a response body or of a stream event. Ollama can send a bare string. */
export const upstreamErrorSchema = z.union([
  z.string().transform((message) => ({ message, code: undefined, metadata: undefined })),
  z.object({
    message: z.string().nullish(),
    code: z.union([z.number(), z.string()]).nullish(),
    metadata: z.object({ error_type: z.string().nullish() }).nullish(),
  }),
]);

export interface UpstreamFailure {
  status: number;
  error?: z.infer<typeof upstreamErrorSchema>;
  headers?: Record<string, string | string[] | undefined>;
}

/** OpenRouter lists `tools` for the model, but no provider that the key may use supports them. */
export class ToolsUnsupportedError extends ReplyError {
  constructor() {
    super('upstream_error', 'No upstream provider of the model supports tools');
  }
}

function getResetAt({ headers = {} }: UpstreamFailure, now: Date): Date | undefined {
  const candidates = [
    addSeconds(now, Number(headers['retry-after'])),
    new Date(Number(headers['x-ratelimit-reset'])),
  ];
  return candidates.find(isValid);
}

/**
 * Translates an upstream failure for the client. The upstream's message is not passed on, because
 * it can quote the prompt or describe the operator's account. For the same reason a 401, 402 or
 * 403, which concerns the server's key, is a plain `upstream_error`.
 */
export function toReplyError(failure: UpstreamFailure, now: Date): ReplyError {
  const { status, error } = failure;
  const details = [error?.message, error?.code, error?.metadata?.error_type].join(' ');

  if (status === 429 && details.includes('free-models-per-day')) {
    const nextUtcDay = startOfDay(addDays(now, 1, { in: utc }), { in: utc });
    const resetAt = getResetAt(failure, now) ?? nextUtcDay;
    return new ReplyError('daily_limit_reached', 'The upstream daily limit is reached', {
      resetAt,
    });
  }
  if (status === 429) {
    const resetAt = getResetAt(failure, now);
    return new ReplyError('rate_limited', 'The upstream rate limit is reached', { resetAt });
  }
  if (status === 404 && details.includes('tool use')) return new ToolsUnsupportedError();
  if (status === 413 || CONTEXT_OVERFLOW_PATTERN.test(details)) {
    return new ReplyError('prompt_too_long', 'The prompt exceeds the context of the model');
  }

  const cause = new Error(`The upstream responded with status ${status}`);
  return TIMEOUT_STATUSES.includes(status)
    ? new ReplyError('upstream_timeout', 'The upstream timed out', { cause })
    : new ReplyError('upstream_error', 'The upstream request failed', { cause });
}
