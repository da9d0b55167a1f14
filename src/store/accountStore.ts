import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/adapters/KeyValueStore';
import type { Account } from '@/types/account';

export type AccountStatus = 'signedOut' | 'local' | 'signedIn';

export interface AccountState {
  status: AccountStatus;
  /** The last account that the server sent, rolled over to the current period. Null unless signed in. */
  account: Account | null;
  /** True from a refused session until the user signs in or continues offline. */
  isSessionExpired: boolean;
}

export const SIGNED_OUT_STATE: AccountState = {
  status: 'signedOut',
  account: null,
  isSessionExpired: false,
};

export function createAccountStore(keyValue: KeyValueStore): StoreApi<AccountState> {
  return createStore<AccountState>()(
    persist(() => SIGNED_OUT_STATE, {
      name: 'account',
      storage: createJSONStorage(() => keyValue),
    }),
  );
}
