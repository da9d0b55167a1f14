import { loadAccount, toAccount } from '../account/accounts.js';
import type { DatabaseContext } from '../context.js';
import { issueToken } from './access-tokens.js';
import type { Session } from './schemas.js';

export async function createSession(context: DatabaseContext, accountId: string): Promise<Session> {
  const account = await loadAccount(context, accountId);
  const { token } = await issueToken(context.db, {
    accountId,
    kind: 'session',
    createdAt: context.getNow(),
  });
  return { sessionToken: token, account: toAccount(account) };
}
