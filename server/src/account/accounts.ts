import { eq, sql } from 'drizzle-orm';
import { notifyTokensRevoked } from '../auth/access-tokens.js';
import type { DatabaseContext } from '../context.js';
import { cacheStatement } from '../db/cache-statement.js';
import { getOnlyRow, type Transaction } from '../db/database.js';
import { accounts, signInRequests, type AccountRow } from '../db/schema.js';
import { runTransaction } from '../db/transaction.js';
import { ApiError } from '../http/errors.js';
import { toBalance } from '../metering/balance.js';
import { getPeriod } from '../metering/period.js';
import type { PlanId } from '../plans/plans.js';
import type { Account } from './schemas.js';
import { updatePeriod, updatePlan } from './update-plan.js';

export class AccountNotFoundError extends ApiError {
  constructor(accountId: string) {
    super('unauthorized', `Account ${accountId} does not exist`);
  }
}

const isAccount = eq(accounts.id, sql.placeholder('id'));

const getLockStatement = cacheStatement((tx) =>
  tx.select().from(accounts).where(isAccount).for('no key update'),
);

const getTokenCountsStatement = cacheStatement((tx) =>
  tx
    .update(accounts)
    .set({
      allowanceUsedTokens: sql`${sql.placeholder('allowanceUsedTokens')}`,
      prepaidTokens: sql`${sql.placeholder('prepaidTokens')}`,
      totalOutputTokens: sql`${sql.placeholder('totalOutputTokens')}`,
    })
    .where(isAccount),
);

function isPlanReviewDue(account: AccountRow, now: Date): boolean {
  return account.planReviewAt !== null && account.planReviewAt <= now;
}

function isStale(account: AccountRow, now: Date): boolean {
  return isPlanReviewDue(account, now) || account.periodEnd <= now;
}

/** Writes the whole row, so the caller must hold the account's lock. */
export async function saveAccount(tx: Transaction, account: AccountRow): Promise<AccountRow> {
  const { id, ...columns } = account;
  await tx.update(accounts).set(columns).where(eq(accounts.id, id));
  return account;
}

/** Writes only the token counters. The caller must hold the account's lock. */
export async function saveTokenCounts(tx: Transaction, account: AccountRow): Promise<void> {
  await getTokenCountsStatement(tx).execute(account);
}

async function refreshAccount(tx: Transaction, row: AccountRow, now: Date): Promise<AccountRow> {
  const account = isPlanReviewDue(row, now) ? await updatePlan(tx, row, now) : row;
  return saveAccount(tx, account.periodEnd <= now ? updatePeriod(account, now) : account);
}

/**
 * Runs `action` in a transaction that holds the account's row lock, after applying any plan
 * expiry or period rollover that is due. Every change to a balance or a plan goes through here,
 * which serialises the changes across instances.
 */
export function withAccountLock<Result>(
  { db, getNow }: DatabaseContext,
  accountId: string,
  action: (tx: Transaction, account: AccountRow, now: Date) => Promise<Result>,
): Promise<Result> {
  return runTransaction(db, async (tx) => {
    const [row] = await getLockStatement(tx).execute({ id: accountId });
    if (!row) throw new AccountNotFoundError(accountId);

    const now = getNow();
    return action(tx, isStale(row, now) ? await refreshAccount(tx, row, now) : row, now);
  });
}

/** Returns the account as of now. It takes the lock only when an expiry or a rollover is due. */
export async function loadAccount(
  context: DatabaseContext,
  accountId: string,
): Promise<AccountRow> {
  const [row] = await context.db.select().from(accounts).where(eq(accounts.id, accountId));
  if (row && !isStale(row, context.getNow())) return row;
  return withAccountLock(context, accountId, (_tx, account) => Promise.resolve(account));
}

/** `email` must be normalised. The row's plan and period can be stale; see `loadAccount`. */
export async function findAccountByEmail(
  { db }: DatabaseContext,
  email: string,
): Promise<AccountRow | undefined> {
  const [row] = await db.select().from(accounts).where(eq(accounts.email, email));
  return row;
}

/** Returns the id of the account for `email`, which is created if it does not exist. */
export async function ensureAccount(context: DatabaseContext, email: string): Promise<string> {
  const now = context.getNow();
  const rows = await context.db
    .insert(accounts)
    .values({ email, createdAt: now, periodAnchor: now, ...getPeriod(now, now) })
    .onConflictDoUpdate({ target: accounts.email, set: { email } })
    .returning({ id: accounts.id });
  return getOnlyRow(rows).id;
}

/** Sets the plan that the account has without a purchase. A higher purchased plan prevails. */
export function grantPlan(
  context: DatabaseContext,
  accountId: string,
  grantedPlan: PlanId,
): Promise<AccountRow> {
  return withAccountLock(context, accountId, async (tx, account, now) =>
    saveAccount(tx, await updatePlan(tx, { ...account, grantedPlan }, now)),
  );
}

export function deleteAccount(context: DatabaseContext, accountId: string): Promise<void> {
  return withAccountLock(context, accountId, async (tx, account) => {
    await tx.delete(accounts).where(eq(accounts.id, accountId));
    await tx.delete(signInRequests).where(eq(signInRequests.email, account.email));
    await notifyTokensRevoked(tx, accountId);
  });
}

export function toAccount(account: AccountRow): Account {
  return {
    id: account.id,
    email: account.email,
    hasPassword: account.passwordHash !== null,
    plan: account.plan,
    billingPeriod: account.billingPeriod,
    planExpiresAt: account.planExpiresAt?.toISOString() ?? null,
    scheduledPlan: account.scheduledPlan ?? undefined,
    ...toBalance(account),
  };
}
