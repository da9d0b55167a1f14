import path from 'node:path';

import type { Llama } from '@/adapters/Llama';

import { bindRemote } from '../bindRemote';
import type { LlamaWorkerApi } from './llamaWorker';
import { createWorkerProcess } from './workerProcess';

export interface NodeLlama extends Llama {
  dispose(): void;
}

/**
 * llama.cpp through llama.node, in a child process because it can crash on an invalid file.
 * `tokenIntervalMs` limits the token rate, since the scripted model fills its context in a second.
 */
export function createNodeLlama(tokenIntervalMs = 0): NodeLlama {
  const worker = createWorkerProcess<LlamaWorkerApi>(path.join(__dirname, 'llamaWorker.ts'));
  return {
    initLlama: async (params, onProgress) =>
      bindRemote(await worker.getApi().loadContext(params, tokenIntervalMs, onProgress)),
    dispose: worker.dispose,
  };
}
