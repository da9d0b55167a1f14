import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { SCRIPTED_MODELS_FILE } from '../../dev/upstream/catalog.js';
import { TestClock } from '../support/clock.js';
import {
  createTemporaryDirectory,
  SERVER_DIRECTORY,
  startProcess,
  stopProcess,
} from '../support/processes.js';
import { startServerProcess } from '../support/server-process.js';
import { createTestEnvironment, startTestServer } from '../support/server.js';
import { openSocket } from '../support/socket.js';

const NODE_ARGUMENTS = ['--import', 'tsx', 'src/main.ts'];

/** Streams a reply that reserves the whole balance from an instance in another process. */
async function startStreamingProcess(workerCount: number) {
  const clock = new TestClock();
  clock.setTime(new Date().toISOString());
  const server = await startTestServer({ clock });
  const user = await server.createUser({ plan: 'starter', usedTokens: 295_000 });

  const modelsFile = join(createTemporaryDirectory(), 'models.json');
  writeFileSync(modelsFile, JSON.stringify(SCRIPTED_MODELS_FILE));
  const environment = {
    ...createTestEnvironment(server.upstream),
    MODELS_FILE: modelsFile,
    WORKER_COUNT: String(workerCount),
  };
  const { url, child } = await startServerProcess(NODE_ARGUMENTS, environment);

  const socket = await openSocket(url, user.token);
  const conversationId = await socket.startStreamingReply({ requestId: randomUUID() });
  return { clock, user, child, socket, conversationId };
}

test("a killed instance's reservation expires uncharged within 2 minutes", async () => {
  const { clock, user, child } = await startStreamingProcess(2);
  const socket = await user.openSocket();

  await stopProcess(child, 'SIGKILL');
  const blockedReply = await socket.requestReply();
  clock.setTime(new Date(Date.now() + 120_000).toISOString());
  const laterReply = await socket.requestReply({ text: '2+2' });

  expect(blockedReply.finalFrame).toMatchObject({ code: 'balance_reserved' });
  expect(laterReply.finalFrame).toMatchObject({ type: 'done', balance: { remainingTokens: 4995 } });
});

test.each([1, 2])(
  'with WORKER_COUNT %i, SIGTERM settles the open reply and exits with status 0',
  async (workerCount) => {
    const { user, child, socket, conversationId } = await startStreamingProcess(workerCount);

    await stopProcess(child, 'SIGTERM');

    const { outputTokens } = (await socket.waitForReply(conversationId)).finalFrame;
    expect(child.exitCode).toBe(0);
    expect(outputTokens).toBeGreaterThan(0);
    expect((await user.api.getAccount()).remainingTokens).toBe(5000 - outputTokens);
  },
);

test('exits with status 1 when its workers cannot listen', async () => {
  const { url, upstream } = await startTestServer();
  const usedPort = new URL(url).port;
  const env = {
    ...process.env,
    ...createTestEnvironment(upstream),
    PORT: usedPort,
    WORKER_COUNT: '2',
  };

  const child = await startProcess(process.execPath, NODE_ARGUMENTS, {
    cwd: SERVER_DIRECTORY,
    env,
  });
  await once(child, 'exit');

  expect(child.exitCode).toBe(1);
});
