import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { LlamaContext } from '@/adapters/Llama';

import type { ContextConfig } from './loadContext';

type SlotKey = Pick<ContextConfig, 'modelId'>;

export interface SlotState {
  loadedModel: { id: string; isOnGpu: boolean } | null;
}

/** Holds at most one llama.cpp context and serialises all access to it. */
export interface ContextSlot {
  store: StoreApi<SlotState>;
  /** `task` gets a function that returns the context for `key`, and calls `load` if it has none. */
  runExclusive<T>(task: (acquire: AcquireContext) => Promise<T>): Promise<T>;
  /** Waits for the running task, then releases the context if it holds `modelId`, or any if omitted. */
  releaseContext(modelId?: string): Promise<void>;
}

type AcquireContext = (key: SlotKey, load: () => Promise<LlamaContext>) => Promise<LlamaContext>;

export function createContextSlot(): ContextSlot {
  const mutex = new Mutex();
  const store = createStore<SlotState>(() => ({ loadedModel: null }));
  let current: { key: SlotKey; context: LlamaContext } | null = null;

  async function releaseCurrent(): Promise<void> {
    const context = current?.context;
    current = null;
    store.setState({ loadedModel: null });
    await context?.release();
  }

  const acquireContext: AcquireContext = async (key, load) => {
    if (current && shallow(current.key, key)) return current.context;
    await releaseCurrent();
    const context = await load();
    current = { key, context };
    store.setState({ loadedModel: { id: key.modelId, isOnGpu: context.gpu } });
    return context;
  };

  return {
    store,
    runExclusive: (task) => mutex.runExclusive(() => task(acquireContext)),
    releaseContext: (modelId) =>
      mutex.runExclusive(async () => {
        if (modelId === undefined || current?.key.modelId === modelId) await releaseCurrent();
      }),
  };
}
