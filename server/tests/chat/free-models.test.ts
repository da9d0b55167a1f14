import { describe, expect, test } from 'vitest';
import { OPENROUTER_ENTRIES, SCRIPTED_MODELS_FILE } from '../../dev/upstream/catalog.js';
import { encodeBase64, PCM_BYTES, PNG_BYTES } from '../../dev/upstream/media.js';
import { startChat } from '../support/server.js';
import { FREE_IMAGE_MODEL_ID, FREE_MODEL_ID, HOSTED_MODEL_ID } from '../support/socket.js';

const FREE_ACCOUNT = { plan: 'free' } as const;
const CHAT_REQUEST = { modelId: FREE_MODEL_ID };
const IMAGE_REQUEST = { modelId: FREE_IMAGE_MODEL_ID, text: 'A lighthouse' };

describe('a free account', () => {
  test('chats with a free model', async () => {
    const { socket } = await startChat(FREE_ACCOUNT);

    expect((await socket.requestReply({ ...CHAT_REQUEST, text: '2+2' })).text).toBe('2 + 2 = 4.');
  });

  test.each([
    [{ modelId: HOSTED_MODEL_ID }, 'plan_required'],
    [{ modelId: 'openrouter:scripted/coder' }, 'key_required'],
    [{ modelId: 'openrouter:scripted/video' }, 'key_required'],
    [{ modelId: 'openrouter:scripted/image-chat', mediaKind: 'image' as const }, 'key_required'],
    [{ modelId: 'openrouter:scripted/coder:free' }, 'unknown_model'],
    [{ modelId: `${FREE_MODEL_ID}:online` }, 'unknown_model'],
    [{ modelId: 'scripted-pro' }, 'unknown_model'],
    [{ modelId: 'local:tiny' }, 'unknown_model'],
  ])('reaches no upstream with %j, even with prepaid tokens', async (fields, code) => {
    const { server, socket } = await startChat({ ...FREE_ACCOUNT, prepaidTokens: 5000 });

    const { finalFrame } = await socket.requestReply(fields);

    expect(finalFrame).toMatchObject({ code });
    expect(server.upstream.requests).toEqual([]);
  });

  test('cannot add billable fields to the upstream request', async () => {
    const { server, socket } = await startChat(FREE_ACCOUNT);
    const extraFields = {
      model: 'scripted/coder',
      models: ['scripted/coder'],
      plugins: [{ id: 'web' }],
    };

    await socket.requestReply({ ...CHAT_REQUEST, ...extraFields });

    expect(server.upstream.requests[0]?.body).toEqual({
      model: 'scripted/chat:free',
      messages: [{ role: 'user', content: 'hi' }],
      stream: true,
      stream_options: { include_usage: true },
    });
  });

  test('cannot chat with an image model that the operator pays for', async () => {
    const modelsFile = {
      ...SCRIPTED_MODELS_FILE,
      freeImageModels: [{ id: 'scripted/image-chat' }],
    };
    const { server, socket } = await startChat(FREE_ACCOUNT, { modelsFile });

    await socket.requestReply({ modelId: 'openrouter:scripted/image-chat' });

    expect(server.upstream.requests).toMatchObject([{ path: '/api/v1/images' }]);
  });

  test('gets key_required without OPENROUTER_API_KEY', async () => {
    const { socket } = await startChat(FREE_ACCOUNT, { environment: { OPENROUTER_API_KEY: '' } });

    expect((await socket.requestReply(CHAT_REQUEST)).finalFrame).toMatchObject({
      code: 'key_required',
    });
  });
});

