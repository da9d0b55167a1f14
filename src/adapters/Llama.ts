// A subset of llama.rn. Field names are the library's, so that the native adapter only forwards calls.

export interface LlamaToolCall {
  type: 'function';
  id?: string;
  /** `arguments` is JSON text. */
  function: { name: string; arguments: string };
}

export type LlamaMessagePart =
  { type: 'text'; text: string } | { type: 'image_url'; image_url: { url: string } };

export interface LlamaMessage {
  role: 'system' | 'user' | 'assistant' | 'tool';
  content: string | LlamaMessagePart[];
  tool_calls?: LlamaToolCall[];
  tool_call_id?: string;
  name?: string;
}

export interface LlamaTool {
  type: 'function';
  function: { name: string; description: string; parameters: Record<string, unknown> };
}

export interface LlamaChat {
  messages: LlamaMessage[];
  tools?: LlamaTool[];
}

export interface LlamaCompletionParams extends LlamaChat {
  jinja: true;
  tool_choice?: 'auto';
  reasoning_format: 'auto';
  n_predict: number;
  temperature?: number;
}

/** Each field is cumulative, and is absent while it is empty or when llama.cpp cannot parse the output. */
export interface LlamaOutput {
  content?: string;
  reasoning_content?: string;
  tool_calls?: LlamaToolCall[];
}

export interface CompletionOutput extends LlamaOutput {
  /** The raw output, with the markup of reasoning and tool calls. */
  text: string;
  tokens_predicted: number;
  stopped_eos: boolean;
  /** The stop string of the chat template that ended the completion, if any. */
  stopping_word?: string;
  context_full: boolean;
  interrupted: boolean;
  /** `prompt_n` counts the prompt tokens that were not in the KV cache. */
  timings: { prompt_n: number; predicted_per_second: number };
}

export interface LlamaContextParams {
  /** A URI from `FileSystem.getUri`. */
  model: string;
  n_ctx: number;
  n_gpu_layers: number;
  n_parallel: 1;
  ctx_shift: false;
  /** Loads the tokenizer and chat template without the weights. */
  vocab_only?: boolean;
}

export interface LlamaContext {
  gpu: boolean;
  /** Rejects while another completion runs on this context. */
  completion(
    params: LlamaCompletionParams,
    onToken: (output: LlamaOutput) => void,
  ): Promise<CompletionOutput>;
  /** Makes the running completion resolve with `interrupted: true`. */
  stopCompletion(): Promise<void>;
  /** Returns the number of tokens in the `prompt` of `getFormattedChat(messages, null, { tools })`. */
  countChatTokens(chat: LlamaChat): Promise<number>;
  /** Loads a vision projector from a URI. Resolves to false if it does not match the model. */
  initMultimodal(params: { path: string; use_gpu: boolean }): Promise<boolean>;
  release(): Promise<void>;
}

export interface Llama {
  /** `onProgress` receives a percentage from 0 to 100. */
  initLlama(
    params: LlamaContextParams,
    onProgress: (percentage: number) => void,
  ): Promise<LlamaContext>;
}
