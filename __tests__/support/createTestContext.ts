import { createStore } from 'zustand/vanilla';

import { openDatabase } from '@/db/openDatabase';
import { createI18n } from '@/i18n/createI18n';
import type { ServiceContext } from '@/services/ServiceContext';
import { createPreferencesStore } from '@/store/preferencesStore';

import { registerCleanup } from './cleanup';
import { createTestAdapters, type TestAdapters } from './createTestAdapters';

export interface TestContext extends ServiceContext {
  adapters: TestAdapters;
  /** Runs the services' cleanup and closes the database. It also runs after the current test. */
  dispose(): Promise<void>;
}

export async function createTestContext(adapters = createTestAdapters()): Promise<TestContext> {
  const database = await openDatabase(adapters.sqlite);
  const networkState = createStore(() => ({ isOnline: true, isMetered: false }));
  networkState.setState(await adapters.network.getState());
  const cleanups: (() => unknown)[] = [
    () => database.close(),
    adapters.network.subscribe((state) => networkState.setState(state)),
  ];

  async function dispose(): Promise<void> {
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
  }
  registerCleanup(dispose);

  return {
    adapters,
    database,
    networkState,
    preferences: createPreferencesStore(adapters.keyValue, adapters.device.getLocale()),
    i18n: createI18n('en-US'),
    onDispose: (cleanup) => void cleanups.push(cleanup),
    dispose,
  };
}
