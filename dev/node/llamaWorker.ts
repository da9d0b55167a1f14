import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import type {
  LlamaCompletionParams,
  CompletionOutput,
  LlamaContext,
  LlamaContextParams,
  LlamaOutput,
} from '@/adapters/Llama';

import { loadModel, type NativeContext, type NativeToken } from './llamaNode';
import { exposeWorkerApi } from './workerProcess';

/** llama.node can resolve a completion before its last token callbacks and its own cleanup run. */
const SETTLE_DELAY_MS = 10;
const POLL_INTERVAL_MS = 1;
/** Tests run several workers at once, and llama.cpp's threads spin while they wait for each other. */
const THREAD_COUNT = Number(process.env.LLAMA_THREAD_COUNT ?? 1);

/** Runs one completion and delivers its tokens in order, at most one per `tokenIntervalMs`. */
async function runCompletion(
  context: NativeContext,
  params: LlamaCompletionParams,
  onToken: (output: LlamaOutput) => void,
  { tokenIntervalMs, signal }: { tokenIntervalMs: number; signal: AbortSignal },
): Promise<CompletionOutput> {
  const tokens: NativeToken[] = [];
  let isSettled = false;
  const completion = context.completion(params, (token) => {
    tokens.push(token);
  });
  const settlement = Promise.allSettled([completion]).then(async () => {
    await sleep(SETTLE_DELAY_MS);
    isSettled = true;
  });

  let deliveredCount = 0;
  while (!signal.aborted && (!isSettled || deliveredCount < tokens.length)) {
    const token = tokens[deliveredCount];
    if (!token) {
      await sleep(POLL_INTERVAL_MS);
      continue;
    }
    deliveredCount += 1;
    await Promise.all([onToken(token), tokenIntervalMs && sleep(tokenIntervalMs)]);
  }
  await settlement;

  const result = await completion;
  if (!signal.aborted) return result;
  // Like llama.rn, an interrupted completion has no parsed fields.
  return {
    text: tokens[deliveredCount - 1]?.accumulated_text ?? '',
    tokens_predicted: deliveredCount,
    stopped_eos: false,
    context_full: false,
    interrupted: true,
    timings: result.timings,
  };
}

async function loadContext(
  params: LlamaContextParams,
  tokenIntervalMs: number,
  onProgress: (percentage: number) => void,
): Promise<LlamaContext> {
  // llama.node loads synchronously, so its own progress callbacks arrive after the load.
  await onProgress(0);
  const context = await loadModel({
    ...params,
    model: fileURLToPath(params.model),
    n_threads: THREAD_COUNT,
  });
  await onProgress(100);
  let runningCompletion: AbortController | null = null;

  return {
    gpu: false,
    async completion(completionParams, onToken) {
      if (runningCompletion) throw new Error('Context is busy');
      runningCompletion = new AbortController();
      const { signal } = runningCompletion;
      try {
        return await runCompletion(context, completionParams, onToken, { tokenIntervalMs, signal });
      } finally {
        runningCompletion = null;
      }
    },
    async stopCompletion() {
      runningCompletion?.abort();
      context.stopCompletion();
    },
    async countChatTokens({ messages, tools }) {
      const { prompt } = context.getFormattedChat(messages, undefined, { tools });
      return (await context.tokenize(prompt)).tokens.length;
    },
    initMultimodal: async ({ path, use_gpu }) =>
      context.initMultimodal({ path: fileURLToPath(path), use_gpu }),
    release: () => context.release(),
  };
}

const api = { loadContext };
export type LlamaWorkerApi = typeof api;

exposeWorkerApi(api);
