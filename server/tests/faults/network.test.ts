import { once } from 'node:events';
import { request } from 'node:http';
import { stream } from 'hono/streaming';
import { expect, test, vi } from 'vitest';
import { usageEvents } from '../../src/db/schema.js';
import { startChat, startTestServer, type TestServer, type TestUser } from '../support/server.js';
import { FREE_MODEL_ID, HOSTED_MODEL_ID } from '../support/socket.js';
import { CHAT_PATH, formatFinalEvents, formatTextEvent } from '../support/upstream.js';
import { createUsageEvent, uploadUsage } from '../support/usage.js';

const CHUNK_BYTES = 64 * 1024;
// More than the socket buffers between the upstream and the client can hold.
const CHUNK_COUNT = 1000;

/** Streams 64 MB as fast as it is read, and counts the chunks written so far. */
function streamLargeReply(server: TestServer): { chunkCount: number } {
  const progress = { chunkCount: 0 };
  const event = formatTextEvent('x'.repeat(CHUNK_BYTES));
  server.upstream.setHandler(CHAT_PATH, (c) =>
    stream(c, async (body) => {
      for (; progress.chunkCount < CHUNK_COUNT && !body.aborted; progress.chunkCount += 1) {
        await body.write(event);
      }
      await body.write(formatFinalEvents(CHUNK_COUNT));
    }),
  );
  return progress;
}

function waitUntilStalled(progress: { chunkCount: number }): Promise<boolean> {
  let previousCount = 0;
  function isUnchanged(): boolean {
    const hasStalled = progress.chunkCount > 0 && progress.chunkCount === previousCount;
    previousCount = progress.chunkCount;
    return hasStalled;
  }
  return vi.waitUntil(isUnchanged, { timeout: 30_000, interval: 300 });
}

async function startStalledReply(options?: Parameters<typeof startChat>[1]) {
  const { server, socket } = await startChat({ plan: 'free' }, options);
  const progress = streamLargeReply(server);
  socket.webSocket.pause();
  const conversationId = socket.startReply({ modelId: FREE_MODEL_ID });
  await waitUntilStalled(progress);
  return { server, socket, progress, conversationId };
}

test('a stalled client stalls the upstream, and then receives the whole reply', async () => {
  const { socket, progress, conversationId } = await startStalledReply();
  const stalledChunkCount = progress.chunkCount;

  socket.webSocket.resume();

  expect(stalledChunkCount).toBeLessThan(CHUNK_COUNT / 2);
  expect((await socket.waitForReply(conversationId)).text.length).toBe(CHUNK_BYTES * CHUNK_COUNT);
});

test('the reply of a client that stays stalled is aborted and settled', async () => {
  const { server } = await startStalledReply({ timeouts: { upstreamIdleMs: 1000 } });

  await expect.poll(() => server.upstream.requests[0]?.isOpen).toBe(false);
  await expect
    .poll(() => server.context.db.select().from(usageEvents))
    .toMatchObject([{ reservedUntil: null }]);
});

/** Sends the first `byteCount` bytes of an upload and drops the connection without reading. */
async function sendInterruptedUpload(
  user: TestUser,
  body: string,
  byteCount: number,
): Promise<void> {
  const headers = {
    authorization: `Bearer ${user.token}`,
    'content-type': 'application/json',
    'content-length': body.length,
  };
  const upload = request(`${user.api.url}/usage`, { method: 'POST', headers, agent: false });
  upload.write(body.slice(0, byteCount), () => upload.destroy());
  await once(upload, 'error');
}

test('a batch that is interrupted at any offset and then sent again is charged once', async () => {
  const user = await (await startTestServer()).createUser({ plan: 'pro' });
  const events = Array.from({ length: 50 }, () => createUsageEvent({ modelId: HOSTED_MODEL_ID }));
  const body = JSON.stringify({ events });

  for (const fraction of [0.01, 0.5, 0.99, 1, 1]) {
    await sendInterruptedUpload(user, body, Math.ceil(body.length * fraction));
  }
  await uploadUsage(user, events);

  expect((await user.api.getAccount()).allowanceUsedTokens).toBe(5000);
});
