import { createStore } from 'zustand/vanilla';

import type { Adapters } from '@/adapters/Adapters';
import type { NetworkState } from '@/adapters/Network';
import { SECRET_NAMES } from '@/adapters/SecretStore';
import { openDatabase } from '@/db/openDatabase';
import { createI18n, resolveLocale } from '@/i18n/createI18n';
import { createPreferencesStore } from '@/store/preferencesStore';

import { hasQuarantinedData } from './recovery/quarantine';
import type { ServiceContext } from './ServiceContext';

export interface DisposableContext extends ServiceContext {
  /** Runs the registered cleanups, last first, and closes the database. */
  dispose(): Promise<void>;
}

/** Opens the database and loads the state that every service shares. */
export async function createContext(adapters: Adapters): Promise<DisposableContext> {
  const { device, files, keyValue, network, secrets, sqlite } = adapters;
  const [initialNetworkState] = await Promise.all([network.getState(), files.deletePath('tmp')]);
  const database = await openDatabase(sqlite);
  // The iOS keychain survives a reinstall, so a new installation must not inherit its secrets.
  const isNewInstallation = database.isNew && !(await hasQuarantinedData(files));
  if (isNewInstallation) await Promise.all(SECRET_NAMES.map((name) => secrets.deleteSecret(name)));

  const deviceLocale = device.getLocale();
  const preferences = createPreferencesStore(keyValue, deviceLocale);
  const i18n = createI18n(resolveLocale(preferences.getState().appLanguage, deviceLocale));
  const networkState = createStore<NetworkState>(() => initialNetworkState);

  const cleanups: (() => void | Promise<void>)[] = [
    () => database.close(),
    network.subscribe((state) => networkState.setState(state)),
    preferences.subscribe(({ appLanguage }) => {
      const locale = resolveLocale(appLanguage, deviceLocale);
      if (locale !== i18n.language) void i18n.changeLanguage(locale);
    }),
  ];

  return {
    adapters,
    database,
    preferences,
    networkState,
    i18n,
    onDispose: (cleanup) => cleanups.push(cleanup),
    async dispose() {
      for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
    },
  };
}
