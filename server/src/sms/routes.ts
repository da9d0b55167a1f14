import { createRoute, z } from '@hono/zod-openapi';
import { deviceSchema } from '../devices/schemas.js';
import {
  BEARER_SECURITY,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
} from '../http/openapi.js';

export const requestSmsVerificationRoute = createRoute({
  method: 'post',
  path: '/sms/verification',
  operationId: 'requestSmsVerification',
  summary: 'Text a 6-digit code to a phone number',
  security: BEARER_SECURITY,
  request: {
    body: describeJsonBody(
      z.object({ phoneNumber: z.string().max(40).describe('With its country calling code.') }),
    ),
  },
  responses: {
    202: describeJsonResponse(
      z.object({ phoneNumber: z.string().describe('E.164'), expiresAt: z.iso.datetime() }),
      'The code is sent.',
    ),
    ...describeErrors(
      'invalid_request',
      'invalid_phone_number',
      'unauthorized',
      'forbidden',
      'plan_required',
      'rate_limited',
      'feature_unavailable',
      'service_unavailable',
    ),
  },
});

export const confirmSmsVerificationRoute = createRoute({
  method: 'post',
  path: '/sms/confirmation',
  operationId: 'confirmSmsVerification',
  summary: 'Link the phone number that received the code',
  security: BEARER_SECURITY,
  request: { body: describeJsonBody(z.object({ code: z.string().min(1).max(32) })) },
  responses: {
    200: describeJsonResponse(
      z.object({ device: deviceSchema, smsNumber: z.string() }),
      "The number replaces the account's previous one.",
    ),
    ...describeErrors(
      'invalid_request',
      'invalid_code',
      'unauthorized',
      'forbidden',
      'plan_required',
      'rate_limited',
      'feature_unavailable',
    ),
  },
});
