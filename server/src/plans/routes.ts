import { createRoute } from '@hono/zod-openapi';
import { describeJsonResponse } from '../http/openapi.js';
import { planListSchema } from './schemas.js';

export const listPlansRoute = createRoute({
  method: 'get',
  path: '/plans',
  operationId: 'listPlans',
  summary: 'List plans, prices and configured features',
  responses: { 200: describeJsonResponse(planListSchema, 'Plans in ascending order.') },
});
