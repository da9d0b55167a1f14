import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/adapters/KeyValueStore';
import type { LocalModel, TransferProgress } from '@/types/localModel';

export interface LocalModelState {
  models: LocalModel[];
  /** Set during a load. A value that is present at launch means that the load killed the process. */
  loadingModelId: string | null;
}

export type LocalModelStore = StoreApi<LocalModelState>;

/** Progress by `ModelFile.path`. It changes often, so it is separate and never saved. */
export type TransferStore = StoreApi<Record<string, TransferProgress | undefined>>;

/** Creates a store that saves each change synchronously, which a native crash cannot interrupt. */
export function createLocalModelStore(keyValue: KeyValueStore): LocalModelStore {
  return createStore<LocalModelState>()(
    persist((): LocalModelState => ({ models: [], loadingModelId: null }), {
      name: 'localModels',
      storage: createJSONStorage(() => keyValue),
    }),
  );
}

export function createTransferStore(): TransferStore {
  return createStore(() => ({}));
}
