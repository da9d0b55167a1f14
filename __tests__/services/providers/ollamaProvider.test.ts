import { createOllamaProvider } from '@/services/providers/ollama/createOllamaProvider';
import type { ReplyRequest } from '@/types/reply';

import { installFakeClock } from '../support/installFakeClock';
import {
  createModel,
  createRequest,
  getEvents,
  getPhase,
  getText,
  startReply,
  TEST_TOOL,
} from './support/replies';
import {
  createChunkedResponse,
  createFakeFetch,
  createPendingResponse,
  encodeNdjson,
  splitBytes,
  type RequestHandler,
} from './support/wire';

const MODEL = createModel('ollama:studio:14b', { contextTokens: 16_384 });
const TEXT_LINE = { message: { content: 'café' }, done: false };
const DONE_LINE = { done: true, done_reason: 'stop', eval_count: 30, eval_duration: 2e9 };

type RouteHandlers = Partial<Record<'preload' | 'chat' | 'version', RequestHandler>>;

function createLinesResponse(lines: object[], options?: { staysOpen: boolean }): Response {
  return createChunkedResponse([encodeNdjson(lines)], options);
}

function delayResponse(delayMs: number, response: Response): Promise<Response> {
  return new Promise((resolve) => setTimeout(resolve, delayMs, response));
}

function startOllamaReply(handlers: RouteHandlers = {}, overrides?: Partial<ReplyRequest>) {
  const {
    preload = () => Response.json({ done: true, done_reason: 'load' }),
    chat = () => createLinesResponse([TEXT_LINE, DONE_LINE]),
    version = () => Response.json({ version: '0.24.0' }),
  } = handlers;
  const { fetch, requests } = createFakeFetch((request) => {
    if (request.path === '/proxy/api/version') return version(request);
    return (request.body.messages as unknown[]).length === 0 ? preload(request) : chat(request);
  });
  const ollama = {
    getConnection: async () => ({ baseUrl: 'http://ollama.example/proxy', token: 'secret' }),
    refreshModels: jest.fn(),
  };
  const provider = createOllamaProvider({ fetch, ollama });
  return { requests, ollama, reply: startReply(provider, createRequest(MODEL, overrides)) };
}

async function getChatBody(overrides?: Partial<ReplyRequest>): Promise<Record<string, unknown>> {
  const { reply, requests } = startOllamaReply({}, overrides);
  await reply.completion;
  return requests.at(-1)!.body;
}

describe('request', () => {
  test('preloads and chats with the same num_ctx', async () => {
    const { reply, requests } = startOllamaReply();

    await reply.completion;

    const expectedBody = { model: 'studio:14b', options: { num_ctx: 16_384 } };
    expect(requests.map((request) => request.body)).toMatchObject([expectedBody, expectedBody]);
  });

  test('keeps the path prefix and sends the token', async () => {
    const { reply, requests } = startOllamaReply();

    await reply.completion;

    expect(requests[1]).toMatchObject({
      url: 'http://ollama.example/proxy/api/chat',
      headers: { Authorization: 'Bearer secret' },
    });
  });

  test('does not preload a cloud model', async () => {
    const { reply, requests } = startOllamaReply({}, { model: { ...MODEL, isRemote: true } });

    await reply.completion;

    expect(requests).toHaveLength(1);
  });

  test('sends no tools field when the request has no tools', async () => {
    expect(await getChatBody()).not.toHaveProperty('tools');
  });

  test('sends string content and base64 images without a data URL prefix', async () => {
    const images = [{ mimeType: 'image/jpeg', base64: 'QUJD' }];

    const body = await getChatBody({ messages: [{ role: 'user', text: 'Look', images }] });

    expect(body.messages).toEqual([{ role: 'user', content: 'Look', images: ['QUJD'] }]);
  });

  test.each([
    ['{"kind":"csv"}', { kind: 'csv' }],
    ['{"kind":', {}],
  ])('sends the earlier call arguments %s as an object', async (callArguments, expected) => {
    const toolCalls = [{ id: 'a', name: 'create_file', arguments: callArguments }];

    const body = await getChatBody({ messages: [{ role: 'assistant', text: '', toolCalls }] });

    expect(body.messages).toEqual([
      {
        role: 'assistant',
        content: '',
        tool_calls: [{ id: 'a', function: { name: 'create_file', arguments: expected } }],
      },
    ]);
  });

  test('sends the temperature and the output limit as options', async () => {
    const body = await getChatBody({ temperature: 0, maxOutputTokens: 200 });

    expect(body.options).toMatchObject({ temperature: 0, num_predict: 200 });
  });

  test.each([1, 2])(
    'forbids truncation of a prompt that has %i user messages',
    async (messageCount) => {
      const messages = Array.from({ length: messageCount }, () => ({
        role: 'user' as const,
        text: 'Hi',
      }));

      expect(await getChatBody({ messages })).toMatchObject({ truncate: false });
    },
  );
});

