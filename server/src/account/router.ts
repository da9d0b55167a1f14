import { setPassword } from '../auth/passwords.js';
import { requirePrincipal, requireSession } from '../http/require-principal.js';
import { createRouter } from '../http/router.js';
import { deleteAccount, loadAccount, toAccount } from './accounts.js';
import { deleteAccountRoute, getAccountRoute, setPasswordRoute } from './routes.js';

export const accountRouter = createRouter()
  .openapi(getAccountRoute, async (c) => {
    const { accountId } = await requirePrincipal(c);
    return c.json(toAccount(await loadAccount(c.var.context, accountId)), 200);
  })
  .openapi(deleteAccountRoute, async (c) => {
    const { accountId } = await requireSession(c);
    await deleteAccount(c.var.context, accountId);
    return c.body(null, 204);
  })
  .openapi(setPasswordRoute, async (c) => {
    await setPassword(c.var.context, await requireSession(c), c.req.valid('json').password);
    return c.body(null, 204);
  });
