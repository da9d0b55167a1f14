import type { LlamaOutput } from '@/adapters/Llama';

import { waitUntil } from '../../support/waitUntil';
import { getEvents, getText } from '../providers/support/replies';
import { createFakeLlamaFixture } from './support/createFakeLlamaFixture';
import { startLocalReply } from './support/startLocalReply';

function createCallOutput(argumentsText: string): LlamaOutput {
  const call = { name: 'create_file', arguments: argumentsText };
  return { tool_calls: [{ type: 'function', function: call }] };
}

/** Starts a reply and resolves once its completion is running. */
async function startCompletion() {
  const fixture = await createFakeLlamaFixture();
  const reply = startLocalReply(fixture);
  return { ...fixture, reply, completion: await fixture.waitForCompletion() };
}

afterEach(() => jest.useRealTimers());

describe('streaming', () => {
  test('converts cumulative callbacks to fragments', async () => {
    const { reply, completion } = await startCompletion();

    completion.emitToken({ reasoning_content: 'Hm' });
    completion.emitToken({ reasoning_content: 'Hmm.', content: 'He' });
    completion.emitToken({});
    completion.emitToken({ reasoning_content: 'Hmm.', content: 'Hello' });
    completion.resolveCompletion();
    await reply.completion;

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

    completion.emitToken(createCallOutput('{'));
    completion.resolveCompletion(createCallOutput('{"kind":"csv"}'));
    await reply.completion;

    expect(getEvents(reply, 'toolCall')).toEqual([
      { type: 'toolCall', index: 0, name: 'create_file', arguments: '{' },
      { type: 'toolCall', index: 0, arguments: '"kind":"csv"}' },
    ]);
  });

  test('delivers the raw text when llama.cpp parses none of the output', async () => {
    const { reply, completion } = await startCompletion();

    completion.resolveCompletion({ text: 'unparsed' });
    await reply.completion;

    expect(getText(reply)).toBe('unparsed');
  });

  test.each([
    ['length', { stopped_eos: false, context_full: true }],
    ['length', { stopped_eos: false }],
    ['stop', { stopped_eos: false, stopping_word: '<|end|>' }],
    ['tool_calls', createCallOutput('{}')],
  ])('finishes with %s for the result %j', async (reason, result) => {
    const { reply, completion } = await startCompletion();

    completion.resolveCompletion(result);
    await reply.completion;

    expect(reply.events.at(-1)).toEqual({ type: 'finish', reason });
  });

  test.each([
    ['Context is full', 'reply_prompt_too_long'],
    ['Failed to initialize sampling', 'model_completion_failed'],
  ])('maps the native error "%s" to %s', async (message, code) => {
    const { reply, completion } = await startCompletion();

    completion.rejectCompletion(new Error(message));

    expect((await reply.completion).failure).toMatchObject({ code });
  });

  test('holds background work only while it runs', async () => {
    const { reply, completion, adapters } = await startCompletion();
    const countWhileRunning = adapters.lifecycle.getBackgroundWorkCount();

    completion.resolveCompletion();
    await reply.completion;

    expect([countWhileRunning, adapters.lifecycle.getBackgroundWorkCount()]).toEqual([1, 0]);
  });
});

describe('stopping', () => {
  test('ends the stream before the engine has stopped, without its late output', async () => {
    const { reply, completion, llama } = await startCompletion();
    llama.finishesOnStop = false;
    completion.emitToken({ content: 'Kept' });
    await waitUntil(() => getText(reply));

    reply.stopReply();
    ['Kept a', 'Kept a b', 'Kept a b c'].forEach((content) => completion.emitToken({ content }));
    await reply.completion;

    expect([getText(reply), completion.isSettled]).toEqual(['Kept', false]);
    completion.resolveCompletion();
  });

  test('repeats the stop when a token arrives after it', async () => {
    const { reply, completion, llama } = await startCompletion();
    llama.finishesOnStop = false;
    reply.stopReply();

    completion.emitToken({ content: 'Late' });

    expect(completion.stopCount).toBe(2);
    completion.resolveCompletion();
  });

  test('starts the next completion only after the stopped one has settled', async () => {
    const fixture = await startCompletion();
    const { reply, completion, llama } = fixture;
    const settledStates: boolean[] = [];
    llama.finishesOnStop = false;
    llama.onCompletion = (nextCompletion) => {
      settledStates.push(completion.isSettled);
      nextCompletion.resolveCompletion();
    };
    reply.stopReply();

    const nextReply = startLocalReply(fixture);
    await waitUntil(() => fixture.adapters.lifecycle.getBackgroundWorkCount() === 2);
    completion.resolveCompletion();

    expect([(await nextReply.completion).failure, settledStates]).toEqual([null, [true]]);
  });

  test('starts no completion when the stop arrives during the load', async () => {
    const fixture = await createFakeLlamaFixture();
    fixture.llama.onLoad = () => reply.stopReply();

    const reply = startLocalReply(fixture);
    await waitUntil(() => fixture.localModels.runtimeStore.getState().loadedModel);
    await waitUntil(() => fixture.adapters.lifecycle.getBackgroundWorkCount() === 0);

    expect(fixture.llama.completions).toEqual([]);
  });
});

describe('the idle timeout', () => {
  test('does not run before the first token', async () => {
    jest.useFakeTimers();
    const { reply, completion } = await startCompletion();

    await jest.advanceTimersByTimeAsync(300_000);
    completion.resolveCompletion({ content: 'Done' });

    expect([(await reply.completion).failure, getText(reply)]).toEqual([null, 'Done']);
  });

  test('fails the reply and stops the engine after 60 s without a token', async () => {
    jest.useFakeTimers();
    const { reply, completion } = await startCompletion();
    completion.emitToken({ content: 'First' });

    await jest.advanceTimersByTimeAsync(60_000);

    expect((await reply.completion).failure).toMatchObject({ code: 'reply_timeout' });
    expect(completion.stopCount).toBe(1);
  });
});