describe('media', () => {
  test('delivers an image after a progress delta', async () => {
    const { socket } = await startChat(FREE_ACCOUNT);

    const { deltas } = await socket.requestReply(IMAGE_REQUEST);

    expect(deltas.map(({ media }) => media)).toEqual([
      undefined,
      { kind: 'image', mimeType: 'image/png', base64: encodeBase64(PNG_BYTES) },
    ]);
  });

  test('delivers the audio of a free speech model', async () => {
    const { server, socket } = await startChat(FREE_ACCOUNT);
    const speechEntry = OPENROUTER_ENTRIES.find(({ id }) => id === 'scripted/speech');
    const data = [{ ...speechEntry, id: 'speech:free', pricing: {} }];
    server.upstream.setHandler('/v1/models', (c) => c.json({ data }));

    const { deltas } = await socket.requestReply({ modelId: 'openrouter:speech:free' });

    expect(deltas.at(-1)?.media).toEqual({
      kind: 'audio',
      mimeType: 'audio/pcm',
      base64: encodeBase64(PCM_BYTES),
    });
  });

  test('repeats the progress delta while the upstream request is pending', async () => {
    const { server, socket } = await startChat(FREE_ACCOUNT, {
      timeouts: { mediaProgressIntervalMs: 5 },
    });
    server.upstream.setHandler('/images', () => new Promise<never>(() => undefined));

    socket.startReply(IMAGE_REQUEST);

    await expect.poll(() => socket.frames.length).toBeGreaterThan(3);
  });

  test('gives upstream_timeout after mediaDeadlineMs', async () => {
    const { server, socket } = await startChat(FREE_ACCOUNT, { timeouts: { mediaDeadlineMs: 50 } });
    server.upstream.setHandler('/images', () => new Promise<never>(() => undefined));

    expect((await socket.requestReply(IMAGE_REQUEST)).finalFrame).toMatchObject({
      code: 'upstream_timeout',
    });
  });
});

describe('the daily quota', () => {
  const singleRequestOptions = { environment: { FREE_DAILY_REQUEST_LIMIT: '1' } };

  test('refuses further requests until midnight UTC', async () => {
    const { socket } = await startChat(FREE_ACCOUNT, singleRequestOptions);
    await socket.requestReply(CHAT_REQUEST);

    expect((await socket.requestReply(CHAT_REQUEST)).finalFrame).toMatchObject({
      code: 'daily_limit_reached',
      resetAt: '2027-01-16T00:00:00.000Z',
    });
  });

  test('resets at midnight UTC', async () => {
    const { server, socket } = await startChat(FREE_ACCOUNT, singleRequestOptions);
    await socket.requestReply(CHAT_REQUEST);

    server.clock.setTime('2027-01-16T00:00:00Z');

    expect((await socket.requestReply(CHAT_REQUEST)).finalFrame.type).toBe('done');
  });

  test('is separate for each account', async () => {
    const { server, socket } = await startChat(FREE_ACCOUNT, singleRequestOptions);
    await socket.requestReply(CHAT_REQUEST);
    const otherSocket = await (await server.createUser()).openSocket();

    expect((await otherSocket.requestReply(CHAT_REQUEST)).finalFrame.type).toBe('done');
  });

  test('does not count a request that failed without output', async () => {
    const { socket } = await startChat(FREE_ACCOUNT, singleRequestOptions);
    await socket.requestReply({ ...CHAT_REQUEST, text: 'error 503' });

    expect((await socket.requestReply(CHAT_REQUEST)).finalFrame.type).toBe('done');
  });

  test('allows five images per account', async () => {
    const { socket } = await startChat(FREE_ACCOUNT);

    const replies = await Promise.all(
      Array.from({ length: 7 }, () => socket.requestReply(IMAGE_REQUEST)),
    );

    expect(replies.filter(({ finalFrame }) => finalFrame.type === 'done')).toHaveLength(5);
  });

  test('caps the images of all accounts together', async () => {
    const environment = { FREE_DAILY_IMAGE_TOTAL_LIMIT: '1' };
    const { server, socket } = await startChat(FREE_ACCOUNT, { environment });
    await socket.requestReply(IMAGE_REQUEST);
    const otherSocket = await (await server.createUser()).openSocket();

    expect((await otherSocket.requestReply(IMAGE_REQUEST)).finalFrame).toMatchObject({
      code: 'daily_limit_reached',
    });
  });
});
