import fc from 'fast-check';

import { waitUntil } from '../../support/waitUntil';
import { installFakeClock } from '../support/installFakeClock';
import {
  createRequest,
  getEvents,
  getText,
  startReply,
  TEST_TOOL,
  type RecordedReply,
} from './support/replies';
import {
  startOllamaBackend,
  startOpenRouterBackend,
  startServerBackend,
  type ReplyScript,
  type ScriptedBackend,
} from './support/scriptedBackends';
import { startLocalBackend } from './support/startLocalBackend';

const TEXT_FRAGMENTS = ['Voilà', ' un café', ' 日本語', ' 🎉\n', 'data: {"done":true}'];
const TEXT = TEXT_FRAGMENTS.join('');

const DEFAULT_SCRIPT: ReplyScript = {
  reasoning: [],
  text: TEXT_FRAGMENTS,
  callArguments: [],
  ending: 'stop',
  outputTokens: 42,
  chunkLengths: [1, 7, 2, 13],
};

describe.each([
  ['local', startLocalBackend],
  ['Ollama', startOllamaBackend],
  ['OpenRouter', startOpenRouterBackend],
  ['server', startServerBackend],
])('%s provider', (_name, startBackend) => {
  async function startScriptedReply(
    overrides: Partial<ReplyScript> = {},
  ): Promise<{ reply: RecordedReply; backend: ScriptedBackend }> {
    const backend = await startBackend({ ...DEFAULT_SCRIPT, ...overrides });
    const tools = overrides.callArguments ? [TEST_TOOL] : [];
    return {
      backend,
      reply: startReply(backend.provider, createRequest(backend.model, { tools })),
    };
  }

  async function readScriptedReply(overrides?: Partial<ReplyScript>): Promise<RecordedReply> {
    return (await startScriptedReply(overrides)).reply.completion;
  }

  async function startStalledReply(): ReturnType<typeof startScriptedReply> {
    const scriptedReply = await startScriptedReply({ ending: 'stall' });
    await waitUntil(() => getText(scriptedReply.reply) === TEXT);
    return scriptedReply;
  }

  test('streams the exact text wherever the bytes are split', async () => {
    const anyChunkLengths = fc.array(fc.integer({ min: 1, max: 40 }), {
      minLength: 1,
      maxLength: 8,
    });
    await fc.assert(
      fc.asyncProperty(anyChunkLengths, async (chunkLengths) => {
        expect(getText(await readScriptedReply({ chunkLengths }))).toBe(TEXT);
      }),
      { seed: 1, numRuns: 15, examples: [[[1]]] },
    );
  });

  test('streams reasoning separately from the text', async () => {
    const reply = await readScriptedReply({ reasoning: ['Réfléchir', ' un peu'] });

    expect([getText(reply, 'reasoning'), getText(reply)]).toEqual(['Réfléchir un peu', TEXT]);
  });

  test.each(['stop', 'length'] as const)('ends with the finish reason %s', async (ending) => {
    const reply = await readScriptedReply({ ending });

    expect(getEvents(reply, 'finish')).toHaveLength(1);
    expect(reply.events.at(-1)).toEqual({ type: 'finish', reason: ending });
  });

  test('reports the output token count of the model', async () => {
    const reply = await readScriptedReply({ outputTokens: 1234 });

    expect(getEvents(reply, 'usage')).toMatchObject([{ outputTokens: 1234 }]);
  });

  test('streams a tool call whose fragments join to its arguments', async () => {
    const callArguments = ['{"kind":"csv",', '"content":"thé,', '2\\n"}'];

    const reply = await readScriptedReply({ text: [], callArguments });

    const fragments = getEvents(reply, 'toolCall');
    expect(fragments[0]).toMatchObject({ index: 0, name: 'create_file' });
    expect(fragments.map((fragment) => fragment.arguments).join('')).toBe(callArguments.join(''));
    expect(reply.events.at(-1)).toEqual({ type: 'finish', reason: 'tool_calls' });
  });

  test('throws a typed error after the partial text when the model fails', async () => {
    const reply = await readScriptedReply({ ending: 'error' });

    expect(getText(reply)).toBe(TEXT);
    expect(reply.failure?.code).toMatch(/_failed$/);
  });

  test('ends without a failure or a finish event when stopped', async () => {
    const { reply } = await startStalledReply();

    reply.stopReply();
    await reply.completion;

    expect(reply.failure).toBeNull();
    expect(getEvents(reply, 'finish')).toEqual([]);
  });

  test('cancels the generation when stopped', async () => {
    const { reply, backend } = await startStalledReply();

    reply.stopReply();

    expect(await waitUntil(backend.isCancelled)).toBe(true);
  });

  test('fails with reply_timeout after 60 s without an event, and not earlier', async () => {
    installFakeClock();
    const { reply } = await startStalledReply();

    await jest.advanceTimersByTimeAsync(59_000);
    expect(reply.hasEnded).toBe(false);
    await jest.advanceTimersByTimeAsync(2_000);

    expect((await reply.completion).failure?.code).toBe('reply_timeout');
  });

  test('cancels the generation after a timeout', async () => {
    installFakeClock();
    const { backend } = await startStalledReply();

    await jest.advanceTimersByTimeAsync(61_000);

    expect(await waitUntil(backend.isCancelled)).toBe(true);
  });
});
