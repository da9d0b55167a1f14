import { stream } from 'hono/streaming';
import { describe, expect, test } from 'vitest';
import { FRUIT_CSV } from '../../dev/upstream/sample-files.js';
import { PARTIAL_TEXT, REASONING } from '../../dev/upstream/sample-texts.js';
import { startChat } from '../support/server.js';
import { CREATE_FILE_TOOL, FREE_MODEL_ID, HOSTED_MODEL_ID } from '../support/socket.js';
import { CHAT_PATH, formatEvent, formatFinalEvents, formatTextEvent } from '../support/upstream.js';

const PRO_ACCOUNT = { plan: 'pro' } as const;
const IMAGE = { mimeType: 'image/png', base64: 'AAAA' } as const;

describe('the stream', () => {
  test('relays text for a frame of only the three required fields', async () => {
    const { socket } = await startChat(PRO_ACCOUNT);

    socket.sendFrame({ type: 'send', conversationId: 'c', modelId: HOSTED_MODEL_ID, text: '2+2' });

    expect(await socket.waitForReply('c')).toMatchObject({
      text: '2 + 2 = 4.',
      finalFrame: { type: 'done', finishReason: 'stop', outputTokens: 5 },
    });
  });

  test('relays reasoning separately from text', async () => {
    const { socket } = await startChat(PRO_ACCOUNT);

    const { deltas } = await socket.requestReply({ text: 'think' });

    expect(deltas.map((delta) => delta.reasoning ?? '').join('')).toBe(REASONING);
  });

  test("relays llama.cpp's reasoning_content as reasoning", async () => {
    const { server, socket } = await startChat(PRO_ACCOUNT);
    const event = formatEvent({ choices: [{ delta: { reasoning_content: 'Hm' } }] });
    server.upstream.setHandler(CHAT_PATH, (c) => c.body(event + formatFinalEvents(1)));

    expect((await socket.requestReply()).deltas).toMatchObject([{ reasoning: 'Hm' }]);
  });

  test('relays a tool call in fragments', async () => {
    const { socket } = await startChat(PRO_ACCOUNT);

    const { deltas, finalFrame } = await socket.requestReply({
      text: 'csv',
      tools: [CREATE_FILE_TOOL],
    });

    const fragments = deltas.flatMap((delta) => delta.toolCall ?? []);
    expect(fragments[0]).toMatchObject({ index: 0, id: 'call_0', name: 'create_file' });
    expect(JSON.parse(fragments.map((fragment) => fragment.arguments).join(''))).toEqual(FRUIT_CSV);
    expect(finalFrame).toMatchObject({ finishReason: 'tool_calls' });
  });

  test('decodes events that are split inside a character', async () => {
    const { server, socket } = await startChat(PRO_ACCOUNT);
    const bytes = Buffer.from(formatTextEvent('é🌞') + formatFinalEvents(2));
    server.upstream.setHandler(CHAT_PATH, (c) =>
      stream(c, async (body) => {
        for (const byte of bytes) await body.write(Uint8Array.of(byte));
      }),
    );

    expect((await socket.requestReply()).text).toBe('é🌞');
  });

  test('runs replies of two conversations concurrently', async () => {
    const { socket } = await startChat(PRO_ACCOUNT);
    await socket.startStreamingReply();

    expect((await socket.requestReply({ text: '2+2' })).text).toBe('2 + 2 = 4.');
  });

  test('refuses a second reply in one conversation', async () => {
    const { socket } = await startChat(PRO_ACCOUNT);
    const conversationId = await socket.startStreamingReply();

    const { finalFrame } = await socket.requestReply({ conversationId });

    expect(finalFrame).toMatchObject({ code: 'conversation_busy' });
  });
});

