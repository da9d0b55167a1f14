import { expect, test } from 'vitest';
import { pairDevice } from '../support/devices.js';
import { startChat } from '../support/server.js';
import { HOSTED_MODEL_ID, openSocket } from '../support/socket.js';
import { createUsageEvent, readLedger, uploadUsage } from '../support/usage.js';
import { startPostgresCluster } from './postgres-cluster.js';

async function startChatOnOwnCluster() {
  const cluster = await startPostgresCluster();
  const environment = { DATABASE_URL: cluster.databaseUrl };
  // Without the periodic check, only a notification can close a revoked socket.
  const timeouts = { heartbeatIntervalMs: 3_600_000 };
  return { cluster, ...(await startChat({ plan: 'pro' }, { environment, timeouts })) };
}

test('during an outage, requests fail with errors that do not sign the user out', async () => {
  const { cluster, server, user, socket } = await startChatOnOwnCluster();
  await socket.requestReply();

  await cluster.crashCluster();

  expect((await server.api.sendRequest('GET /health')).status).toBe(503);
  expect((await user.api.sendRequest('GET /account')).status).toBe(500);
  expect((await socket.requestReply()).finalFrame).toMatchObject({ code: 'service_unavailable' });
  expect(await (await user.openSocket()).closeCode).toBe(1013);
});

test('a reply that ends during an outage is charged once after the restart', async () => {
  const { cluster, user, socket } = await startChatOnOwnCluster();
  const conversationId = await socket.startStreamingReply();

  await cluster.crashCluster();
  const [{ finalFrame }] = await Promise.all([
    socket.stopReply(conversationId),
    cluster.startCluster(),
  ]);

  expect(finalFrame.outputTokens).toBeGreaterThan(0);
  expect((await user.api.getAccount()).allowanceUsedTokens).toBe(finalFrame.outputTokens);
});

test('uploads that a crash interrupts are charged once when they are sent again', async () => {
  const { cluster, server, user } = await startChatOnOwnCluster();
  const batches = Array.from({ length: 40 }, () => [
    createUsageEvent({ modelId: HOSTED_MODEL_ID }),
  ]);
  const uploadBatches = () => batches.map((events) => uploadUsage(user, events));

  const interruptedUploads = uploadBatches();
  await Promise.race(interruptedUploads);
  await cluster.crashCluster();
  await Promise.all(interruptedUploads);
  await cluster.startCluster();
  await Promise.all(uploadBatches());

  const account = await user.api.getAccount();
  expect(account.allowanceUsedTokens).toBe(4000);
  expect(account).toMatchObject(await readLedger(server, account));
});

test('a revocation closes a socket that was opened before the restart', async () => {
  const { cluster, server, user } = await startChatOnOwnCluster();
  const device = await pairDevice(user);
  const deviceSocket = await openSocket(server.url, device.token);
  await deviceSocket.requestReply();
  await cluster.crashCluster();
  await cluster.startCluster();

  await user.api.sendRequest(`DELETE /devices/${device.id}`);

  expect(await deviceSocket.closeCode).toBe(4401);
});
