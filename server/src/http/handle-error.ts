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

export function handleError(error: Error, c: Context<AppEnv>): Response {
  const { code, message, resetAt, cause } = toApiError(error);
  const status = STATUS_BY_ERROR_CODE[code];
  if (cause) c.var.logger[status >= 500 ? 'error' : 'warn']({ err: cause, code }, message);

  if (resetAt) {
    const delayMs = resetAt.getTime() - c.var.context.getNow().getTime();
    c.header('Retry-After', String(Math.ceil(delayMs / 1000)));
  }
  const body: ErrorBody = { error: { code, message, resetAt: resetAt?.toISOString() } };
  return c.json(body, status);
}
