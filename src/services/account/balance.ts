import { addMonths } from 'date-fns/addMonths';

import type { Account } from '@/types/account';

const LOW_ALLOWANCE_RATIO = 0.9;

export function hasPaidPlan(account: Account | null): boolean {
  return account !== null && account.plan !== 'free';
}

/**
 * Applies the rollover that the server will apply on its next read: a full allowance, and the same
 * prepaid tokens. Returns the same object while its period lasts.
 */
export function rollOverAccount(account: Account, nowMs: number): Account {
  const periodStart = new Date(account.periodStart);
  const periodEnd = new Date(account.periodEnd);
  if (nowMs < periodEnd.getTime()) return account;

  // A short month clamps one of the two dates, so the later day of the month is the billing day.
  const anchor = periodStart.getUTCDate() > periodEnd.getUTCDate() ? periodStart : periodEnd;
  let monthCount = 1;
  while (addMonths(anchor, monthCount).getTime() <= nowMs) monthCount += 1;
  return {
    ...account,
    periodStart: addMonths(anchor, monthCount - 1).toISOString(),
    periodEnd: addMonths(anchor, monthCount).toISOString(),
    allowanceUsedTokens: 0,
    remainingTokens: account.allowanceTokens + account.prepaidTokens,
  };
}

/** Whether the stored balance covers a hosted request. */
export function hasReplyTokens(account: Account): boolean {
  return rollOverAccount(account, Date.now()).remainingTokens >= account.minimumReplyTokens;
}

/** Whether 90% or more of the period's allowance is used. */
export function isAllowanceLow(account: Account | null): boolean {
  if (account === null || account.allowanceTokens === 0) return false;
  const { allowanceUsedTokens, allowanceTokens } = rollOverAccount(account, Date.now());
  return allowanceUsedTokens >= allowanceTokens * LOW_ALLOWANCE_RATIO;
}
