import { initLlama } from 'llama.rn';

import { createNativeLlama } from '@/adapters/native/llama';

jest.mock('llama.rn', () => ({ initLlama: jest.fn() }));

const PARAMS = {
  model: 'file:///model.gguf',
  n_ctx: 2048,
  n_gpu_layers: 99,
  n_parallel: 1,
  ctx_shift: false,
} as const;

function loadContext(nativeContext: object) {
  jest.mocked(initLlama).mockResolvedValue(nativeContext as never);
  return createNativeLlama().initLlama(PARAMS, () => {});
}

test('counts the tokens of the formatted prompt, including its tools', async () => {
  const context = await loadContext({
    getFormattedChat: async (messages: unknown[], _: null, { tools }: { tools: unknown[] }) => ({
      prompt: 'm'.repeat(messages.length) + 't'.repeat(tools.length),
    }),
    tokenize: async (text: string) => ({ tokens: [...text] }),
  });

  const tokenCount = await context.countChatTokens({
    messages: [{ role: 'user', content: 'hi' }],
    tools: [{ type: 'function', function: { name: 'f', description: '', parameters: {} } }],
  });

  expect(tokenCount).toBe(2);
});

test('returns a promise from stopCompletion although the native function returns none', async () => {
  const context = await loadContext({ stopCompletion: () => undefined });

  await expect(context.stopCompletion()).resolves.toBeUndefined();
});
