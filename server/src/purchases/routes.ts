import { createRoute, z } from '@hono/zod-openapi';
import { accountSchema } from '../account/schemas.js';
import {
  BEARER_SECURITY,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
} from '../http/openapi.js';
import { purchaseSchema, storeSchema } from './schemas.js';

export const submitPurchaseRoute = createRoute({
  method: 'post',
  path: '/purchases',
  operationId: 'submitPurchase',
  summary: 'Verify a store receipt and credit it once',
  security: BEARER_SECURITY,
  request: {
    body: describeJsonBody(
      z.object({
        store: storeSchema,
        receipt: z
          .string()
          .min(1)
          .max(32_768)
          .describe('App Store: the signed transaction. Google Play: the purchase token.'),
      }),
    ),
  },
  responses: {
    200: describeJsonResponse(
      z.object({ purchase: purchaseSchema, account: accountSchema }),
      'The receipt is recorded. Submit it again later while its status is pending.',
    ),
    ...describeErrors(
      'invalid_request',
      'unauthorized',
      'forbidden',
      'receipt_account_mismatch',
      'invalid_receipt',
      'rate_limited',
      'feature_unavailable',
      'service_unavailable',
    ),
  },
});

export const listPurchasesRoute = createRoute({
  method: 'get',
  path: '/purchases',
  operationId: 'listPurchases',
  summary: 'List purchases',
  security: BEARER_SECURITY,
  responses: {
    200: describeJsonResponse(z.object({ purchases: z.array(purchaseSchema) }), 'Newest first.'),
    ...describeErrors('unauthorized', 'forbidden'),
  },
});

export const receiveAppStoreNotificationRoute = createRoute({
  method: 'post',
  path: '/purchases/app-store/notifications',
  operationId: 'receiveAppStoreNotification',
  summary: 'Receive an App Store Server Notification (version 2)',
  request: { body: describeJsonBody(z.object({ signedPayload: z.string().min(1) })) },
  responses: {
    200: { description: 'The notification is applied, or needs no action.' },
    ...describeErrors('invalid_request', 'invalid_receipt', 'feature_unavailable'),
  },
});
