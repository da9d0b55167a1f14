import { toAccount } from '../account/accounts.js';
import { requirePrincipal, requireSession } from '../http/require-principal.js';
import { createRouter } from '../http/router.js';
import { getDailyUsage } from './daily-usage.js';
import { recordUsage } from './record-usage.js';
import { getUsageRoute, uploadUsageRoute } from './routes.js';

export const usageRouter = createRouter()
  .openapi(uploadUsageRoute, async (c) => {
    const { context } = c.var;
    const { accountId } = await requireSession(c);
    await context.rateLimiter.consumePermit('usageUploadsPerAccount', accountId);
    const result = await recordUsage(context, accountId, c.req.valid('json').events);
    return c.json({ ...result, account: toAccount(result.account) }, 200);
  })
  .openapi(getUsageRoute, async (c) => {
    const { accountId } = await requirePrincipal(c);
    const days = await getDailyUsage(c.var.context, accountId, c.req.valid('query'));
    return c.json({ days }, 200);
  });
