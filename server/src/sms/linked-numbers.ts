import { and, eq, type SQL } from 'drizzle-orm';
import { loadAccount } from '../account/accounts.js';
import { isNotRevoked } from '../auth/access-tokens.js';
import type { DatabaseContext } from '../context.js';
import { accessTokens } from '../db/schema.js';

export const isSmsDevice = eq(accessTokens.kind, 'sms');

export function isLinkedTo(phoneNumber: string): SQL | undefined {
  return and(isSmsDevice, isNotRevoked, eq(accessTokens.label, phoneNumber));
}

/** Returns the id of the account that has verified `phoneNumber`, and records the use. */
export async function authenticateNumber(
  context: DatabaseContext,
  phoneNumber: string,
): Promise<string | undefined> {
  const [device] = await context.db.select().from(accessTokens).where(isLinkedTo(phoneNumber));
  if (!device) return undefined;

  // Loading applies a downgrade that is due, which revokes this device.
  await loadAccount(context, device.accountId);
  const { rowCount } = await context.db
    .update(accessTokens)
    .set({ lastUsedAt: context.getNow() })
    .where(and(eq(accessTokens.id, device.id), isNotRevoked));
  return rowCount === 1 ? device.accountId : undefined;
}
