export type StoreName = 'app_store' | 'google_play';

export interface Receipt {
  store: StoreName;
  /** Stays the same when a pending transaction is delivered again as paid. */
  transactionId: string;
  /** App Store: the signed transaction. Google Play: the purchase token. */
  payload: string;
  /** The account that the transaction was made for. */
  accountId: string;
}

/** Only the server decides whether a receipt is paid. `pending` has none yet: `subscribe` delivers it. */
export type BillingResult =
  | { status: 'completed'; receipt: Receipt }
  | { status: 'pending' | 'cancelled' | 'failed' | 'unavailable' };

export interface Billing {
  /** Resolves to null when this device cannot make purchases. */
  getStoreName(): Promise<StoreName | null>;
  /** Shows the store's payment sheet and binds the transaction to `accountId`. */
  purchase(productId: string, accountId: string): Promise<BillingResult>;
  /** Returns the receipts of active subscriptions and unfinished transactions. */
  restore(): Promise<Receipt[]>;
  /** Tells the store that the server has recorded the transaction. */
  finish(receipt: Receipt): Promise<void>;
  /** Reports renewals and approved pending transactions. Returns the function that unsubscribes. */
  subscribe(listener: (receipt: Receipt) => void): () => void;
}
