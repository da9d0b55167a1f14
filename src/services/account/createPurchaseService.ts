import type { Adapters } from '@/adapters/Adapters';
import type { Receipt } from '@/adapters/Billing';
import { readResponse } from '@/api/readResponse';
import { createPurchaseStore, type Checkout } from '@/store/purchaseStore';
import type { Purchase } from '@/types/account';
import { toFailure, type Failure } from '@/types/SatchelError';

import type { AccountService } from './AccountService';
import { createReceiptQueue } from './createReceiptQueue';
import type { SyncTaskContext } from './createSyncTask';
import { subscribeToAccountChange } from './subscribeToAccountChange';
import type { PurchaseService } from './PurchaseService';

const PAYMENT_FAILED: Checkout = { status: 'failed', failure: { code: 'payment_failed' } };
const FEATURE_BY_STORE_NAME = { app_store: 'appStore', google_play: 'googlePlay' } as const;

function isCheckoutInProgress(checkout: Checkout | null): boolean {
  return checkout !== null && ['paying', 'verifying', 'restoring'].includes(checkout.status);
}

function getCheckoutForPurchase({ transactionId }: Receipt, purchase: Purchase): Checkout {
  if (purchase.status === 'paid') return { status: 'paid', purchase };
  return purchase.status === 'pending' ? { status: 'pending', transactionId } : PAYMENT_FAILED;
}

export function createPurchaseService(
  context: SyncTaskContext & { adapters: Pick<Adapters, 'billing' | 'keyValue'> },
  { account }: { account: Pick<AccountService, 'store' | 'api' | 'getAccountId' | 'applyAccount'> },
): PurchaseService {
  const { billing, keyValue } = context.adapters;
  const store = createPurchaseStore(keyValue);
  const { submitReceipts } = createReceiptQueue(context, {
    store,
    account,
    billing,
    onRecorded: handleRecorded,
    onRefused: handleRefused,
  });

  function setCheckout(checkout: Checkout | null): void {
    store.setState({ checkout });
  }

  function isAwaitingReceipt(receipt: Receipt): boolean {
    const { checkout } = store.getState();
    if (checkout === null || !('transactionId' in checkout)) return false;
    return checkout.transactionId === receipt.transactionId;
  }

  function handleRecorded(receipt: Receipt, purchase: Purchase): void {
    if (receipt.accountId !== account.getAccountId()) return;
    const otherPurchases = store.getState().history.filter(({ id }) => id !== purchase.id);
    const history = [purchase, ...otherPurchases].sort(
      (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt),
    );
    store.setState({ history });
    if (isAwaitingReceipt(receipt)) setCheckout(getCheckoutForPurchase(receipt, purchase));
  }

  function handleRefused(receipt: Receipt, failure: Failure): void {
    const isRestoring = store.getState().checkout?.status === 'restoring';
    if (isRestoring || isAwaitingReceipt(receipt)) setCheckout({ status: 'failed', failure });
  }

  async function payForProduct(productId: string, accountId: string): Promise<void> {
    setCheckout({ status: 'paying' });
    const result = await billing.purchase(productId, accountId);
    if (result.status === 'failed') return setCheckout(PAYMENT_FAILED);
    if (result.status !== 'completed') return setCheckout({ status: result.status });

    const { transactionId } = result.receipt;
    setCheckout({ status: 'verifying', transactionId });
    await submitReceipts([result.receipt]);
    if (store.getState().checkout?.status !== 'verifying') return;
    setCheckout({ status: 'unconfirmed', transactionId });
  }

  async function restoreReceipts(accountId: string): Promise<void> {
    setCheckout({ status: 'restoring' });
    const receipts = await billing.restore();
    if (receipts.length === 0) return setCheckout({ status: 'nothingToRestore' });
    const ownReceipts = receipts.filter((receipt) => receipt.accountId === accountId);
    if (ownReceipts.length === 0) {
      return setCheckout({ status: 'failed', failure: { code: 'receipt_account_mismatch' } });
    }

    await submitReceipts(ownReceipts);
    const { checkout, receipts: storedReceipts } = store.getState();
    if (checkout?.status !== 'restoring') return;
    const isComplete = ownReceipts.every((receipt) => !storedReceipts.includes(receipt));
    setCheckout({ status: isComplete ? 'restored' : 'unconfirmed' });
  }

  async function runCheckout(steps: (accountId: string) => Promise<void>): Promise<void> {
    const accountId = account.getAccountId();
    const { checkout, isStoreAvailable } = store.getState();
    if (accountId === null || isCheckoutInProgress(checkout)) return;
    if (isStoreAvailable === false) return setCheckout({ status: 'unavailable' });
    await steps(accountId).catch((error: unknown) => {
      setCheckout({ status: 'failed', failure: toFailure(error) });
    });
  }

  async function loadPlans(): Promise<void> {
    try {
      const planList = await readResponse(account.api.GET('/plans'));
      const storeName = await billing.getStoreName();
      const isStoreAvailable =
        storeName !== null && planList.features[FEATURE_BY_STORE_NAME[storeName]];
      store.setState({ planList, planListFailure: null, isStoreAvailable });
    } catch (error) {
      store.setState({ planListFailure: toFailure(error) });
    }
  }

  async function loadHistory(): Promise<void> {
    const accountId = account.getAccountId();
    if (accountId === null) return;
    await submitReceipts();
    const { purchases } = await readResponse(account.api.GET('/purchases'));
    if (accountId === account.getAccountId()) store.setState({ history: purchases });
  }

  context.onDispose(billing.subscribe((receipt) => void submitReceipts([receipt])));
  subscribeToAccountChange(context, account, () => {
    store.setState({ history: [], checkout: null });
    void submitReceipts();
  });
  void submitReceipts();

  return {
    store,
    async refreshPurchases() {
      // A history that fails to load keeps its previous rows.
      await Promise.all([loadPlans(), loadHistory().catch(toFailure)]);
    },
    purchaseProduct: (productId) => runCheckout((accountId) => payForProduct(productId, accountId)),
    restorePurchases: () => runCheckout(restoreReceipts),
    dismissCheckout: () => setCheckout(null),
  };
}
