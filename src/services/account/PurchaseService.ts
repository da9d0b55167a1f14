import type { PurchaseStore } from '@/store/purchaseStore';

/** No function rejects: each reports through `store`. */
export interface PurchaseService {
  store: PurchaseStore;
  /** Loads the plans, the store's availability and the history, and submits stored receipts. */
  refreshPurchases(): Promise<void>;
  /** Does nothing unless signed in, or while another checkout is in progress. */
  purchaseProduct(productId: string): Promise<void>;
  restorePurchases(): Promise<void>;
  /** Clears `checkout`. A stored receipt is still submitted. */
  dismissCheckout(): void;
}
