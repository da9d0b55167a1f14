import { randomUUID } from 'node:crypto';
import { and, eq, isNotNull } from 'drizzle-orm';
import { z } from 'zod';
import {
  ensureAccount,
  findAccountByEmail,
  grantPlan,
  saveAccount,
  withAccountLock,
} from '../src/account/accounts.js';
import { hashPassword } from '../src/auth/passwords.js';
import type { Session } from '../src/auth/schemas.js';
import { createSession } from '../src/auth/sessions.js';
import type { DatabaseContext } from '../src/context.js';
import { purchases, type AccountRow } from '../src/db/schema.js';
import { PLAN_IDS } from '../src/plans/plans.js';

export const TEST_PASSWORD = 'satchel-dev';
export const TEST_LOGINS = PLAN_IDS.map((plan) => ({ plan, email: `${plan}@satchel.test` }));

export const accountStateSchema = z.object({
  plan: z.enum(PLAN_IDS).optional(),
  usedTokens: z.int().min(0).optional(),
  prepaidTokens: z.int().min(0).optional(),
});

export type AccountState = z.infer<typeof accountStateSchema>;
export type TestAccount = Session & { email: string; password: string };

const testPasswordHash = await hashPassword(TEST_PASSWORD);

/** Writes the balance directly, outside the ledger. A `plan` also ends purchased subscriptions. */
export async function setAccountState(
  context: DatabaseContext,
  accountId: string,
  { plan, usedTokens, prepaidTokens }: AccountState,
): Promise<AccountRow> {
  if (plan) {
    await context.db
      .update(purchases)
      .set({ expiresAt: context.getNow() })
      .where(and(eq(purchases.accountId, accountId), isNotNull(purchases.plan)));
    await grantPlan(context, accountId, plan);
  }
  return withAccountLock(context, accountId, (tx, account) =>
    saveAccount(tx, {
      ...account,
      allowanceUsedTokens: usedTokens ?? account.allowanceUsedTokens,
      prepaidTokens: prepaidTokens ?? account.prepaidTokens,
    }),
  );
}

export async function createTestAccount(
  context: DatabaseContext,
  state: AccountState = {},
  email = `user-${randomUUID().slice(0, 8)}@satchel.test`,
): Promise<TestAccount> {
  const accountId = await ensureAccount(context, email);
  await withAccountLock(context, accountId, (tx, account) =>
    saveAccount(tx, { ...account, passwordHash: testPasswordHash }),
  );
  await setAccountState(context, accountId, state);
  return { email, password: TEST_PASSWORD, ...(await createSession(context, accountId)) };
}

/** Creates the missing test logins and leaves existing ones as they are. */
export async function createTestLogins(context: DatabaseContext): Promise<void> {
  for (const { plan, email } of TEST_LOGINS) {
    if (!(await findAccountByEmail(context, email)))
      await createTestAccount(context, { plan }, email);
  }
}
