import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseClientFrame } from '../../src/chat/parse-client-frame.js';
import { serverFrameSchema } from '../../src/chat/server-frames.js';
import { startChat, startTestServer } from '../support/server.js';
import { openSocket } from '../support/socket.js';

const SEED = 20_270_115;

test('closes with 4401 on an unknown token', async () => {
  const socket = await openSocket((await startTestServer()).url, 'unknown');

  expect(await socket.closeCode).toBe(4401);
});

test('closes with 4401 when the first frame is not auth', async () => {
  const socket = await openSocket((await startTestServer()).url);

  socket.startReply();

  expect(await socket.closeCode).toBe(4401);
});

test('closes with 4401 when no frame arrives in time', async () => {
  const server = await startTestServer({ timeouts: { socketAuthMs: 10 } });

  expect(await (await openSocket(server.url)).closeCode).toBe(4401);
});

test('closes with 1009 on a first frame above 4 KB', async () => {
  const socket = await openSocket((await startTestServer()).url, 'x'.repeat(5000));

  expect(await socket.closeCode).toBe(1009);
});

test('does not wait for the end of a first frame above 4 KB', async () => {
  const socket = await openSocket((await startTestServer()).url);

  socket.socket.send('x'.repeat(5000), { fin: false });

  expect(await socket.closeCode).toBe(1009);
});

test('accepts a large frame sent directly after auth', async () => {
  const { socket } = await startChat({ plan: 'pro' });
  const images = [{ mimeType: 'image/png' as const, base64: 'A'.repeat(4_000_000) }];

  expect((await socket.requestReply({ images })).final.type).toBe('done');
});

test('closes with 1009 on a frame above 16 MB', async () => {
  const { socket } = await startChat({ plan: 'pro' });

  socket.startReply({ text: 'x'.repeat(16 * 1024 * 1024) });

  expect(await socket.closeCode).toBe(1009);
});

test('terminates a socket that sends no pong', async () => {
  const server = await startTestServer({ timeouts: { heartbeatIntervalMs: 20 } });
  const { token } = await server.createUser();

  const socket = await openSocket(server.url, token, { autoPong: false });

  expect(await socket.closeCode).toBe(1006);
});

test('rejects an invalid send frame with its ids and the field name', async () => {
  const { socket } = await startChat({ plan: 'pro' });
  const requestId = crypto.randomUUID();

  const { final } = await socket.requestReply({ requestId, temperature: 9 });

  expect(final).toMatchObject({
    requestId,
    code: 'invalid_frame',
    message: expect.stringContaining('temperature'),
  });
});

test('rejects a large invalid frame without listing its issues', () => {
  const toolCalls = Array.from({ length: 100_000 }, () => ({}));
  const history = [{ role: 'assistant', text: '', toolCalls }];
  const frame = { type: 'send', conversationId: 'a', modelId: 'b', text: '', history };

  expect(parseClientFrame(JSON.stringify(frame))).toMatchObject({
    conversationId: 'a',
    code: 'invalid_frame',
    message: 'The frame does not match the ClientFrame schema',
  });
});

test('stays usable after malformed frames', async () => {
  const { socket } = await startChat({ plan: 'pro' });
  const messages = ['', '{', 'null', '{"type":"auth","token":"again"}', Buffer.from([0xff])];

  for (const message of messages) socket.socket.send(message);
  const { final } = await socket.requestReply();

  expect(socket.frames.filter((frame) => frame.type === 'error')).toHaveLength(messages.length);
  expect(final.type).toBe('done');
});

test('parses any input into a client frame or a valid error frame', () => {
  const frameLike = fc.record(
    {
      type: fc.constantFrom('auth', 'send', 'stop', 'delta'),
      conversationId: fc.oneof(fc.string(), fc.jsonValue()),
      requestId: fc.oneof(fc.uuid(), fc.jsonValue()),
      modelId: fc.string(),
      text: fc.oneof(fc.string(), fc.jsonValue()),
      history: fc.jsonValue(),
    },
    { requiredKeys: ['type'] },
  );
  const input = fc.oneof(
    fc.string(),
    fc.json(),
    frameLike.map((frame) => JSON.stringify(frame)),
  );

  fc.assert(
    fc.property(input, (data) => {
      const frame = parseClientFrame(data);
      if (frame.type !== 'error') return ['auth', 'send', 'stop'].includes(frame.type);
      return frame.code === 'invalid_frame' && serverFrameSchema.safeParse(frame).success;
    }),
    { seed: SEED, numRuns: 2000 },
  );
});

test('a shutdown ends a running reply with an error and closes with 1001', async () => {
  const { server, socket } = await startChat({ plan: 'pro' });
  const conversationId = await socket.startStreamingReply();

  await server.close();

  expect((await socket.waitForReply(conversationId)).final).toMatchObject({
    code: 'service_unavailable',
  });
  expect(await socket.closeCode).toBe(1001);
});
