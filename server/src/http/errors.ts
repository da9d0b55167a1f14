import { z } from '@hono/zod-openapi';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

export const errorCodeSchema = z
  .enum([
    'invalid_request',
    'invalid_code',
    'invalid_phone_number',
    'unauthorized',
    'invalid_credentials',
    'forbidden',
    'plan_required',
    'not_found',
    'receipt_account_mismatch',
    'payload_too_large',
    'invalid_receipt',
    'rate_limited',
    'internal_error',
    'feature_unavailable',
    'service_unavailable',
  ])
  .openapi('ErrorCode');

export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorBodySchema = z
  .object({
    error: z.object({
      code: errorCodeSchema,
      message: z.string(),
      resetAt: z.iso.datetime().optional().describe('When the exceeded limit resets.'),
    }),
  })
  .openapi('ErrorBody');

export type ErrorBody = z.infer<typeof errorBodySchema>;

export const STATUS_BY_ERROR_CODE: Record<ErrorCode, ContentfulStatusCode> = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_phone_number: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  forbidden: 403,
  plan_required: 403,
  not_found: 404,
  receipt_account_mismatch: 409,
  payload_too_large: 413,
  invalid_receipt: 422,
  rate_limited: 429,
  internal_error: 500,
  feature_unavailable: 503,
  service_unavailable: 503,
};

/** A failure whose code and message are safe to send to the client. */
export class ApiError extends Error {
  readonly resetAt?: Date;

  constructor(
    readonly code: ErrorCode,
    message: string,
    options: { resetAt?: Date; cause?: unknown } = {},
  ) {
    super(message, options);
    this.resetAt = options.resetAt;
  }
}
