import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { runMaintenance } from '../../src/maintenance.js';
import { START_TIME, TestClock } from '../support/clock.js';
import { submitReceipt } from '../support/purchases.js';
import { startTestServer } from '../support/server.js';
import { startMockGooglePlay } from './mock-google-play.js';

const PURCHASE_TOKEN = 'token.1';
const FIRST_EXPIRY = '2027-02-15T12:00:00.000Z';
const SECOND_EXPIRY = '2027-03-15T12:00:00.000Z';

async function startGooglePlay() {
  const clock = new TestClock();
  const store = await startMockGooglePlay(clock);
  const { environment } = store;
  const server = await startTestServer({ clock, environment, storeVerifiers: undefined });
  const user = await server.createUser();

  function setPack(fields: object = {}): void {
    const defaults = {
      purchaseState: 0,
      consumptionState: 0,
      obfuscatedExternalAccountId: user.id,
    };
    store.packByToken.set(PURCHASE_TOKEN, { ...defaults, ...fields });
  }

  function setSubscription(
    state: string,
    itemFields = {},
    fields = {},
    token = PURCHASE_TOKEN,
  ): void {
    const item = { productId: 'satchel.pro.monthly', expiryTime: FIRST_EXPIRY };
    store.subscriptionByToken.set(token, {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      startTime: START_TIME,
      externalAccountIdentifiers: { obfuscatedExternalAccountId: user.id },
      lineItems: [{ ...item, latestSuccessfulOrderId: 'order-1', ...itemFields }],
      ...fields,
    });
  }

  async function getAccountAfterMaintenance(isoTime: string) {
    clock.setTime(isoTime);
    await runMaintenance(server.context);
    return user.api.getAccount();
  }

  const submitToken = (token = PURCHASE_TOKEN) => submitReceipt(user, 'google_play', token);
  return { store, clock, user, setPack, setSubscription, submitToken, getAccountAfterMaintenance };
}

describe('a pack', () => {
  test('is credited and then consumed', async () => {
    const { store, setPack, submitToken } = await startGooglePlay();
    setPack();

    const { body } = await submitToken();

    expect(body.account.prepaidTokens).toBe(1_000_000);
    expect(store.postedPaths).toEqual([
      `products/satchel.tokens.1m/tokens/${PURCHASE_TOKEN}:consume`,
    ]);
  });

  test.each([
    [1, 'failed'],
    [2, 'pending'],
  ])(
    'in purchaseState %i is %s, and neither credited nor consumed',
    async (purchaseState, status) => {
      const { store, setPack, submitToken } = await startGooglePlay();
      setPack({ purchaseState });

      const { body } = await submitToken();

      expect(body).toMatchObject({ purchase: { status }, account: { prepaidTokens: 0 } });
      expect(store.postedPaths).toEqual([]);
    },
  );

  test.each([
    [{ purchaseType: 0 }, 'invalid_receipt'],
    [{ obfuscatedExternalAccountId: randomUUID() }, 'receipt_account_mismatch'],
  ])('with %o gives %s', async (fields, code) => {
    const { setPack, submitToken } = await startGooglePlay();
    setPack(fields);

    expect((await submitToken()).body.error?.code).toBe(code);
  });

  test.each(['unknown', '..', `unknown/../${PURCHASE_TOKEN}`])(
    'with token "%s" is refused',
    async (token) => {
      const { setPack, submitToken } = await startGooglePlay();
      setPack();

      expect((await submitToken(token)).body.error?.code).toBe('invalid_receipt');
    },
  );

  test('gives service_unavailable while the store is down', async () => {
    const { store, submitToken } = await startGooglePlay();
    store.failingMethods = ['GET'];

    expect((await submitToken()).body.error?.code).toBe('service_unavailable');
  });

  test('is consumed by a retry after consuming failed, and credited once', async () => {
    const { store, setPack, submitToken } = await startGooglePlay();
    setPack();
    store.failingMethods = ['POST'];
    await submitToken();
    store.failingMethods = [];

    const { body } = await submitToken();

    expect(body.account.prepaidTokens).toBe(1_000_000);
    expect(store.postedPaths).toHaveLength(1);
  });

  test('is debited when a later page of the voided purchases contains it', async () => {
    const { store, setPack, submitToken, getAccountAfterMaintenance } = await startGooglePlay();
    setPack();
    await submitToken();

    store.voidedPurchases = ['other', PURCHASE_TOKEN].map((purchaseToken) => ({
      purchaseToken,
      orderId: 'o',
    }));

    expect((await getAccountAfterMaintenance(START_TIME)).prepaidTokens).toBe(0);
  });
});

