import type { LlamaOutput } from '@/adapters/Llama';

import { waitUntil } from '../../support/waitUntil';
import { createFakeLlamaFixture } from './support/createFakeLlamaFixture';
import { startReply } from './support/startReply';

function createCallOutput(argumentsText: string): LlamaOutput {
  const call = { name: 'create_file', arguments: argumentsText };
  return { tool_calls: [{ type: 'function', function: call }] };
}

/** Starts a reply and resolves once its completion is running. */
async function startCompletion() {
  const fixture = await createFakeLlamaFixture();
  const reply = startReply(fixture, fixture.modelId);
  return { ...fixture, reply, completion: await fixture.waitForCompletion() };
}

afterEach(() => jest.useRealTimers());

describe('streaming', () => {
  test('converts cumulative callbacks to fragments', async () => {
    const { reply, completion } = await startCompletion();

    completion.emit({ reasoning_content: 'Hm' });
    completion.emit({ reasoning_content: 'Hmm.', content: 'He' });
    completion.emit({});
    completion.emit({ reasoning_content: 'Hmm.', content: 'Hello' });
    completion.finish();
    await reply.outcome;

    expect(reply.events.filter(({ type }) => type !== 'phase')).toEqual([
      { type: 'reasoning', text: 'Hm' },
      { type: 'reasoning', text: 'm.' },
      { type: 'text', text: 'He' },
      { type: 'text', text: 'llo' },
      { type: 'usage', outputTokens: 4, tokensPerSecond: 20 },
      { type: 'finish', reason: 'stop' },
    ]);
  });

  test('names a tool call once and streams its arguments', async () => {
    const { reply, completion } = await startCompletion();

    completion.emit(createCallOutput('{'));
    completion.finish(createCallOutput('{"kind":"csv"}'));
    await reply.outcome;

    expect(reply.events.filter(({ type }) => type === 'toolCall')).toEqual([
      { type: 'toolCall', index: 0, name: 'create_file', arguments: '{' },
      { type: 'toolCall', index: 0, arguments: '"kind":"csv"}' },
    ]);
  });

  test('delivers the raw text when llama.cpp parses none of the output', async () => {
    const { reply, completion } = await startCompletion();

    completion.finish({ text: 'unparsed' });
    await reply.outcome;

    expect(reply.getText()).toBe('unparsed');
  });

  test.each([
    ['length', { stopped_eos: false, context_full: true }],
    ['length', { stopped_eos: false }],
    ['stop', { stopped_eos: false, stopping_word: '<|end|>' }],
    ['tool_calls', createCallOutput('{}')],
  ])('finishes with %s for the result %j', async (reason, result) => {
    const { reply, completion } = await startCompletion();

    completion.finish(result);
    await reply.outcome;

    expect(reply.events.at(-1)).toEqual({ type: 'finish', reason });
  });

  test.each([
    ['Context is full', 'reply_prompt_too_long'],
    ['Failed to initialize sampling', 'model_completion_failed'],
  ])('maps the native error "%s" to %s', async (message, code) => {
    const { reply, completion } = await startCompletion();

    completion.fail(new Error(message));

    expect(await reply.outcome).toMatchObject({ code });
  });

  test('holds background work only while it runs', async () => {
    const { reply, completion, adapters } = await startCompletion();
    const runningCount = adapters.lifecycle.getBackgroundWorkCount();

    completion.finish();
    await reply.outcome;

    expect([runningCount, adapters.lifecycle.getBackgroundWorkCount()]).toEqual([1, 0]);
  });
});

describe('stopping', () => {
  test('ends the stream before the engine has stopped, without its late output', async () => {
    const { reply, completion, llama } = await startCompletion();
    llama.finishesOnStop = false;
    completion.emit({ content: 'Kept' });
    await waitUntil(reply.getText);

    reply.stop();
    ['Kept a', 'Kept a b', 'Kept a b c'].forEach((content) => completion.emit({ content }));
    await reply.outcome;

    expect([reply.getText(), completion.isSettled]).toEqual(['Kept', false]);
    completion.finish();
  });

  test('repeats the stop when a token arrives after it', async () => {
    const { reply, completion, llama } = await startCompletion();
    llama.finishesOnStop = false;
    reply.stop();

    completion.emit({ content: 'Late' });

    expect(completion.stopCount).toBe(2);
    completion.finish();
  });

  test('starts the next completion only after the stopped one has settled', async () => {
    const fixture = await startCompletion();
    const { reply, completion, llama, modelId } = fixture;
    const settledStates: boolean[] = [];
    llama.finishesOnStop = false;
    llama.onCompletion = (next) => {
      settledStates.push(completion.isSettled);
      next.finish();
    };
    reply.stop();

    const nextReply = startReply(fixture, modelId);
    await waitUntil(() => fixture.adapters.lifecycle.getBackgroundWorkCount() === 2);
    completion.finish();

    expect([await nextReply.outcome, settledStates]).toEqual([null, [true]]);
  });

  test('starts no completion when the stop comes during the load', async () => {
    const fixture = await createFakeLlamaFixture();
    fixture.llama.onLoad = () => reply.stop();

    const reply = startReply(fixture, fixture.modelId);
    await waitUntil(() => fixture.localModels.runtimeStore.getState().loadedModel);

    expect(fixture.llama.completions).toEqual([]);
  });
});

describe('the idle timeout', () => {
  test('does not run before the first token', async () => {
    jest.useFakeTimers();
    const { reply, completion } = await startCompletion();

    await jest.advanceTimersByTimeAsync(300_000);
    completion.finish({ content: 'Done' });

    expect([await reply.outcome, reply.getText()]).toEqual([null, 'Done']);
  });

  test('fails the reply and stops the engine after 60 s without a token', async () => {
    jest.useFakeTimers();
    const { reply, completion } = await startCompletion();
    completion.emit({ content: 'First' });

    await jest.advanceTimersByTimeAsync(60_000);

    expect(await reply.outcome).toMatchObject({ code: 'reply_timeout' });
    expect(completion.stopCount).toBe(1);
  });
});
