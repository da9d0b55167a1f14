import type { LlamaCompletionParams, LlamaContext, LlamaOutput } from '@/adapters/Llama';

import { generateScriptedGguf } from '../../dev/gguf/generateScriptedGguf';
import { SCRIPTED_GREETING } from '../../dev/gguf/scriptedReplies';
import { createTestAdapters } from '../support/createTestAdapters';
import { waitUntil } from '../support/waitUntil';

async function loadModel(bytes: Uint8Array = generateScriptedGguf()): Promise<LlamaContext> {
  const { files, llama } = createTestAdapters();
  await files.writeBytes('model.gguf', bytes);
  const model = files.getUri('model.gguf');
  const params = { model, n_ctx: 2048, n_gpu_layers: 0, n_parallel: 1, ctx_shift: false } as const;
  return llama.initLlama(params, () => {});
}

function createParams(content: string): LlamaCompletionParams {
  const messages = [{ role: 'user' as const, content }];
  return { messages, jinja: true, reasoning_format: 'auto', n_predict: 1000 };
}

test('delivers the whole reply to onToken before the completion resolves', async () => {
  const context = await loadModel();
  const outputs: LlamaOutput[] = [];

  await context.completion(createParams('hi'), (output) => void outputs.push(output));

  expect(outputs.at(-1)?.content).toBe(SCRIPTED_GREETING);
});

test('answers the CSV trigger with a create_file call', async () => {
  const context = await loadModel();
  const text = { type: 'string' };
  const parameters = { type: 'object', properties: { kind: text, fileName: text, content: text } };
  const tool = { name: 'create_file', description: 'Creates a file', parameters };

  const result = await context.completion(
    {
      ...createParams('Make a CSV'),
      tool_choice: 'auto',
      tools: [{ type: 'function', function: tool }],
    },
    () => {},
  );

  expect(result.tool_calls?.[0]?.function.arguments).toContain('fruits.csv');
});

test('resolves a stopped completion as interrupted', async () => {
  const context = await loadModel();
  const onToken = jest.fn();
  const completion = context.completion(createParams('Never stop'), (output) => onToken(output));
  await waitUntil(() => onToken.mock.calls.length > 0);

  await context.stopCompletion();

  expect(await completion).toMatchObject({ interrupted: true });
});

test('rejects the load of a truncated file', async () => {
  await expect(loadModel(generateScriptedGguf().subarray(0, 100_000))).rejects.toThrow();
});
