import { createRoute, z } from '@hono/zod-openapi';
import { describeJsonResponse } from '../http/openapi.js';
import { modelSchema } from './schemas.js';

export const listModelsRoute = createRoute({
  method: 'get',
  path: '/models',
  operationId: 'listModels',
  summary: 'List hosted models, OpenRouter models and GGUF downloads',
  responses: {
    200: describeJsonResponse(z.object({ models: z.array(modelSchema) }), 'Carries an ETag.'),
    304: { description: 'The ETag in If-None-Match is current.' },
  },
});
