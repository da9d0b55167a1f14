import type { Billing, BillingResult, Receipt } from '@/adapters/Billing';

/** `paying` keeps the payment sheet open, and `forged` returns a receipt that no verifier accepts. */
export const PURCHASE_OUTCOMES = [
  'paid',
  'paying',
  'pending',
  'cancelled',
  'failed',
  'forged',
  'unavailable',
] as const;
export type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

export interface FakeBilling extends Billing {
  getOutcome(): PurchaseOutcome;
  /** Sets the outcome of later purchases, and of one that is `paying`. */
  setOutcome(outcome: PurchaseOutcome): void;
  /** Delivers every pending transaction again as paid. */
  approvePendingPurchases(): void;
  getFinishedTransactionIds(): string[];
}

interface Transaction {
  transactionId: string;
  productId: string;
  accountId: string;
  status: 'paid' | 'pending';
}

/** The payload has the format that the dev server's purchase verifier reads. */
function createReceipt(transaction: Transaction): Receipt {
  const { transactionId, accountId } = transaction;
  return { store: 'app_store', transactionId, accountId, payload: JSON.stringify(transaction) };
}

export function createFakeBilling(): FakeBilling {
  const transactions: Transaction[] = [];
  const finishedTransactionIds: string[] = [];
  const listeners = new Set<(receipt: Receipt) => void>();
  let currentOutcome: PurchaseOutcome = 'paid';
  let resumePayment = (): void => {};

  async function purchase(productId: string, accountId: string): Promise<BillingResult> {
    while (currentOutcome === 'paying') {
      await new Promise<void>((resolve) => {
        resumePayment = resolve;
      });
    }
    const transactionId = `${Date.now()}-${Math.random().toString(36).slice(2)}`;
    if (currentOutcome === 'forged') {
      const receipt: Receipt = { store: 'app_store', transactionId, accountId, payload: 'forged' };
      return { status: 'completed', receipt };
    }
    if (currentOutcome !== 'paid' && currentOutcome !== 'pending') {
      return { status: currentOutcome };
    }
    const transaction = { transactionId, productId, accountId, status: currentOutcome };
    transactions.push(transaction);
    return { status: 'completed', receipt: createReceipt(transaction) };
  }

  return {
    getStoreName: async () => (currentOutcome === 'unavailable' ? null : 'app_store'),
    purchase,
    restore: async () => transactions.map(createReceipt),
    async finish(receipt) {
      finishedTransactionIds.push(receipt.transactionId);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getOutcome: () => currentOutcome,
    setOutcome(outcome) {
      currentOutcome = outcome;
      resumePayment();
    },
    approvePendingPurchases() {
      for (const transaction of transactions.filter(({ status }) => status === 'pending')) {
        transaction.status = 'paid';
        listeners.forEach((listener) => listener(createReceipt(transaction)));
      }
    },
    getFinishedTransactionIds: () => finishedTransactionIds,
  };
}
