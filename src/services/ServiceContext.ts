import type { i18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';

import type { Adapters } from '@/adapters/Adapters';
import type { NetworkState } from '@/adapters/Network';
import type { Database } from '@/db/Database';
import type { PreferencesStore } from '@/store/preferencesStore';

/** What every service may depend on. */
export interface ServiceContext {
  adapters: Adapters;
  database: Database;
  preferences: PreferencesStore;
  networkState: StoreApi<NetworkState>;
  i18n: i18n;
  /** Registers cleanup (timers, subscriptions, sockets) that runs before the database closes. */
  onDispose(cleanup: () => void | Promise<void>): void;
}
