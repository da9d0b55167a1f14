import { createRoute, z } from '@hono/zod-openapi';
import { newPasswordSchema } from '../auth/schemas.js';
import {
  BEARER_SECURITY,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
} from '../http/openapi.js';
import { accountSchema } from './schemas.js';

export const getAccountRoute = createRoute({
  method: 'get',
  path: '/account',
  operationId: 'getAccount',
  summary: 'Read the account and its balance',
  security: BEARER_SECURITY,
  responses: {
    200: describeJsonResponse(accountSchema, 'The account.'),
    ...describeErrors('unauthorized'),
  },
});

export const deleteAccountRoute = createRoute({
  method: 'delete',
  path: '/account',
  operationId: 'deleteAccount',
  summary: 'Delete the account and all its data',
  security: BEARER_SECURITY,
  responses: {
    204: { description: 'The account is deleted.' },
    ...describeErrors('unauthorized', 'forbidden'),
  },
});

export const setPasswordRoute = createRoute({
  method: 'put',
  path: '/account/password',
  operationId: 'setPassword',
  summary: 'Set the password and end the other sessions',
  security: BEARER_SECURITY,
  request: { body: describeJsonBody(z.object({ password: newPasswordSchema })) },
  responses: {
    204: { description: 'The password is set.' },
    ...describeErrors('invalid_request', 'unauthorized', 'forbidden', 'rate_limited'),
  },
});
