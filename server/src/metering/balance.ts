import type { Balance } from '../account/schemas.js';
import type { AccountRow } from '../db/schema.js';
import { MINIMUM_REPLY_TOKENS, PLANS } from '../plans/plans.js';

export interface Charge {
  chargedAllowanceTokens: number;
  chargedPrepaidTokens: number;
}

export const NO_CHARGE: Charge = { chargedAllowanceTokens: 0, chargedPrepaidTokens: 0 };

/** Never negative, although a downgrade can leave more tokens used than the plan allows. */
export function getUnusedAllowanceTokens(account: AccountRow): number {
  return Math.max(0, PLANS[account.plan].allowanceTokens - account.allowanceUsedTokens);
}

/** Splits `tokens` into allowance first, then prepaid. Any excess is not charged. */
export function splitCharge(
  tokens: number,
  unusedAllowanceTokens: number,
  prepaidTokens: number,
): Charge {
  const chargedAllowanceTokens = Math.min(tokens, unusedAllowanceTokens);
  const chargedPrepaidTokens = Math.min(tokens - chargedAllowanceTokens, prepaidTokens);
  return { chargedAllowanceTokens, chargedPrepaidTokens };
}

export function addUsage(account: AccountRow, outputTokens: number, charge: Charge): AccountRow {
  return {
    ...account,
    allowanceUsedTokens: account.allowanceUsedTokens + charge.chargedAllowanceTokens,
    prepaidTokens: account.prepaidTokens - charge.chargedPrepaidTokens,
    totalOutputTokens: account.totalOutputTokens + outputTokens,
  };
}

export function toBalance(account: AccountRow): Balance {
  return {
    periodStart: account.periodStart.toISOString(),
    periodEnd: account.periodEnd.toISOString(),
    allowanceTokens: PLANS[account.plan].allowanceTokens,
    allowanceUsedTokens: account.allowanceUsedTokens,
    prepaidTokens: account.prepaidTokens,
    remainingTokens: getUnusedAllowanceTokens(account) + account.prepaidTokens,
    minimumReplyTokens: MINIMUM_REPLY_TOKENS,
    totalOutputTokens: account.totalOutputTokens,
  };
}
