import { createRoute, z } from '@hono/zod-openapi';
import {
  BEARER_SECURITY,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
} from '../http/openapi.js';
import { emailSchema, passwordSignInSchema, sessionSchema, signInProofSchema } from './schemas.js';

export const requestMagicLinkRoute = createRoute({
  method: 'post',
  path: '/auth/magic-link',
  operationId: 'requestMagicLink',
  summary: 'Mail a sign-in link and an 8-digit code',
  request: { body: describeJsonBody(z.object({ email: emailSchema })) },
  responses: {
    202: describeJsonResponse(
      z.object({ expiresAt: z.iso.datetime() }),
      'The mail is sent, whether or not the account exists. Earlier links and codes are void.',
    ),
    ...describeErrors(
      'invalid_request',
      'rate_limited',
      'feature_unavailable',
      'service_unavailable',
    ),
  },
});

export const verifySignInRoute = createRoute({
  method: 'post',
  path: '/auth/verify',
  operationId: 'verifySignIn',
  summary: 'Exchange a link token or a code for a session',
  request: { body: describeJsonBody(signInProofSchema) },
  responses: {
    200: describeJsonResponse(sessionSchema, 'Signed in. A missing account is created.'),
    ...describeErrors('invalid_request', 'invalid_code', 'rate_limited'),
  },
});

export const signInWithPasswordRoute = createRoute({
  method: 'post',
  path: '/auth/password',
  operationId: 'signInWithPassword',
  summary: 'Sign in with a password',
  request: { body: describeJsonBody(passwordSignInSchema) },
  responses: {
    200: describeJsonResponse(sessionSchema, 'Signed in.'),
    ...describeErrors('invalid_request', 'invalid_credentials', 'rate_limited'),
  },
});

export const signOutRoute = createRoute({
  method: 'post',
  path: '/auth/sign-out',
  operationId: 'signOut',
  summary: 'Revoke the calling session or device token',
  security: BEARER_SECURITY,
  responses: {
    204: { description: 'The token is revoked.' },
    ...describeErrors('unauthorized'),
  },
});
