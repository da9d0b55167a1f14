import type { StoreApi } from 'zustand/vanilla';

import type { DailyUsage } from '@/types/account';

export interface UsageState {
  /** Events of the signed-in account that the server has not acknowledged. 0 for a local profile. */
  pendingEventCount: number;
  isSyncing: boolean;
}

export interface UsageService {
  store: StoreApi<UsageState>;
  /** Call after the transaction that inserts a UsageEvent has committed. */
  notifyEventRecorded(): void;
  /** Uploads the pending events now. Never rejects: a failure is retried with backoff. */
  syncEvents(): Promise<void>;
  /** Returns this device's totals for the last 30 days, oldest first. */
  readDeviceUsage(): Promise<DailyUsage[]>;
  /** Returns the account's totals from all its devices for the same days. */
  fetchAccountUsage(): Promise<DailyUsage[]>;
  /** Removes this device's events of a deleted account. */
  deleteAccountEvents(accountId: string): Promise<void>;
}
