import type { StoreApi } from 'zustand/vanilla';

import type { AccountState } from '@/store/accountStore';

import { rollOverAccount } from './balance';
import type { SyncTaskContext } from './createSyncTask';

// A timer cannot span a month, and it does not advance while the app is suspended.
const CHECK_INTERVAL_MS = 60_000;

/** Rolls the stored account over when its period ends, so that the balance is right with no connection. */
export function scheduleRollover(context: SyncTaskContext, store: StoreApi<AccountState>): void {
  function applyRollover(): void {
    const { account } = store.getState();
    const currentAccount = account && rollOverAccount(account, Date.now());
    if (currentAccount !== account) store.setState({ account: currentAccount });
  }

  applyRollover();
  const timer = setInterval(applyRollover, CHECK_INTERVAL_MS);
  context.onDispose(() => clearInterval(timer));
  context.onDispose(context.adapters.lifecycle.subscribe(applyRollover));
}
