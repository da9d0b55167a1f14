import type { components } from '@/api/schema';
import type { ErrorFrame } from '@/api/serverFrameSchema';
import { SatchelError, type ErrorCode } from '@/types/SatchelError';

import { createLimitError } from '../createLimitError';

const APP_CODE_BY_FRAME_CODE = new Map<string, ErrorCode>(
  Object.entries({
    plan_required: 'reply_plan_required',
    insufficient_tokens: 'reply_tokens_exhausted',
    balance_reserved: 'reply_tokens_reserved',
    prompt_too_long: 'reply_prompt_too_long',
    key_required: 'openrouter_key_missing',
    daily_limit_reached: 'reply_daily_limit',
    rate_limited: 'reply_rate_limited',
    duplicate_request: 'reply_request_rejected',
    conversation_busy: 'reply_request_rejected',
    unknown_model: 'reply_model_unknown',
    invalid_frame: 'reply_request_rejected',
    upstream_timeout: 'reply_timeout',
    upstream_error: 'reply_upstream_failed',
    service_unavailable: 'server_error',
  } satisfies Record<components['schemas']['ReplyErrorCode'], ErrorCode>),
);

export function createFrameError(frame: ErrorFrame): SatchelError {
  const code = APP_CODE_BY_FRAME_CODE.get(frame.code) ?? 'server_error';
  const message = `${frame.code}: ${frame.message}`;
  if (code === 'reply_rate_limited' || code === 'reply_daily_limit') {
    return createLimitError(code, message, frame.resetAt ? Date.parse(frame.resetAt) : null);
  }
  return new SatchelError(code, message);
}
