import type {
  Llama,
  LlamaCompletionParams,
  CompletionOutput,
  LlamaContext,
  LlamaContextParams,
  LlamaOutput,
} from '@/adapters/Llama';

/** A running completion that the test drives. It settles on `finish`, `fail` or a stop. */
export interface FakeCompletion {
  params: LlamaCompletionParams;
  stopCount: number;
  isSettled: boolean;
  /** Delivers a token callback. Values are cumulative, as in llama.rn. */
  emitToken(output: LlamaOutput): void;
  /** Resolves with the last output and an end-of-sequence stop, or as interrupted after a stop. */
  resolveCompletion(result?: Partial<CompletionOutput>): void;
  rejectCompletion(error: Error): void;
}

export interface FakeLlama extends Llama {
  /** Every load of weights. Tokenizer-only loads are not listed. */
  loads: LlamaContextParams[];
  completions: FakeCompletion[];
  openContextCount: number;
  /** Runs during each load of weights. It may delay or fail the load. */
  onLoad: () => Promise<void> | void;
  /** Runs when a completion starts, for tests that script the reply in advance. */
  onCompletion: (completion: FakeCompletion) => void;
  isProjectorAccepted: boolean;
  /** If false, a stopped completion keeps running until the test finishes it. */
  finishesOnStop: boolean;
}

function startCompletion(
  params: LlamaCompletionParams,
  onToken: (output: LlamaOutput) => void,
): { completion: FakeCompletion; result: Promise<CompletionOutput> } {
  let completion!: FakeCompletion;
  let lastOutput: LlamaOutput = {};
  let tokenCount = 0;
  const result = new Promise<CompletionOutput>((resolve, reject) => {
    completion = {
      params,
      stopCount: 0,
      isSettled: false,
      emitToken(output) {
        lastOutput = output;
        tokenCount++;
        onToken(output);
      },
      resolveCompletion(overrides) {
        const interrupted = completion.stopCount > 0;
        completion.isSettled = true;
        resolve({
          ...(interrupted ? {} : lastOutput),
          text: lastOutput.content ?? '',
          tokens_predicted: tokenCount,
          stopped_eos: !interrupted,
          context_full: false,
          interrupted,
          timings: { prompt_n: 0, predicted_per_second: 20 },
          ...overrides,
        });
      },
      rejectCompletion(error) {
        completion.isSettled = true;
        reject(error);
      },
    };
  });
  return { completion, result };
}

function createFakeContext(llama: FakeLlama, params: LlamaContextParams): LlamaContext {
  let currentCompletion: FakeCompletion | undefined;
  llama.openContextCount++;
  return {
    gpu: params.n_gpu_layers > 0,
    async completion(completionParams, onToken) {
      if (currentCompletion && !currentCompletion.isSettled) throw new Error('Context is busy');
      const { completion, result } = startCompletion(completionParams, onToken);
      currentCompletion = completion;
      llama.completions.push(completion);
      llama.onCompletion(completion);
      return result;
    },
    async stopCompletion() {
      if (!currentCompletion) return;
      currentCompletion.stopCount++;
      if (llama.finishesOnStop) currentCompletion.resolveCompletion();
    },
    countChatTokens: async (chat) => Math.ceil(JSON.stringify(chat).length / 4),
    initMultimodal: async () => llama.isProjectorAccepted,
    release: async () => void llama.openContextCount--,
  };
}

export function createFakeLlama(): FakeLlama {
  const llama: FakeLlama = {
    loads: [],
    completions: [],
    openContextCount: 0,
    onLoad: () => {},
    onCompletion: () => {},
    isProjectorAccepted: true,
    finishesOnStop: true,
    async initLlama(params, onProgress) {
      if (!params.vocab_only) {
        llama.loads.push(params);
        onProgress(50);
        await llama.onLoad();
        onProgress(100);
      }
      return createFakeContext(llama, params);
    },
  };
  return llama;
}
