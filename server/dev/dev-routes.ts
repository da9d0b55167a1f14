import { Hono, type Context } from 'hono';
import { toAccount } from '../src/account/accounts.js';
import { ApiError } from '../src/http/errors.js';
import { formatIssues, type AppEnv } from '../src/http/router.js';
import { createInboxRoutes } from './inbox/inbox-routes.js';
import type { MailInbox } from './inbox/mail-inbox.js';
import { previewCors } from './preview-cors.js';
import type { SmsCenter } from './sms/sms-center.js';
import { createSmsRoutes } from './sms/sms-routes.js';
import {
  accountStateSchema,
  createTestAccount,
  setAccountState,
  type AccountState,
} from './test-accounts.js';

async function readAccountState(c: Context<AppEnv>): Promise<AccountState> {
  const result = accountStateSchema.safeParse(await c.req.json());
  if (!result.success) throw new ApiError('invalid_request', formatIssues(result.error.issues));
  return result.data;
}

export function createDevRoutes(inbox: MailInbox, smsCenter: SmsCenter): Hono<AppEnv> {
  return new Hono<AppEnv>()
    .use(previewCors)
    .route('/dev/inbox', createInboxRoutes(inbox))
    .route('/dev/sms', createSmsRoutes(smsCenter))
    .post('/dev/accounts', async (c) => {
      return c.json(await createTestAccount(c.var.context, await readAccountState(c)));
    })
    .patch('/dev/accounts/:id', async (c) => {
      const state = await readAccountState(c);
      const account = await setAccountState(c.var.context, c.req.param('id'), state);
      return c.json({ account: toAccount(account) });
    });
}
