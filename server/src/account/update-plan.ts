import { and, eq, inArray } from 'drizzle-orm';
import { revokeDevices } from '../auth/access-tokens.js';
import type { Transaction } from '../db/database.js';
import { purchases, type AccountRow, type PurchaseRow } from '../db/schema.js';
import { getPeriod } from '../metering/period.js';
import { resolveEntitlement, type Term } from '../plans/entitlement.js';
import { comparePlans } from '../plans/plans.js';

/** A refunded term covers no time, but it still ends the term that it replaced. */
function toTerm(purchase: PurchaseRow): Term | undefined {
  const { plan, billingPeriod, subscriptionId, startsAt, expiresAt } = purchase;
  if (!plan || !billingPeriod || !subscriptionId || !startsAt || !expiresAt) return undefined;

  const term = { ...purchase, plan, billingPeriod, subscriptionId, startsAt, expiresAt };
  if (purchase.status !== 'refunded') return term;
  return { ...term, expiresAt: startsAt, graceExpiresAt: null };
}

async function listTerms(tx: Transaction, accountId: string): Promise<Term[]> {
  const rows = await tx
    .select()
    .from(purchases)
    .where(
      and(eq(purchases.accountId, accountId), inArray(purchases.status, ['paid', 'refunded'])),
    );
  return rows.flatMap((row) => toTerm(row) ?? []);
}

/** Moves the account to the period that contains `now`. Unused allowance does not carry over. */
export function updatePeriod(account: AccountRow, now: Date): AccountRow {
  const period = getPeriod(account.periodAnchor, now);
  if (period.periodStart.getTime() === account.periodStart.getTime()) return account;
  return { ...account, ...period, allowanceUsedTokens: 0 };
}

/**
 * Derives the plan from the grant and the purchases, and revokes all devices on a downgrade. The
 * caller holds the account's lock and saves the result.
 */
export async function updatePlan(
  tx: Transaction,
  account: AccountRow,
  now: Date,
): Promise<AccountRow> {
  const terms = await listTerms(tx, account.id);
  const { startsAt, ...entitlement } = resolveEntitlement(terms, account.grantedPlan, now);
  const updatedAccount = { ...account, ...entitlement };

  if (comparePlans(entitlement.plan, account.plan) < 0) await revokeDevices(tx, account.id, now);
  if (account.plan !== 'free' || entitlement.plan === 'free') return updatedAccount;
  return updatePeriod({ ...updatedAccount, periodAnchor: startsAt ?? now }, now);
}
