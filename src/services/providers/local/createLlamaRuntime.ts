import type { StoreApi } from 'zustand/vanilla';

import type { LlamaContext } from '@/adapters/Llama';
import { getLocalReason } from '@/services/models/getAvailability';
import type { Prompt } from '@/services/models/LocalModelService';
import { getMemoryFit } from '@/services/models/getMemoryFit';
import { findModel } from '@/services/models/modelRecords';
import type { ServiceContext } from '@/services/ServiceContext';
import type { LocalModelStore } from '@/store/localModelStore';
import { SatchelError, type ErrorCode } from '@/types/SatchelError';
import type { Model } from '@/types/model';

import { createContextSlot, type SlotState } from './createContextSlot';
import { type ContextConfig, loadContext, loadTokenizer } from './loadContext';
import { toLlamaChat } from './toLlamaChat';

interface ModelTask {
  signal: AbortSignal;
  onLoadProgress(progress: number): void;
  /** Must settle soon after `signal` aborts, which it also does when the model is unloaded. */
  runCompletion(context: LlamaContext, signal: AbortSignal): Promise<void>;
}

export interface LlamaRuntime {
  store: StoreApi<SlotState>;
  /** Waits for earlier tasks, loads the model in place of any other, and runs `task`. */
  runWithModel(model: Model, task: ModelTask): Promise<void>;
  countPromptTokens(model: Model, prompt: Prompt): Promise<number>;
  unloadModel(modelId: string): Promise<void>;
}

interface PendingTask {
  modelId: string;
  controller: AbortController;
  interruptionCode: ErrorCode | null;
}

export function createLlamaRuntime(
  { adapters, onDispose }: Pick<ServiceContext, 'adapters' | 'onDispose'>,
  store: LocalModelStore,
): LlamaRuntime {
  const modelSlot = createContextSlot();
  // A separate context lets a prompt be measured while another reply runs, and before any load.
  const tokenizerSlot = createContextSlot();
  const pendingTasks = new Set<PendingTask>();

  /** Throws unless the model may be loaded now. It may have changed since the request was made. */
  function getContextConfig(model: Model): ContextConfig {
    const record = findModel(store, model.id);
    if (record?.weights.status.state !== 'ready') {
      throw new SatchelError('model_file_missing', `model ${model.id} has no verified file`);
    }
    const { weights, projector, loadPolicy } = record;
    const { totalMemoryBytes } = adapters.device;
    const reason = getLocalReason({ ...model, loadPolicy }, totalMemoryBytes);
    if (reason !== null) {
      const params = { name: model.name, ...getMemoryFit(model, totalMemoryBytes) };
      const code = reason === 'low_memory' ? 'model_memory_low' : 'model_load_crashed';
      throw new SatchelError(code, `model ${model.id} is unavailable: ${reason}`, { params });
    }
    return {
      modelId: model.id,
      weightsPath: weights.path,
      projectorPath: projector?.status.state === 'ready' ? projector.path : null,
      contextTokens: model.contextTokens,
      isCpuOnly: loadPolicy.isCpuOnly,
    };
  }

  /** A native crash raises no exception, so a marker tells the next launch what was loading. */
  async function loadWithCrashMarker(config: ContextConfig, task: ModelTask) {
    task.onLoadProgress(0);
    store.setState({ loadingModelId: config.modelId });
    try {
      return await loadContext(adapters, config, task.onLoadProgress);
    } finally {
      store.setState({ loadingModelId: null });
    }
  }

  async function runWithModel(model: Model, task: ModelTask): Promise<void> {
    const controller = new AbortController();
    const pendingTask: PendingTask = { modelId: model.id, controller, interruptionCode: null };
    const signal = AbortSignal.any([task.signal, controller.signal]);
    pendingTasks.add(pendingTask);
    try {
      await modelSlot.runExclusive(async (acquireContext) => {
        if (signal.aborted) return;
        const config = getContextConfig(model);
        const context = await acquireContext(config, () => loadWithCrashMarker(config, task));
        if (!signal.aborted) await task.runCompletion(context, signal);
      });
    } finally {
      pendingTasks.delete(pendingTask);
    }
    if (pendingTask.interruptionCode) {
      throw new SatchelError(pendingTask.interruptionCode, `model ${model.id} was unloaded`);
    }
  }

  /** Unloads `modelId`, or whichever model is loaded, and fails its tasks with `code`. */
  async function releaseModel(code: ErrorCode, modelId?: string): Promise<void> {
    for (const task of pendingTasks) {
      if (modelId !== undefined && task.modelId !== modelId) continue;
      task.interruptionCode = code;
      task.controller.abort();
    }
    const slots = [modelSlot, tokenizerSlot];
    await Promise.all(slots.map((slot) => slot.releaseContext(modelId)));
  }

  onDispose(
    adapters.lifecycle.subscribe((event) => {
      if (event === 'memoryWarning') void releaseModel('model_memory_warning');
    }),
  );
  onDispose(() => releaseModel('model_unloaded'));

  return {
    store: modelSlot.store,
    runWithModel,
    unloadModel: (modelId) => releaseModel('model_unloaded', modelId),
    countPromptTokens: (model, prompt) =>
      tokenizerSlot.runExclusive(async (acquireContext) => {
        const { modelId, weightsPath } = getContextConfig(model);
        const context = await acquireContext({ modelId }, () =>
          loadTokenizer(adapters, weightsPath),
        );
        return context.countChatTokens(toLlamaChat(prompt)).catch((cause: unknown) => {
          throw new SatchelError('model_completion_failed', 'cannot format the prompt', { cause });
        });
      }),
  };
}
