import type { FakeCompletion } from '../../models/support/createFakeLlama';
import { createFakeLlamaFixture } from '../../models/support/createFakeLlamaFixture';
import { getCatalogModel } from '../../models/support/startLocalReply';
import type { ReplyScript, ScriptedBackend } from './scriptedBackends';
import { splitBytes } from './wire';

/** Returns the cumulative values that llama.rn reports. It withholds an incomplete character. */
function getCumulativeValues(fragments: string[], chunkLengths: number[]): string[] {
  const decoder = new TextDecoder();
  let value = '';
  return splitBytes(fragments.join(''), chunkLengths).map(
    (chunk) => (value += decoder.decode(chunk, { stream: true })),
  );
}

function emitScript(script: ReplyScript, completion: FakeCompletion): void {
  const { chunkLengths, ending } = script;
  const reasoning_content = script.reasoning.join('');
  for (const value of getCumulativeValues(script.reasoning, chunkLengths)) {
    completion.emitToken({ reasoning_content: value });
  }
  for (const content of getCumulativeValues(script.text, chunkLengths)) {
    completion.emitToken({ reasoning_content, content });
  }
  for (const value of getCumulativeValues(script.callArguments, chunkLengths)) {
    const call = { name: 'create_file', arguments: value };
    completion.emitToken({ tool_calls: [{ type: 'function', function: call }] });
  }
  if (ending === 'error') completion.rejectCompletion(new Error('crash'));
  else if (ending !== 'stall') {
    completion.resolveCompletion({
      tokens_predicted: script.outputTokens,
      stopped_eos: ending === 'stop',
    });
  }
}

export async function startLocalBackend(script: ReplyScript): Promise<ScriptedBackend> {
  const fixture = await createFakeLlamaFixture();
  fixture.llama.onCompletion = (completion) => emitScript(script, completion);
  return {
    provider: fixture.localModels.provider,
    model: getCatalogModel(fixture, fixture.modelId),
    isCancelled: () => fixture.llama.completions.some((completion) => completion.stopCount > 0),
  };
}
