import type {
  LlamaChat,
  LlamaCompletionParams,
  CompletionOutput,
  LlamaContextParams,
  LlamaOutput,
} from '@/adapters/Llama';

export interface NativeToken extends LlamaOutput {
  accumulated_text?: string;
}

export interface NativeContext {
  completion(
    params: LlamaCompletionParams,
    onToken: (token: NativeToken) => void,
  ): Promise<CompletionOutput>;
  stopCompletion(): void;
  getFormattedChat(
    messages: LlamaChat['messages'],
    template: undefined,
    options: Pick<LlamaChat, 'tools'>,
  ): { prompt: string };
  tokenize(text: string): Promise<{ tokens: Int32Array }>;
  initMultimodal(params: { path: string; use_gpu: boolean }): boolean | Promise<boolean>;
  release(): Promise<void>;
}

interface LlamaNode {
  loadModel(params: LlamaContextParams & { n_threads: number }): Promise<NativeContext>;
}

// The package has no declaration files, so an import would type-check its sources, which fail
// under noUncheckedIndexedAccess.
// eslint-disable-next-line @typescript-eslint/no-require-imports
export const { loadModel } = require('@fugood/llama.node') as LlamaNode;
