import { initLlama, type LlamaContext as NativeContext } from 'llama.rn';

import type { Llama, LlamaContext } from '../Llama';

function adaptContext(context: NativeContext): LlamaContext {
  return {
    gpu: context.gpu,
    completion: (params, onToken) => context.completion(params, onToken),
    // The library's type declares a promise, but the native function returns undefined.
    stopCompletion: async () => context.stopCompletion(),
    async countChatTokens({ messages, tools }) {
      const { prompt } = await context.getFormattedChat(messages, null, { tools });
      return (await context.tokenize(prompt)).tokens.length;
    },
    initMultimodal: (params) => context.initMultimodal(params),
    release: () => context.release(),
  };
}

export function createNativeLlama(): Llama {
  return {
    initLlama: async (params, onProgress) => adaptContext(await initLlama(params, onProgress)),
  };
}
