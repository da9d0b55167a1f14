import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/adapters/KeyValueStore';
import type { Failure } from '@/types/SatchelError';
import type { Model } from '@/types/model';

export interface OllamaState {
  /** The last listing, which stays while the server is unreachable. */
  models: Model[];
  /** The result of the last check. False when no server is saved. */
  isReachable: boolean;
  /** Why the last check of the saved server failed. */
  failure: Failure | null;
  hasToken: boolean;
}

export const DISCONNECTED_OLLAMA_STATE: OllamaState = {
  models: [],
  isReachable: false,
  failure: null,
  hasToken: false,
};

/** The state is persisted so that the picker lists the models before the first check completes. */
export function createOllamaStore(keyValue: KeyValueStore): StoreApi<OllamaState> {
  return createStore<OllamaState>()(
    persist(() => DISCONNECTED_OLLAMA_STATE, {
      name: 'ollama',
      storage: createJSONStorage(() => keyValue),
    }),
  );
}
