import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { LlamaContext } from '@/adapters/Llama';

/** A release goes ahead of the tasks that are waiting, whose priority is 0. */
const RELEASE_PRIORITY = 1;

/** Keys are compared shallowly, with any further properties that they have. */
interface SlotKey {
  modelId: string;
}

type AcquireContext = (key: SlotKey, load: () => Promise<LlamaContext>) => Promise<LlamaContext>;

export interface SlotState {
  loadedModel: { id: string; isOnGpu: boolean } | null;
}

/** Holds at most one llama.cpp context and serialises all access to it. */
export interface ContextSlot {
  store: StoreApi<SlotState>;
  /** `acquireContext` returns the held context if its key is equal, and otherwise replaces it. */
  runExclusive<T>(task: (acquireContext: AcquireContext) => Promise<T>): Promise<T>;
  /** Releases the context after the running task. With `modelId`, only a context of that model. */
  releaseContext(modelId?: string): Promise<void>;
}

export function createContextSlot(): ContextSlot {
  const mutex = new Mutex();
  const store = createStore<SlotState>(() => ({ loadedModel: null }));
  /** The key of the context that is held or being loaded. */
  let currentKey: SlotKey | null = null;
  let currentContext: LlamaContext | null = null;

  async function releaseCurrentContext(): Promise<void> {
    const context = currentContext;
    currentContext = null;
    store.setState({ loadedModel: null });
    await context?.release();
  }

  const acquireContext: AcquireContext = async (key, load) => {
    if (currentContext && shallow(currentKey, key)) return currentContext;
    currentKey = key;
    await releaseCurrentContext();
    currentContext = await load();
    store.setState({ loadedModel: { id: key.modelId, isOnGpu: currentContext.gpu } });
    return currentContext;
  };

  return {
    store,
    runExclusive: (task) => mutex.runExclusive(() => task(acquireContext)),
    async releaseContext(modelId) {
      if (modelId !== undefined && modelId !== currentKey?.modelId) return;
      await mutex.runExclusive(releaseCurrentContext, RELEASE_PRIORITY);
    },
  };
}
