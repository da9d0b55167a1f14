import { createRoute, z } from '@hono/zod-openapi';
import { accountSchema } from '../account/schemas.js';
import {
  BEARER_SECURITY,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
} from '../http/openapi.js';
import { dailyUsageSchema, usageEventSchema } from './schemas.js';

const MAX_EVENT_COUNT = 500;
const MAX_UTC_OFFSET_MINUTES = 14 * 60;

export const uploadUsageRoute = createRoute({
  method: 'post',
  path: '/usage',
  operationId: 'uploadUsage',
  summary: 'Upload usage events',
  security: BEARER_SECURITY,
  request: {
    body: describeJsonBody(z.object({ events: z.array(usageEventSchema).max(MAX_EVENT_COUNT) })),
  },
  responses: {
    200: describeJsonResponse(
      z.object({
        acceptedIds: z.array(z.string()).describe('Stored events, duplicates included.'),
        rejectedIds: z.array(z.string()).describe('Invalid events; a retry cannot succeed.'),
        account: accountSchema,
      }),
      'The batch is processed.',
    ),
    ...describeErrors(
      'invalid_request',
      'unauthorized',
      'forbidden',
      'payload_too_large',
      'rate_limited',
    ),
  },
});

export const getUsageRoute = createRoute({
  method: 'get',
  path: '/usage',
  operationId: 'getUsage',
  summary: 'Read daily totals by model source',
  security: BEARER_SECURITY,
  request: {
    query: z.object({
      dayCount: z.coerce.number().int().min(1).max(366).default(30),
      utcOffsetMinutes: z.coerce
        .number()
        .int()
        .min(-MAX_UTC_OFFSET_MINUTES)
        .max(MAX_UTC_OFFSET_MINUTES)
        .default(0)
        .describe('Offset of the day boundary; positive east of UTC.'),
    }),
  },
  responses: {
    200: describeJsonResponse(
      z.object({ days: z.array(dailyUsageSchema) }),
      'One entry per day, oldest first, ending today.',
    ),
    ...describeErrors('invalid_request', 'unauthorized'),
  },
});
