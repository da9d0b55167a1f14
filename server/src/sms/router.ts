import { ApiError } from '../http/errors.js';
import { createRouter } from '../http/router.js';
import { confirmSmsVerificationRoute, requestSmsVerificationRoute } from './routes.js';

function rejectUnconfigured(): never {
  throw new ApiError('feature_unavailable', 'SMPP_URL is not configured');
}

export const smsRouter = createRouter()
  .openapi(requestSmsVerificationRoute, rejectUnconfigured)
  .openapi(confirmSmsVerificationRoute, rejectUnconfigured);
