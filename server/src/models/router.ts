import { compress } from 'hono/compress';
import { etag } from 'hono/etag';
import { createRouter } from '../http/router.js';
import { listModelsRoute } from './routes.js';

export const modelsRouter = createRouter();

modelsRouter.use(listModelsRoute.path, compress(), etag({ weak: true }));
modelsRouter.openapi(listModelsRoute, async (c) => {
  c.header('Cache-Control', 'no-cache');
  return c.json({ models: await c.var.context.catalog.listModels() }, 200);
});
