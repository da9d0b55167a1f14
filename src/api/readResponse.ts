import { SatchelError, type ErrorCode } from '@/types/SatchelError';

import type { components } from './schema';

type Schemas = components['schemas'];

const APP_CODE_BY_SERVER_CODE: Record<Schemas['ErrorCode'], ErrorCode> = {
  invalid_request: 'request_rejected',
  invalid_code: 'invalid_code',
  invalid_phone_number: 'invalid_phone_number',
  unauthorized: 'session_expired',
  invalid_credentials: 'invalid_credentials',
  forbidden: 'request_rejected',
  plan_required: 'paid_plan_required',
  not_found: 'resource_not_found',
  receipt_account_mismatch: 'receipt_account_mismatch',
  payload_too_large: 'request_rejected',
  invalid_receipt: 'invalid_receipt',
  rate_limited: 'too_many_attempts',
  internal_error: 'server_error',
  feature_unavailable: 'feature_unavailable',
  service_unavailable: 'server_error',
};

/** A proxy or a captive portal may answer with any body, so `error.error` can be missing. */
type ApiResult<Data> = { data?: Data; error?: Partial<Schemas['ErrorBody']>; response: Response };

function createResponseError({ error: body, response }: ApiResult<unknown>): SatchelError {
  const error = body?.error;
  const code = (error && APP_CODE_BY_SERVER_CODE[error.code]) ?? 'server_error';
  const message = `HTTP ${response.status}: ${error?.message ?? response.url}`;
  if (code === 'too_many_attempts' && error?.resetAt) {
    const params = { resetAt: Date.parse(error.resetAt) };
    return new SatchelError('too_many_attempts_until', message, { params });
  }
  return new SatchelError(code, message);
}

/** Returns the data of a 2xx response. Throws a SatchelError for every other outcome. */
export async function readResponse<Data>(call: Promise<ApiResult<Data>>): Promise<Data> {
  const result = await call.catch((cause: unknown) => {
    if (cause instanceof SatchelError) throw cause;
    throw new SatchelError('server_unreachable', 'response body is incomplete or not JSON', {
      cause,
    });
  });
  if (!result.response.ok) throw createResponseError(result);
  return result.data as Data;
}
