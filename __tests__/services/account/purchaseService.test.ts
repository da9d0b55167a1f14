import { createTestAccount, PLAN_LIST } from '../../support/accountFixtures';
import { snapshotDevice } from '../../support/createTestAdapters';
import { waitUntil } from '../../support/waitUntil';
import {
  launchAccountServices,
  launchSignedIn,
  relaunchServices,
  signIn,
} from './launchAccountServices';

const { productId, tokens: packTokens } = PLAN_LIST.tokenPack;

test.each([
  ['paid', { status: 'paid' }, packTokens],
  ['pending', { status: 'pending' }, 0],
  ['cancelled', { status: 'cancelled' }, 0],
  ['failed', { status: 'failed', failure: { code: 'payment_failed' } }, 0],
  ['forged', { status: 'failed', failure: { code: 'invalid_receipt' } }, 0],
  ['unavailable', { status: 'unavailable' }, 0],
] as const)(
  'the outcome %s ends as %j with %i prepaid tokens',
  async (outcome, checkout, tokens) => {
    const { purchases, account, adapters } = await launchSignedIn();
    adapters.billing.setOutcome(outcome);

    await purchases.purchaseProduct(productId);

    expect(purchases.store.getState().checkout).toMatchObject(checkout);
    expect(account.store.getState().account?.prepaidTokens).toBe(tokens);
  },
);

test('ignores a second purchase while one is being paid', async () => {
  const { purchases, adapters, server } = await launchSignedIn();
  adapters.billing.setOutcome('paying');
  const firstPurchase = purchases.purchaseProduct(productId);

  await purchases.purchaseProduct(productId);
  adapters.billing.setOutcome('paid');
  await firstPurchase;

  expect(server.purchases).toHaveLength(1);
});

test('completes a pending purchase when the store approves it', async () => {
  const { purchases, account, adapters } = await launchSignedIn();
  adapters.billing.setOutcome('pending');
  await purchases.purchaseProduct(productId);

  adapters.billing.approvePendingPurchases();
  await waitUntil(() => purchases.store.getState().checkout?.status === 'paid');

  expect(account.store.getState().account?.prepaidTokens).toBe(packTokens);
});

describe('stored receipts', () => {
  test.each([
    ['paid', 0],
    ['forged', 0],
    ['pending', 1],
  ] as const)('the outcome %s leaves a receipt count of %i', async (outcome, receiptCount) => {
    const { purchases, adapters } = await launchSignedIn();
    adapters.billing.setOutcome(outcome);

    await purchases.purchaseProduct(productId);

    expect(purchases.store.getState().receipts).toHaveLength(receiptCount);
  });

  test('the transaction stays unfinished until the server responds', async () => {
    const { purchases, adapters, server } = await launchSignedIn();
    server.faults.set('POST /purchases', 'serverError');

    await purchases.purchaseProduct(productId);

    expect(purchases.store.getState().checkout?.status).toBe('unconfirmed');
    expect(adapters.billing.getFinishedTransactionIds()).toEqual([]);
  });

  test('a purchase is credited after a kill during verification', async () => {
    const { purchases, adapters, server, dispose } = await launchSignedIn();
    server.faults.set('POST /purchases', 'stall');
    void purchases.purchaseProduct(productId);
    await waitUntil(() => purchases.store.getState().checkout?.status === 'verifying');
    const deviceSnapshot = snapshotDevice(adapters);
    await dispose();
    server.faults.clear();

    const relaunched = await launchAccountServices(deviceSnapshot);
    await waitUntil(() => relaunched.purchases.store.getState().receipts.length === 0);

    expect(server.account.prepaidTokens).toBe(packTokens);
  });

  test('an unconfirmed checkout completes on the next attempt', async () => {
    const { purchases, account, adapters, server } = await launchSignedIn();
    server.faults.set('POST /purchases', 'lostResponse');
    await purchases.purchaseProduct(productId);
    server.faults.clear();

    adapters.lifecycle.emitEvent('foreground');
    await waitUntil(() => purchases.store.getState().checkout?.status === 'paid');

    expect(account.store.getState().account?.prepaidTokens).toBe(packTokens);
  });

  test('a receipt is not submitted for another account', async () => {
    const { purchases, account, server } = await launchSignedIn();
    server.faults.set('POST /purchases', 'serverError');
    await purchases.purchaseProduct(productId);
    await account.signOut();
    server.faults.clear();
    server.account = createTestAccount();

    await signIn(account);
    await purchases.refreshPurchases();

    expect(server.purchases).toEqual([]);
    expect(purchases.store.getState().receipts).toHaveLength(1);
  });
});

describe('restorePurchases', () => {
  test('submits the receipts that the store returns', async () => {
    const { purchases, adapters, server } = await launchSignedIn();
    await adapters.billing.purchase(productId, server.account.id);

    await purchases.restorePurchases();

    expect(purchases.store.getState().checkout?.status).toBe('restored');
    expect(server.account.prepaidTokens).toBe(packTokens);
  });

  test('reports that there is nothing to restore', async () => {
    const { purchases } = await launchSignedIn();

    await purchases.restorePurchases();

    expect(purchases.store.getState().checkout?.status).toBe('nothingToRestore');
  });

  test('reports receipts of another account', async () => {
    const { purchases, adapters } = await launchSignedIn();
    await adapters.billing.purchase(productId, 'another-account');

    await purchases.restorePurchases();

    expect(purchases.store.getState().checkout).toEqual({
      status: 'failed',
      failure: { code: 'receipt_account_mismatch' },
    });
  });
});

describe('refreshPurchases', () => {
  test('keeps the plans for an offline launch', async () => {
    const services = await launchSignedIn();
    await services.purchases.refreshPurchases();
    services.adapters.network.setAirplaneMode(true);

    const { purchases } = await relaunchServices(services);

    expect(purchases.store.getState().planList).toEqual(PLAN_LIST);
  });

  test('prevents payment in a store that the server cannot verify', async () => {
    const { purchases, adapters, server } = await launchSignedIn();
    server.planList = { ...PLAN_LIST, features: { ...PLAN_LIST.features, appStore: false } };
    await purchases.refreshPurchases();

    await purchases.purchaseProduct(productId);

    expect(purchases.store.getState().checkout?.status).toBe('unavailable');
    expect(await adapters.billing.restore()).toEqual([]);
  });
});
