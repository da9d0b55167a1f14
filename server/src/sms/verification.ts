import { addMinutes } from 'date-fns';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { loadAccount, withAccountLock } from '../account/accounts.js';
import { revokeTokens } from '../auth/access-tokens.js';
import type { ServerContext } from '../context.js';
import { getOnlyRow } from '../db/database.js';
import { accessTokens, smsVerifications } from '../db/schema.js';
import { requirePaidPlan, toDevice } from '../devices/devices.js';
import type { Device } from '../devices/schemas.js';
import { ApiError } from '../http/errors.js';
import { DIGITS, generateCode, hashSecret, normalizeCode } from '../lib/secrets.js';
import { isLinkedTo, isSmsDevice } from './linked-numbers.js';
import { formatCodeNotice } from './notices.js';
import { hasOptedOut } from './opt-outs.js';
import type { SmppClient } from './smpp-client.js';

const CODE_LENGTH = 6;
const LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
// Few, because the app is waiting for the response.
const SEND_RETRY_COUNT = 2;

function requireSmppClient({ smppClient }: ServerContext): SmppClient {
  if (!smppClient) throw new ApiError('feature_unavailable', 'SMPP_URL is not configured');
  return smppClient;
}

async function parseRecipient(context: ServerContext, input: string): Promise<string> {
  const phoneNumber = parsePhoneNumberFromString(input);
  if (!phoneNumber?.isValid()) {
    throw new ApiError('invalid_phone_number', 'phoneNumber is not a valid international number');
  }
  if (await hasOptedOut(context, phoneNumber.number)) {
    throw new ApiError('invalid_phone_number', 'phoneNumber has sent STOP and must send START');
  }
  return phoneNumber.number;
}

/** Texts a code that replaces the account's earlier one. */
export async function sendVerificationCode(
  context: ServerContext,
  { accountId, input, clientIp }: { accountId: string; input: string; clientIp: string },
): Promise<{ phoneNumber: string; expiresAt: Date }> {
  requirePaidPlan(await loadAccount(context, accountId));
  const smppClient = requireSmppClient(context);
  const phoneNumber = await parseRecipient(context, input);
  await context.rateLimiter.consumePermit('smsCodesPerIp', clientIp);
  await context.rateLimiter.consumePermit('smsCodesPerAccount', accountId);
  await context.rateLimiter.consumePermit('smsCodesPerNumber', phoneNumber);

  const code = generateCode(DIGITS, CODE_LENGTH);
  const expiresAt = addMinutes(context.getNow(), LIFETIME_MINUTES);
  const values = { phoneNumber, codeHash: hashSecret(code), attemptCount: 0, expiresAt };
  await context.db
    .insert(smsVerifications)
    .values({ accountId, ...values })
    .onConflictDoUpdate({ target: smsVerifications.accountId, set: values });

  try {
    await smppClient.sendText(
      phoneNumber,
      formatCodeNotice(code, LIFETIME_MINUTES),
      SEND_RETRY_COUNT,
    );
  } catch (error) {
    const message = 'The SMS center did not accept the text';
    throw new ApiError('service_unavailable', message, { cause: error });
  }
  return { phoneNumber, expiresAt };
}

/** Links the number. It is unlinked from any other account, since carriers reassign numbers. */
export async function confirmVerificationCode(
  context: ServerContext,
  { accountId, code, clientIp }: { accountId: string; code: string; clientIp: string },
): Promise<{ device: Device; smsNumber: string }> {
  await context.rateLimiter.consumePermit('smsConfirmationsPerIp', clientIp);
  const smsNumber = requireSmppClient(context).phoneNumber;
  const isOwnVerification = eq(smsVerifications.accountId, accountId);
  const [verification] = await context.db
    .update(smsVerifications)
    .set({ attemptCount: sql`${smsVerifications.attemptCount} + 1` })
    .where(
      and(
        isOwnVerification,
        lt(smsVerifications.attemptCount, MAX_ATTEMPT_COUNT),
        gt(smsVerifications.expiresAt, context.getNow()),
      ),
    )
    .returning();
  if (verification?.codeHash !== hashSecret(normalizeCode(code))) {
    throw new ApiError('invalid_code', 'The code is wrong, used or expired');
  }

  return withAccountLock(context, accountId, async (tx, account, now) => {
    requirePaidPlan(account);
    const { phoneNumber } = verification;
    await tx.delete(smsVerifications).where(isOwnVerification);
    await revokeTokens(tx, accountId, [isSmsDevice], now);
    await tx.update(accessTokens).set({ revokedAt: now }).where(isLinkedTo(phoneNumber));
    const rows = await tx
      .insert(accessTokens)
      .values({ accountId, kind: 'sms', label: phoneNumber, createdAt: now })
      .returning();
    return { device: toDevice(getOnlyRow(rows)), smsNumber };
  });
}
