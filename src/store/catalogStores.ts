import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/adapters/KeyValueStore';
import type { components } from '@/api/schema';

/** The last answer of `GET /models`. */
export interface ModelListing {
  etag: string | null;
  entries: components['schemas']['Model'][];
}

export interface ModelSettings {
  recentModelIds: string[];
  contextTokensById: Record<string, number | undefined>;
}

/** The listing is large, so it is saved apart from the settings, which change with each reply. */
export function createModelListingStore(keyValue: KeyValueStore): StoreApi<ModelListing> {
  return createStore<ModelListing>()(
    persist((): ModelListing => ({ etag: null, entries: [] }), {
      name: 'modelListing',
      storage: createJSONStorage(() => keyValue),
    }),
  );
}

export function createModelSettingsStore(keyValue: KeyValueStore): StoreApi<ModelSettings> {
  return createStore<ModelSettings>()(
    persist((): ModelSettings => ({ recentModelIds: [], contextTokensById: {} }), {
      name: 'modelSettings',
      storage: createJSONStorage(() => keyValue),
    }),
  );
}
