import { createI18n } from '@/i18n/createI18n';
import { translateFailure } from '@/i18n/errorMessages';
import { SatchelError, type ErrorCode } from '@/types/SatchelError';

import { CliError, type ErrorCategory } from './CliError';
import { MESSAGE_LOCALE } from './terminal';

/** The other codes describe a failure of the model or of its reply. */
const CATEGORY_BY_CODE: Partial<Record<ErrorCode, ErrorCategory>> = {
  message_too_long: 'usage',
  reply_prompt_too_long: 'usage',
  request_rejected: 'usage',
  invalid_code: 'authentication',
  session_expired: 'authentication',
  paid_plan_required: 'limit',
  reply_plan_required: 'limit',
  reply_tokens_exhausted: 'limit',
  reply_tokens_reserved: 'limit',
  reply_daily_limit: 'limit',
  reply_daily_limit_until: 'limit',
  reply_rate_limited: 'limit',
  reply_rate_limited_until: 'limit',
  too_many_attempts: 'limit',
  too_many_attempts_until: 'limit',
  reply_interrupted: 'network',
  server_error: 'network',
  server_timeout: 'network',
  server_unreachable: 'network',
  file_render_failed: 'file',
};

/** Replaces the app's texts that refer to its own screens or to models on the phone. */
const TEXT_BY_CODE: Partial<Record<ErrorCode, string>> = {
  session_expired:
    'This computer is no longer paired: its token was revoked, or your plan no longer includes ' +
    'the command-line tool. On a paid plan, get a new code in Settings > Devices & CLI.',
  missing_capability:
    'This model can’t make $t(transcripts:mediaOutputs.{{kind}}). Run "satchel models" and choose one that can with --model.',
  reply_tokens_exhausted:
    'You’re out of hosted tokens. Buy tokens in the app, or choose a free model with --model.',
  reply_rate_limited: 'Too many requests. Try again in a moment.',
  reply_rate_limited_until: 'Too many requests. Try again at {{resetAt}}.',
  reply_daily_limit: 'Today’s limit for free models is used up.',
  reply_daily_limit_until: 'Today’s limit for free models is used up. It resets at {{resetAt}}.',
};

export function toCliError(error: unknown): CliError {
  if (error instanceof CliError) return error;
  if (!(error instanceof SatchelError)) {
    return new CliError('unexpected', error instanceof Error ? `${error.stack}` : String(error));
  }
  // The renderer wraps a failure of `printHtml`, whose own text says what to do.
  if (error.cause instanceof CliError) return error.cause;
  const i18n = createI18n(MESSAGE_LOCALE);
  i18n.addResources(MESSAGE_LOCALE, 'errors', TEXT_BY_CODE);
  const text = translateFailure(i18n.t, MESSAGE_LOCALE, error);
  return new CliError(CATEGORY_BY_CODE[error.code] ?? 'model', text, { cause: error });
}
