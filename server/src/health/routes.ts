import { createRoute, z } from '@hono/zod-openapi';
import { describeErrors, describeJsonResponse } from '../http/openapi.js';

export const getHealthRoute = createRoute({
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  summary: 'Check that the server reaches its database',
  responses: {
    200: describeJsonResponse(z.object({ status: z.literal('ok') }), 'The database answers.'),
    ...describeErrors('service_unavailable'),
  },
});