describe('the upstream request', () => {
  test('carries history, images and tools in the OpenAI format', async () => {
    const { server, socket } = await startChat(PRO_ACCOUNT);

    await socket.requestReply({
      text: 'And this?',
      images: [IMAGE],
      tools: [CREATE_FILE_TOOL],
      temperature: 0.5,
      history: [
        { role: 'system', text: 'Be brief.' },
        { role: 'assistant', text: '', toolCalls: [{ id: 'a', name: 'f', arguments: '{}' }] },
        { role: 'tool', text: 'Done', toolCallId: 'a' },
      ],
    });

    const toolCall = { id: 'a', type: 'function', function: { name: 'f', arguments: '{}' } };
    const imagePart = { type: 'image_url', image_url: { url: 'data:image/png;base64,AAAA' } };
    expect(server.upstream.requests[0]?.body).toEqual({
      model: 'scripted-pro',
      messages: [
        { role: 'system', content: 'Be brief.' },
        { role: 'assistant', content: '', tool_calls: [toolCall] },
        { role: 'tool', content: 'Done', tool_call_id: 'a' },
        { role: 'user', content: [{ type: 'text', text: 'And this?' }, imagePart] },
      ],
      tools: [{ type: 'function', function: CREATE_FILE_TOOL }],
      temperature: 0.5,
      max_tokens: 8192,
      stream: true,
      stream_options: { include_usage: true },
    });
  });

  test.each([
    [HOSTED_MODEL_ID, '/v1/chat/completions', 'Bearer hosted-key'],
    [FREE_MODEL_ID, '/api/v1/chat/completions', 'Bearer sk-or-server'],
  ])('for %s goes to %s with its own key', async (modelId, path, authorization) => {
    const { server, socket } = await startChat(PRO_ACCOUNT);

    await socket.requestReply({ modelId });

    expect(server.upstream.requests).toMatchObject([{ path, authorization }]);
  });

  test('omits tools for a model without tool support', async () => {
    const { server, socket } = await startChat(PRO_ACCOUNT);

    await socket.requestReply({
      modelId: 'openrouter:scripted/plain:free',
      tools: [CREATE_FILE_TOOL],
    });

    expect(server.upstream.requests[0]?.body).not.toHaveProperty('tools');
  });

  test.each([
    ['an oversized prompt', { text: 'word '.repeat(200_000) }, 'prompt_too_long'],
    ['an empty prompt', { text: '' }, 'invalid_frame'],
    [
      'an image without vision',
      { modelId: 'hosted:satchel-swift', images: [IMAGE] },
      'invalid_frame',
    ],
    ['media from a text model', { mediaKind: 'image' as const }, 'invalid_frame'],
  ])('is not sent for %s', async (_description, fields, code) => {
    const { server, socket } = await startChat(PRO_ACCOUNT);

    const { finalFrame } = await socket.requestReply(fields);

    expect(finalFrame).toMatchObject({ code });
    expect(server.upstream.requests).toEqual([]);
  });

  test('is aborted by a stop frame', async () => {
    const { server, socket } = await startChat(PRO_ACCOUNT);

    const { finalFrame } = await socket.stopReply(await socket.startStreamingReply());

    expect(finalFrame.type).toBe('stop');
    await expect.poll(() => server.upstream.requests[0]?.isOpen).toBe(false);
  });

  test('is aborted by a disconnect', async () => {
    const { server, socket } = await startChat(PRO_ACCOUNT);
    await socket.startStreamingReply();

    socket.webSocket.terminate();

    await expect.poll(() => server.upstream.requests[0]?.isOpen).toBe(false);
  });
});

describe('an upstream failure', () => {
  test.each([
    ['error 400', 'prompt_too_long'],
    ['error 403', 'upstream_error'],
    ['error 500', 'upstream_error'],
    ['error 429', 'rate_limited'],
    ['error daily', 'daily_limit_reached'],
  ])('"%s" gives %s', async (text, code) => {
    const { socket } = await startChat(PRO_ACCOUNT);

    const { finalFrame } = await socket.requestReply({ modelId: FREE_MODEL_ID, text });

    expect(finalFrame).toMatchObject({ type: 'error', code });
  });

  test.each(['error 401', 'error 402'])(
    '"%s" on the server\'s key does not mention a key or credit',
    async (text) => {
      const { socket } = await startChat({ plan: 'free' });

      const { finalFrame } = await socket.requestReply({ modelId: FREE_MODEL_ID, text });

      expect(finalFrame).toMatchObject({
        code: 'upstream_error',
        message: 'The upstream request failed',
      });
    },
  );

  test.each([
    [
      { 'X-RateLimit-Reset': String(Date.parse('2027-01-15T12:00:45Z')) },
      '2027-01-15T12:00:45.000Z',
    ],
    [{ 'Retry-After': '30' }, '2027-01-15T12:00:30.000Z'],
  ])('with status 429 and headers %j resets at %s', async (headers, resetAt) => {
    const { server, socket } = await startChat(PRO_ACCOUNT);
    server.upstream.setHandler(CHAT_PATH, (c) => c.body(null, 429, headers));

    expect((await socket.requestReply()).finalFrame).toMatchObject({
      code: 'rate_limited',
      resetAt,
    });
  });

  test.each(['error midstream', 'error disconnect'])(
    '"%s" follows the partial text',
    async (text) => {
      const { socket } = await startChat(PRO_ACCOUNT);

      expect(await socket.requestReply({ text })).toMatchObject({
        text: PARTIAL_TEXT,
        finalFrame: { code: 'upstream_error' },
      });
    },
  );

  test.each([
    ['a malformed event', 'data: {"choices\n\n'],
    ['a stream without a finish reason', formatTextEvent('Hi')],
    ['an HTML page', '<html>Gateway</html>'],
  ])('such as %s gives upstream_error', async (_description, body) => {
    const { server, socket } = await startChat(PRO_ACCOUNT);
    server.upstream.setHandler(CHAT_PATH, (c) => c.body(body));

    expect((await socket.requestReply()).finalFrame).toMatchObject({ code: 'upstream_error' });
  });

  test('that sends only keep-alive comments gives upstream_timeout', async () => {
    const { server, socket } = await startChat(PRO_ACCOUNT, { timeouts: { upstreamIdleMs: 100 } });
    server.upstream.setHandler(CHAT_PATH, (c) =>
      stream(c, async (body) => {
        while (!body.aborted) await (await body.write(': PROCESSING\n\n')).sleep(10);
      }),
    );

    expect((await socket.requestReply()).finalFrame).toMatchObject({ code: 'upstream_timeout' });
  });
});
