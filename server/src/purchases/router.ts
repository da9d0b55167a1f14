import { toAccount } from '../account/accounts.js';
import { requireSession } from '../http/require-principal.js';
import { createRouter } from '../http/router.js';
import {
  listPurchases,
  receiveAppStoreNotification,
  submitReceipt,
  toPurchase,
} from './purchases.js';
import {
  listPurchasesRoute,
  receiveAppStoreNotificationRoute,
  submitPurchaseRoute,
} from './routes.js';

export const purchasesRouter = createRouter()
  .openapi(submitPurchaseRoute, async (c) => {
    const { accountId } = await requireSession(c);
    const { purchase, account } = await submitReceipt(
      c.var.context,
      accountId,
      c.req.valid('json'),
    );
    return c.json({ purchase: toPurchase(purchase), account: toAccount(account) }, 200);
  })
  .openapi(listPurchasesRoute, async (c) => {
    const { accountId } = await requireSession(c);
    return c.json({ purchases: await listPurchases(c.var.context, accountId) }, 200);
  })
  .openapi(receiveAppStoreNotificationRoute, async (c) => {
    await receiveAppStoreNotification(c.var.context, c.req.valid('json').signedPayload);
    return c.body(null, 200);
  });
