import { z } from 'zod';

import { SatchelError, type ErrorCode } from '@/types/SatchelError';

import { createLimitError } from '../createLimitError';
import { formatErrorDetail } from '../formatErrorDetail';

export const openRouterErrorSchema = z.object({
  /** The HTTP status. Some providers send a string inside a stream. */
  code: z.union([z.number(), z.string()]).nullish(),
  message: z.string().nullish(),
  metadata: z
    .object({ error_type: z.string().nullish(), limit_source: z.string().nullish() })
    .nullish(),
});

export type OpenRouterError = z.infer<typeof openRouterErrorSchema>;

const CODE_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  400: 'openrouter_refused',
  401: 'openrouter_key_rejected',
  402: 'openrouter_credit_exhausted',
  403: 'openrouter_refused',
  404: 'reply_model_unknown',
  410: 'reply_video_expired',
  413: 'reply_prompt_too_long',
  429: 'reply_rate_limited',
};

/** Causes that share a status with others. Each pattern matches the metadata or the message. */
const CODE_BY_CAUSE: [status: number, pattern: RegExp, code: ErrorCode][] = [
  [400, /context.length/i, 'reply_prompt_too_long'],
  [402, /in_flight_budget/, 'reply_rate_limited'],
  [402, /key.limit/i, 'openrouter_key_limit_reached'],
  [403, /key.limit/i, 'openrouter_key_limit_reached'],
  [404, /data policy/i, 'openrouter_data_policy'],
  [404, /tool use/i, 'openrouter_tools_unsupported'],
  [429, /per-day/, 'reply_daily_limit'],
];

function getResetAt(headers: Headers | undefined): number | null {
  const retryAfterSeconds = Number(headers?.get('Retry-After'));
  if (retryAfterSeconds > 0) return Date.now() + retryAfterSeconds * 1000;
  const resetAt = Number(headers?.get('X-RateLimit-Reset'));
  return resetAt > 0 ? resetAt : null;
}

/** Converts the error of a failed `response`, or one that arrived in the body of an HTTP 200. */
export function createOpenRouterError(error: OpenRouterError, response?: Response): SatchelError {
  const status = response?.status ?? Number(error.code);
  const cause = [error.metadata?.error_type, error.metadata?.limit_source, error.message].join(' ');
  const code =
    CODE_BY_CAUSE.find((rule) => rule[0] === status && rule[1].test(cause))?.[2] ??
    CODE_BY_STATUS[status] ??
    'reply_upstream_failed';
  const message = `OpenRouter failed with status ${status}`;
  if (code === 'reply_rate_limited' || code === 'reply_daily_limit') {
    return createLimitError(code, message, getResetAt(response?.headers));
  }
  if (code !== 'openrouter_refused') return new SatchelError(code, message);
  const detail = formatErrorDetail(error.message ?? `HTTP ${status}`);
  return new SatchelError(code, message, { params: { detail } });
}
