import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Receipt } from '@/adapters/Billing';
import type { KeyValueStore } from '@/adapters/KeyValueStore';
import type { PlanList, Purchase } from '@/types/account';
import type { Failure } from '@/types/SatchelError';

/**
 * The purchase or restore that the user started. `pending` awaits the store's approval, and
 * `unconfirmed` has a stored receipt that the server has not answered for.
 */
export type Checkout =
  | {
      status:
        'paying' | 'cancelled' | 'unavailable' | 'restoring' | 'restored' | 'nothingToRestore';
    }
  | { status: 'verifying' | 'pending' | 'unconfirmed'; transactionId?: string }
  | { status: 'paid'; purchase: Purchase }
  | { status: 'failed'; failure: Failure };

export interface PurchaseState {
  /** Persisted, so that plans show with no connection. */
  planList: PlanList | null;
  planListFailure: Failure | null;
  /** Whether both the device and the server support the store. Null until checked. */
  isStoreAvailable: boolean | null;
  /** The signed-in account's purchases, newest first. */
  history: Purchase[];
  /** Persisted until the server has given a final answer for each. */
  receipts: Receipt[];
  checkout: Checkout | null;
}

export type PurchaseStore = StoreApi<PurchaseState>;

const INITIAL_STATE: PurchaseState = {
  planList: null,
  planListFailure: null,
  isStoreAvailable: null,
  history: [],
  receipts: [],
  checkout: null,
};

export function createPurchaseStore(keyValue: KeyValueStore): PurchaseStore {
  return createStore<PurchaseState>()(
    persist(() => INITIAL_STATE, {
      name: 'purchases',
      storage: createJSONStorage(() => keyValue),
      partialize: ({ planList, receipts }) => ({ planList, receipts }),
    }),
  );
}
