import { and, eq, sql } from 'drizzle-orm';
import { loadAccount } from '../account/accounts.js';
import type { DatabaseContext } from '../context.js';
import { cacheStatement } from '../db/cache-statement.js';
import { accessTokens, type AccessTokenRow } from '../db/schema.js';
import { hashSecret } from '../lib/secrets.js';
import { filterActiveTokenIds, isNotRevoked, revokeTokens } from './access-tokens.js';

const LAST_USE_RESOLUTION_MS = 60_000;

/** The caller that a token identifies. */
export interface Principal {
  accountId: string;
  tokenId: string;
  kind: AccessTokenRow['kind'];
}

const getTokenStatement = cacheStatement((db) =>
  db
    .select({
      tokenId: accessTokens.id,
      accountId: accessTokens.accountId,
      kind: accessTokens.kind,
      lastUsedAt: accessTokens.lastUsedAt,
    })
    .from(accessTokens)
    .where(and(eq(accessTokens.tokenHash, sql.placeholder('tokenHash')), isNotRevoked)),
);

/** Returns undefined for an unknown or revoked token. */
export async function authenticateToken(
  context: DatabaseContext,
  token: string,
): Promise<Principal | undefined> {
  const { db } = context;
  const [row] = await getTokenStatement(db).execute({ tokenHash: hashSecret(token) });
  if (!row) return undefined;

  const { lastUsedAt, ...principal } = row;
  if (principal.kind === 'session') return principal;

  // Loading applies a downgrade that is due, which revokes this device token.
  await loadAccount(context, principal.accountId);
  const activeTokenIds = await filterActiveTokenIds(db, [principal.tokenId]);
  if (activeTokenIds.size === 0) return undefined;

  const now = context.getNow();
  if (!lastUsedAt || now.getTime() - lastUsedAt.getTime() >= LAST_USE_RESOLUTION_MS) {
    await db
      .update(accessTokens)
      .set({ lastUsedAt: now })
      .where(eq(accessTokens.id, principal.tokenId));
  }
  return principal;
}

export async function signOut(
  { db, getNow }: DatabaseContext,
  principal: Principal,
): Promise<void> {
  await revokeTokens(db, principal.accountId, [eq(accessTokens.id, principal.tokenId)], getNow());
}
