import { hash, verify } from '@node-rs/argon2';
import { eq, ne } from 'drizzle-orm';
import { findAccountByEmail, saveAccount, withAccountLock } from '../account/accounts.js';
import type { ServerContext } from '../context.js';
import { accessTokens } from '../db/schema.js';
import { ApiError } from '../http/errors.js';
import { revokeTokens } from './access-tokens.js';
import type { Principal } from './authenticate.js';
import type { Session } from './schemas.js';
import { createSession } from './sessions.js';

/** Argon2id with the library's defaults. NFKC makes equal input from different keyboards match. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

async function verifyPassword(passwordHash: string | null, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  // Hashing anyway keeps the response time from revealing whether the account exists.
  await hashPassword(password);
  return false;
}

export async function signInWithPassword(
  context: ServerContext,
  { email, password }: { email: string; password: string },
  clientIp: string,
): Promise<Session> {
  await context.rateLimiter.consumePermit('signInAttemptsPerIp', clientIp);
  const failurePermit = await context.rateLimiter.consumePermit(
    'passwordFailuresPerAddress',
    email,
  );

  const account = await findAccountByEmail(context, email);
  const isValid = await verifyPassword(account?.passwordHash ?? null, password);
  if (!account || !isValid) {
    throw new ApiError('invalid_credentials', 'The email or the password is wrong');
  }
  await failurePermit.releasePermit();
  return createSession(context, account.id);
}

/** Also revokes the account's other sessions. Paired devices stay. */
export async function setPassword(
  context: ServerContext,
  { accountId, tokenId }: Principal,
  password: string,
): Promise<void> {
  await context.rateLimiter.consumePermit('passwordChangesPerAccount', accountId);
  const passwordHash = await hashPassword(password);

  await withAccountLock(context, accountId, async (tx, account, now) => {
    await saveAccount(tx, { ...account, passwordHash });
    const isOtherSession = [eq(accessTokens.kind, 'session'), ne(accessTokens.id, tokenId)];
    await revokeTokens(tx, accountId, isOtherSession, now);
  });
}