describe('response', () => {
  test('keeps text that is split inside a character when an error line follows', async () => {
    const body = encodeNdjson([TEXT_LINE, { error: 'runner process has terminated' }]);
    const chunks = splitBytes(body, [body.indexOf('é') + 1]);

    const { reply } = startOllamaReply({ chat: () => createChunkedResponse(chunks) });
    await reply.completion;

    expect(getText(reply)).toBe('café');
    expect(reply.failure).toEqual({
      code: 'ollama_failed',
      params: { detail: 'runner process has terminated' },
    });
  });

  test('fails when the stream ends without a done line', async () => {
    const { reply } = startOllamaReply({ chat: () => createLinesResponse([TEXT_LINE]) });

    expect((await reply.completion).failure?.code).toBe('reply_interrupted');
  });

  test('computes tokensPerSecond from the reported duration', async () => {
    const reply = await startOllamaReply().reply.completion;

    expect(getEvents(reply, 'usage')).toMatchObject([{ tokensPerSecond: 15 }]);
  });

  test('gives each complete call its own index', async () => {
    const line = {
      message: { tool_calls: [{ function: { name: 'create_file', arguments: {} } }] },
    };

    const { reply } = startOllamaReply({
      chat: () => createLinesResponse([line, line, DONE_LINE]),
    });

    const calls = getEvents(await reply.completion, 'toolCall');
    expect(calls.map((call) => call.index)).toEqual([0, 1]);
  });

  test.each([
    [404, "model 'absent' not found", 'ollama_model_missing'],
    [400, 'the input length exceeds the context length', 'reply_prompt_too_long'],
    [400, 'library/plain:latest does not support tools', 'ollama_failed'],
    [401, 'unauthorized', 'ollama_unauthorized'],
    [503, 'server busy', 'ollama_busy'],
  ])('maps HTTP %d "%s" to %s', async (status, error, code) => {
    const { reply } = startOllamaReply({ chat: () => Response.json({ error }, { status }) });

    expect((await reply.completion).failure?.code).toBe(code);
  });

  test('refreshes the model list after a failure', async () => {
    const { reply, ollama } = startOllamaReply({ preload: () => Promise.reject(new Error()) });

    await reply.completion;

    expect(ollama.refreshModels).toHaveBeenCalledTimes(1);
  });
});

describe('timeouts', () => {
  beforeEach(installFakeClock);

  test('reports loadingModel and succeeds when the load takes 180 s', async () => {
    const { reply } = startOllamaReply({ preload: () => delayResponse(180_000, new Response()) });

    await jest.advanceTimersByTimeAsync(179_000);
    expect(getPhase(reply)).toBe('loadingModel');
    await jest.advanceTimersByTimeAsync(1_000);

    expect(getText(await reply.completion)).toBe('café');
  });

  test('does not report loadingModel for a model that is already loaded', async () => {
    const reply = await startOllamaReply().reply.completion;

    expect(getEvents(reply, 'phase')).toEqual([{ type: 'phase', phase: 'waiting' }]);
  });

  test('fails when the load takes more than 5 minutes', async () => {
    const { reply } = startOllamaReply({ preload: createPendingResponse });

    await jest.advanceTimersByTimeAsync(5 * 60_000);

    expect(reply.failure?.code).toBe('ollama_load_timeout');
  });

  test('reports working and succeeds when a tool call takes 9 minutes', async () => {
    const sendChatResponse = () => delayResponse(9 * 60_000, createLinesResponse([DONE_LINE]));
    const { reply } = startOllamaReply({ chat: sendChatResponse }, { tools: [TEST_TOOL] });

    await jest.advanceTimersByTimeAsync(8 * 60_000);
    expect(getPhase(reply)).toBe('working');
    await jest.advanceTimersByTimeAsync(60_000);

    expect((await reply.completion).failure).toBeNull();
  });

  test('fails after 10 minutes without data although the server responds to probes', async () => {
    const { reply } = startOllamaReply({ chat: createPendingResponse }, { tools: [TEST_TOOL] });

    await jest.advanceTimersByTimeAsync(10 * 60_000);

    expect(reply.failure?.code).toBe('ollama_work_timeout');
  });

  test.each([
    ['refuses', () => Promise.reject(new Error('ECONNREFUSED'))],
    ['never responds to', createPendingResponse],
  ])('fails after 60 s without data when the server %s the probes', async (_name, version) => {
    const sendChatResponse = () => createLinesResponse([TEXT_LINE], { staysOpen: true });
    const { reply } = startOllamaReply({ chat: sendChatResponse, version }, { tools: [TEST_TOOL] });

    await jest.advanceTimersByTimeAsync(61_000);

    expect(reply.failure?.code).toBe('reply_timeout');
  });
});
