import { describe, expect, test } from 'vitest';
import { submitFakeReceipt, submitReceipt } from '../support/purchases.js';
import { startTestServer, type TestUser } from '../support/server.js';
import { spendTokens } from '../support/usage.js';

const TRANSACTION_ID = 'transaction-1';

async function createUser(): Promise<TestUser> {
  return (await startTestServer()).createUser();
}

async function getPrepaidTokens(user: TestUser): Promise<number> {
  return (await user.api.getAccount()).prepaidTokens;
}

describe('a token pack', () => {
  test('is credited once for ten concurrent submissions', async () => {
    const user = await createUser();

    await Promise.all(
      Array.from({ length: 10 }, () => submitFakeReceipt(user, { transactionId: TRANSACTION_ID })),
    );

    expect(await getPrepaidTokens(user)).toBe(1_000_000);
  });

  test.each(['pending', 'failed', 'refunded'] as const)(
    'that is %s credits nothing',
    async (status) => {
      const { body } = await submitFakeReceipt(await createUser(), { status });

      expect(body).toMatchObject({ purchase: { status }, account: { prepaidTokens: 0 } });
    },
  );

  test('is credited when it changes from pending to paid', async () => {
    const user = await createUser();
    await submitFakeReceipt(user, { transactionId: TRANSACTION_ID, status: 'pending' });

    await submitFakeReceipt(user, { transactionId: TRANSACTION_ID, status: 'paid' });

    expect(await getPrepaidTokens(user)).toBe(1_000_000);
  });

  test('of another account is refused', async () => {
    const server = await startTestServer();
    const [buyer, otherUser] = await Promise.all([server.createUser(), server.createUser()]);

    const { body } = await submitFakeReceipt(otherUser, { accountId: buyer.id });

    expect(body.error?.code).toBe('receipt_account_mismatch');
    expect(await getPrepaidTokens(otherUser)).toBe(0);
  });

  test('of an unknown product is refused', async () => {
    const { body } = await submitFakeReceipt(await createUser(), { productId: 'other.product' });

    expect(body.error?.code).toBe('invalid_receipt');
  });

  test('from an unconfigured store is refused', async () => {
    const user = await (await startTestServer({ storeVerifiers: {} })).createUser();

    expect((await submitReceipt(user, 'google_play', 'token')).body.error?.code).toBe(
      'feature_unavailable',
    );
  });

  test.each([
    ['first', 400_000, 1_000_000],
    ['first', 1_200_000, 800_000],
    ['second', 400_000, 600_000],
    ['second', 1_200_000, 0],
  ])(
    'refunded as the %s of two, after %i tokens were spent, leaves %i',
    async (refundedId, spentTokens, expectedTokens) => {
      const user = await createUser();
      await submitFakeReceipt(user, { transactionId: 'first' });
      await submitFakeReceipt(user, { transactionId: 'second' });
      await spendTokens(user, spentTokens);

      await submitFakeReceipt(user, { transactionId: refundedId, status: 'refunded' });

      expect(await getPrepaidTokens(user)).toBe(expectedTokens);
    },
  );

  test('is not credited again by a replay after its refund', async () => {
    const user = await createUser();
    await submitFakeReceipt(user, { transactionId: TRANSACTION_ID });
    await submitFakeReceipt(user, { transactionId: TRANSACTION_ID, status: 'refunded' });

    await submitFakeReceipt(user, { transactionId: TRANSACTION_ID });

    expect(await getPrepaidTokens(user)).toBe(0);
  });
});

describe('a subscription', () => {
  test('that is pending grants no plan', async () => {
    const receipt = { productId: 'satchel.pro.monthly', status: 'pending' } as const;

    expect((await submitFakeReceipt(await createUser(), receipt)).body.account.plan).toBe('free');
  });

  test('upgrade applies immediately and keeps the tokens used', async () => {
    const server = await startTestServer();
    const user = await server.createUser();
    await submitFakeReceipt(user, { productId: 'satchel.starter.monthly' });
    await spendTokens(user, 250_000);
    server.clock.advanceTime({ days: 10 });

    const { body } = await submitFakeReceipt(user, { productId: 'satchel.pro.monthly' });

    expect(body.account).toMatchObject({ plan: 'pro', remainingTokens: 1_750_000 });
  });

  test('downgrade waits for the end of the paid term', async () => {
    const server = await startTestServer();
    const user = await server.createUser();
    await submitFakeReceipt(user, { productId: 'satchel.pro.monthly' });

    const { body } = await submitFakeReceipt(user, { productId: 'satchel.starter.annual' });
    server.clock.advanceTime({ months: 1, days: 1 });

    expect(body.account).toMatchObject({ plan: 'pro', scheduledPlan: 'starter' });
    expect((await user.api.getAccount()).plan).toBe('starter');
  });

  test('expiry returns to the free plan and keeps prepaid tokens', async () => {
    const server = await startTestServer();
    const user = await server.createUser({ prepaidTokens: 500 });
    await submitFakeReceipt(user, { productId: 'satchel.pro.monthly' });

    server.clock.advanceTime({ months: 1, days: 1 });

    expect(await user.api.getAccount()).toMatchObject({
      plan: 'free',
      planExpiresAt: null,
      remainingTokens: 500,
    });
  });
});

test("the history lists only the account's purchases, newest first", async () => {
  const server = await startTestServer();
  const [user, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
  await submitFakeReceipt(user, { productId: 'satchel.pro.annual' });
  await submitFakeReceipt(otherUser);
  await submitFakeReceipt(user, { status: 'pending' });

  expect((await user.api.sendRequest('GET /purchases')).body).toMatchObject({
    purchases: [
      { tokens: 1_000_000, amountMinor: 999, currency: 'USD', status: 'pending' },
      { plan: 'pro', billingPeriod: 'annual', amountMinor: 14_990, status: 'paid' },
    ],
  });
});
