import { and, desc, eq } from 'drizzle-orm';
import { loadAccount } from '../account/accounts.js';
import { isDevice, isNotRevoked, revokeTokens } from '../auth/access-tokens.js';
import type { Principal } from '../auth/authenticate.js';
import type { DatabaseContext } from '../context.js';
import { accessTokens, type AccessTokenRow, type AccountRow } from '../db/schema.js';
import { ApiError } from '../http/errors.js';
import type { Device } from './schemas.js';

export function requirePaidPlan(account: AccountRow): void {
  if (account.plan === 'free') throw new ApiError('plan_required', 'Devices need a paid plan');
}

export function toDevice(row: AccessTokenRow): Device {
  return {
    id: row.id,
    label: row.label,
    kind: row.kind === 'sms' ? 'sms' : 'cli',
    createdAt: row.createdAt.toISOString(),
    lastUsedAt: row.lastUsedAt?.toISOString() ?? null,
  };
}

export async function listDevices(context: DatabaseContext, accountId: string): Promise<Device[]> {
  // Loading applies a downgrade that is due, which revokes the devices.
  await loadAccount(context, accountId);
  const rows = await context.db
    .select()
    .from(accessTokens)
    .where(and(eq(accessTokens.accountId, accountId), isDevice, isNotRevoked))
    .orderBy(desc(accessTokens.createdAt));
  return rows.map(toDevice);
}

export async function revokeDevice(
  { db, getNow }: DatabaseContext,
  { accountId, tokenId, kind }: Principal,
  deviceId: string,
): Promise<void> {
  if (kind !== 'session' && deviceId !== tokenId) {
    throw new ApiError('forbidden', 'A device token may revoke only itself');
  }
  const conditions = [eq(accessTokens.id, deviceId), isDevice];
  const revokedCount = await revokeTokens(db, accountId, conditions, getNow());
  if (revokedCount === 0) throw new ApiError('not_found', `Device ${deviceId} does not exist`);
}
