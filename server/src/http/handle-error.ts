import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { ApiError, STATUS_BY_ERROR_CODE, type ErrorBody } from './errors.js';
import type { AppEnv } from './router.js';

export function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError(error.status === 403 ? 'forbidden' : 'invalid_request', error.message);
  }
  return new ApiError('internal_error', 'Internal server error', { cause: error });
}

/** Logs the underlying error, if there is one. The client never sees it. */
export function logFailure({ code, message, cause }: ApiError, c: Context<AppEnv>): void {
  const level = STATUS_BY_ERROR_CODE[code] >= 500 ? 'error' : 'warn';
  if (cause) c.var.logger[level]({ err: cause, code }, message);
}

export function handleError(error: Error, c: Context<AppEnv>): Response {
  const apiError = toApiError(error);
  logFailure(apiError, c);

  const { code, message, resetAt } = apiError;
  if (resetAt) {
    const delayMs = resetAt.getTime() - c.var.context.getNow().getTime();
    c.header('Retry-After', String(Math.ceil(delayMs / 1000)));
  }
  const body: ErrorBody = { error: { code, message, resetAt: resetAt?.toISOString() } };
  return c.json(body, STATUS_BY_ERROR_CODE[code]);
}
