import { createRoute, z } from '@hono/zod-openapi';
import {
  BEARER_SECURITY,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
} from '../http/openapi.js';
import { deviceSchema } from './schemas.js';

export const createPairingCodeRoute = createRoute({
  method: 'post',
  path: '/devices/pair',
  operationId: 'createPairingCode',
  summary: 'Create a single-use pairing code for the CLI',
  security: BEARER_SECURITY,
  responses: {
    200: describeJsonResponse(
      z.object({ code: z.string().describe('XXXX-XXXX'), expiresAt: z.iso.datetime() }),
      "The code replaces the account's previous one.",
    ),
    ...describeErrors('unauthorized', 'forbidden', 'plan_required', 'rate_limited'),
  },
});

export const claimDeviceRoute = createRoute({
  method: 'post',
  path: '/devices/claim',
  operationId: 'claimDevice',
  summary: 'Exchange a pairing code for a device token',
  request: {
    body: describeJsonBody(
      z.object({
        code: z.string().min(1).max(32).describe('Case, spaces and hyphens are ignored.'),
        label: z
          .string()
          .trim()
          .min(1)
          .max(100)
          .refine((label) => !/\p{Cc}/u.test(label), 'label must not contain control characters'),
      }),
    ),
  },
  responses: {
    200: describeJsonResponse(
      z.object({ deviceToken: z.string(), device: deviceSchema }),
      'The device is paired.',
    ),
    ...describeErrors('invalid_request', 'invalid_code', 'plan_required', 'rate_limited'),
  },
});

export const listDevicesRoute = createRoute({
  method: 'get',
  path: '/devices',
  operationId: 'listDevices',
  summary: 'List the devices that are not revoked',
  security: BEARER_SECURITY,
  responses: {
    200: describeJsonResponse(
      z.object({
        devices: z.array(deviceSchema),
        smsNumber: z.string().nullable().describe("The SMS bridge's number, if configured."),
      }),
      'Newest first.',
    ),
    ...describeErrors('unauthorized', 'forbidden'),
  },
});

export const revokeDeviceRoute = createRoute({
  method: 'delete',
  path: '/devices/{id}',
  operationId: 'revokeDevice',
  summary: 'Revoke a device and close its sockets',
  description: 'A device token may revoke only itself.',
  security: BEARER_SECURITY,
  request: { params: z.object({ id: z.uuid() }) },
  responses: {
    204: { description: 'The device is revoked.' },
    ...describeErrors('invalid_request', 'unauthorized', 'forbidden', 'not_found'),
  },
});
