import { addMinutes } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';
import { withAccountLock } from '../account/accounts.js';
import { issueToken } from '../auth/access-tokens.js';
import type { ServerContext } from '../context.js';
import { pairingCodes } from '../db/schema.js';
import { ApiError } from '../http/errors.js';
import { generateCode, hashSecret, normalizeCode } from '../lib/secrets.js';
import { requirePaidPlan, toDevice } from './devices.js';
import type { Device } from './schemas.js';

// Without 0, 1, I, L and O, which are easily confused.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_GROUP_LENGTH = 4;
const LIFETIME_MINUTES = 10;

export async function createPairingCode(
  context: ServerContext,
  accountId: string,
  clientIp: string,
): Promise<{ code: string; expiresAt: Date }> {
  await context.rateLimiter.consumePermit('pairingCodesPerIp', clientIp);
  await context.rateLimiter.consumePermit('pairingCodesPerAccount', accountId);
  const generateGroup = () => generateCode(CODE_ALPHABET, CODE_GROUP_LENGTH);
  const code = `${generateGroup()}-${generateGroup()}`;

  return withAccountLock(context, accountId, async (tx, account, now) => {
    requirePaidPlan(account);
    const expiresAt = addMinutes(now, LIFETIME_MINUTES);
    const values = { codeHash: hashSecret(normalizeCode(code)), expiresAt };
    await tx
      .insert(pairingCodes)
      .values({ accountId, ...values })
      .onConflictDoUpdate({ target: pairingCodes.accountId, set: values });
    return { code, expiresAt };
  });
}

export async function claimDevice(
  context: ServerContext,
  { code, label }: { code: string; label: string },
  clientIp: string,
): Promise<{ deviceToken: string; device: Device }> {
  await context.rateLimiter.consumePermit('pairingClaimsPerIp', clientIp);
  const [claimed] = await context.db
    .delete(pairingCodes)
    .where(
      and(
        eq(pairingCodes.codeHash, hashSecret(normalizeCode(code))),
        gt(pairingCodes.expiresAt, context.getNow()),
      ),
    )
    .returning({ accountId: pairingCodes.accountId });
  if (!claimed) throw new ApiError('invalid_code', 'The pairing code is wrong, used or expired');

  // The lock keeps a concurrent downgrade from missing the new token.
  const { accountId } = claimed;
  return withAccountLock(context, accountId, async (tx, account, now) => {
    requirePaidPlan(account);
    const { token, row } = await issueToken(tx, { accountId, kind: 'cli', label, createdAt: now });
    return { deviceToken: token, device: toDevice(row) };
  });
}
