import { expect, test } from 'vitest';
import { startChat, startTestServer } from '../support/server.js';
import { openSocket } from '../support/socket.js';

test('closes with 4401 on an unknown token', async () => {
  const socket = await openSocket((await startTestServer()).url, 'unknown');

  expect(await socket.closeCode).toBe(4401);
});

test('closes with 4401 when the first frame is not auth', async () => {
  const socket = await openSocket((await startTestServer()).url);

  socket.startReply();

  expect(await socket.closeCode).toBe(4401);
});

test('closes with 4401 when no frame arrives within socketAuthMs', async () => {
  const server = await startTestServer({ timeouts: { socketAuthMs: 10 } });

  expect(await (await openSocket(server.url)).closeCode).toBe(4401);
});

test('closes with 1009 on a first frame above 4 KB', async () => {
  const socket = await openSocket((await startTestServer()).url, 'x'.repeat(5000));

  expect(await socket.closeCode).toBe(1009);
});

test('does not wait for the end of a first frame above 4 KB', async () => {
  const socket = await openSocket((await startTestServer()).url);

  socket.webSocket.send('x'.repeat(5000), { fin: false });

  expect(await socket.closeCode).toBe(1009);
});

test('accepts a large frame sent directly after auth', async () => {
  const { socket } = await startChat({ plan: 'pro' });
  const images = [{ mimeType: 'image/png' as const, base64: 'A'.repeat(4_000_000) }];

  expect((await socket.requestReply({ images })).finalFrame.type).toBe('done');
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

  const { finalFrame } = await socket.requestReply({ requestId, temperature: 9 });

  expect(finalFrame).toMatchObject({
    requestId,
    code: 'invalid_frame',
    message: expect.stringContaining('temperature'),
  });
});

test('stays usable after malformed frames', async () => {
  const { socket } = await startChat({ plan: 'pro' });
  const messages = ['', '{', 'null', '{"type":"auth","token":"again"}', Buffer.from([0xff])];

  for (const message of messages) socket.webSocket.send(message);
  const { finalFrame } = await socket.requestReply();

  expect(socket.frames.filter((frame) => frame.type === 'error')).toHaveLength(messages.length);
  expect(finalFrame.type).toBe('done');
});

test('a shutdown ends a running reply with an error and closes with 1001', async () => {
  const { server, socket } = await startChat({ plan: 'pro' });
  const conversationId = await socket.startStreamingReply();

  await server.close();

  expect((await socket.waitForReply(conversationId)).finalFrame).toMatchObject({
    code: 'service_unavailable',
  });
  expect(await socket.closeCode).toBe(1001);
});
