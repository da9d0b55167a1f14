import { sql } from 'drizzle-orm';
import { ApiError } from '../http/errors.js';
import { createRouter } from '../http/router.js';
import { getHealthRoute } from './routes.js';

export const healthRouter = createRouter().openapi(getHealthRoute, async (c) => {
  try {
    await c.var.context.db.execute(sql`select 1`);
  } catch (error) {
    throw new ApiError('service_unavailable', 'The database query failed', { cause: error });
  }
  return c.json({ status: 'ok' as const }, 200);
});
