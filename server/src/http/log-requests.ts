import { createMiddleware } from 'hono/factory';
import type { AppEnv } from './router.js';

/** Logs the path without its query string, which can hold a sign-in token. */
export const logRequests = createMiddleware<AppEnv>(async (c, next) => {
  const startedAtMs = performance.now();
  c.set('logger', c.var.context.logger.child({ requestId: c.var.requestId }));
  await next();
  const durationMs = Math.round(performance.now() - startedAtMs);
  c.var.logger.info(
    { method: c.req.method, path: c.req.path, status: c.res.status, durationMs },
    'request',
  );
});