describe('a subscription', () => {
  test('is granted and then acknowledged', async () => {
    const { store, setSubscription, submitToken } = await startGooglePlay();
    setSubscription('ACTIVE');

    const { body } = await submitToken();

    expect(body.account).toMatchObject({ plan: 'pro', planExpiresAt: FIRST_EXPIRY });
    expect(store.postedPaths).toEqual([
      `subscriptions/satchel.pro.monthly/tokens/${PURCHASE_TOKEN}:acknowledge`,
    ]);
  });

  test.each([
    ['IN_GRACE_PERIOD', 'pro'],
    ['CANCELED', 'pro'],
    ['PENDING', 'free'],
    ['ON_HOLD', 'free'],
    ['PAUSED', 'free'],
    ['EXPIRED', 'free'],
    ['PENDING_PURCHASE_CANCELED', 'free'],
  ])('in state %s gives plan %s', async (state, expectedPlan) => {
    const { setSubscription, submitToken } = await startGooglePlay();
    setSubscription(state);

    expect((await submitToken()).body.account.plan).toBe(expectedPlan);
  });

  test('that was pending is listed once after its payment', async () => {
    const { user, setSubscription, submitToken } = await startGooglePlay();
    setSubscription('PENDING', { latestSuccessfulOrderId: undefined, expiryTime: undefined });
    await submitToken();

    setSubscription('ACTIVE');
    await submitToken();

    expect((await user.api.sendRequest('GET /purchases')).body).toMatchObject({
      purchases: [{ status: 'paid' }],
    });
  });

  test('is extended when the check at expiry finds a renewal', async () => {
    const { setSubscription, submitToken, getAccountAfterMaintenance } = await startGooglePlay();
    setSubscription('ACTIVE');
    await submitToken();

    setSubscription('ACTIVE', { expiryTime: SECOND_EXPIRY, latestSuccessfulOrderId: 'order-2' });

    expect(await getAccountAfterMaintenance(FIRST_EXPIRY)).toMatchObject({
      plan: 'pro',
      planExpiresAt: SECOND_EXPIRY,
    });
  });

  test('ends when the check at expiry finds no renewal', async () => {
    const { setSubscription, submitToken, getAccountAfterMaintenance } = await startGooglePlay();
    setSubscription('ACTIVE');
    await submitToken();

    setSubscription('EXPIRED');

    expect((await getAccountAfterMaintenance(FIRST_EXPIRY)).plan).toBe('free');
  });

  test.each([
    ['2027-02-16T11:59Z', 'pro'],
    ['2027-02-16T12:00Z', 'free'],
  ])('that cannot be checked since its expiry has at %s plan %s', async (isoTime, expectedPlan) => {
    const { store, setSubscription, submitToken, getAccountAfterMaintenance } =
      await startGooglePlay();
    setSubscription('ACTIVE');
    await submitToken();

    store.failingMethods = ['GET'];

    expect((await getAccountAfterMaintenance(isoTime)).plan).toBe(expectedPlan);
  });

  test('ends the purchase that linkedPurchaseToken names', async () => {
    const { clock, setSubscription, submitToken } = await startGooglePlay();
    setSubscription('ACTIVE');
    await submitToken();
    clock.advanceTime({ days: 1 });
    const item = { productId: 'satchel.starter.monthly', latestSuccessfulOrderId: 'order-2' };
    setSubscription(
      'ACTIVE',
      item,
      { linkedPurchaseToken: PURCHASE_TOKEN, startTime: clock.getNow() },
      'next',
    );

    expect((await submitToken('next')).body.account.plan).toBe('starter');
  });

  test('ends when the voided purchases contain its order', async () => {
    const { store, setSubscription, submitToken, getAccountAfterMaintenance } =
      await startGooglePlay();
    setSubscription('ACTIVE');
    await submitToken();

    store.voidedPurchases = [{ purchaseToken: PURCHASE_TOKEN, orderId: 'order-1' }];

    expect((await getAccountAfterMaintenance(START_TIME)).plan).toBe('free');
  });
});
