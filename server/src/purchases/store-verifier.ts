import { ApiError } from '../http/errors.js';
import type { PurchaseStatus, Store } from './schemas.js';

/** What a store states about one token pack or one subscription term. */
export interface VerifiedPurchase {
  store: Store;
  transactionId: string;
  productId: string;
  /** The account id that the app attached to the purchase. */
  accountId: string | undefined;
  status: PurchaseStatus;
  statusAt: Date;
  /** Only such a statement can turn a refunded purchase back into a paid one. */
  isRefundReversal?: boolean;
  quantity: number;
  /** Undefined when the store reports no price; the list price is recorded then. */
  price?: { amountMinor: number; currency: string };
  term?: {
    subscriptionId: string;
    replacedSubscriptionId?: string;
    startsAt: Date;
    expiresAt: Date;
    /** Undefined keeps the stored value, and null clears it. */
    graceExpiresAt?: Date | null;
  };
  /** Confirms delivery to the store. It is called after the purchase is credited. */
  acknowledgePurchase?: () => Promise<void>;
}

export interface StoreVerifier {
  /** Throws an ApiError: `invalid_receipt`, or `service_unavailable` when a retry can succeed. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase>;
  /** For a store that pushes changes. Returns undefined when no purchase is concerned. */
  verifyNotification?(signedPayload: string): Promise<VerifiedPurchase | undefined>;
  /** For a store that is polled for refunds. */
  listRefundedTransactionIds?(): Promise<string[]>;
}

export type StoreVerifiers = Partial<Record<Store, StoreVerifier>>;

export class InvalidReceiptError extends ApiError {
  constructor(message: string, cause?: unknown) {
    super('invalid_receipt', message, { cause });
  }
}
