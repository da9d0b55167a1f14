import { describe, expect, test } from 'vitest';
import { grantPlan } from '../src/account/accounts.js';
import { runMaintenance } from '../src/maintenance.js';
import { createPairingCode, listDevices, pairDevice } from './support/devices.js';
import { submitFakeReceipt } from './support/purchases.js';
import { startServerWithProUser, startTestServer, type TestServer } from './support/server.js';
import { openSocket } from './support/socket.js';

function claimCode(server: TestServer, code: string) {
  return server.api.sendRequest('POST /devices/claim', { code, label: 'Laptop' });
}

describe('pairing', () => {
  test('is refused on the free plan', async () => {
    const user = await (await startTestServer()).createUser();

    expect((await user.api.sendRequest('POST /devices/pair')).body.error?.code).toBe(
      'plan_required',
    );
  });

  test('refuses a 61st code for one IP address in an hour', async () => {
    const server = await startTestServer();
    const users = await Promise.all([1, 2, 3, 4].map(() => server.createUser({ plan: 'pro' })));

    const responses = await Promise.all(
      Array.from({ length: 61 }, (_, index) =>
        users[index % 4]!.api.sendRequest('POST /devices/pair'),
      ),
    );

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
  });

  test('accepts the code in lower case and without its hyphen', async () => {
    const { server, user } = await startServerWithProUser();
    const code = await createPairingCode(user);

    expect((await claimCode(server, code.toLowerCase().replace('-', ''))).status).toBe(200);
  });

  test('accepts one of five concurrent claims', async () => {
    const { server, user } = await startServerWithProUser();
    const code = await createPairingCode(user);

    await Promise.all(Array.from({ length: 5 }, () => claimCode(server, code)));

    expect(await listDevices(user)).toHaveLength(1);
  });

  test('rejects the code after 10 minutes', async () => {
    const { server, user } = await startServerWithProUser();
    const code = await createPairingCode(user);

    server.clock.advanceTime({ minutes: 10 });

    expect((await claimCode(server, code)).body.error?.code).toBe('invalid_code');
  });

  test('rejects the code after a downgrade', async () => {
    const { server, user } = await startServerWithProUser();
    const code = await createPairingCode(user);

    await grantPlan(server.context, user.id, 'starter');

    expect((await claimCode(server, code)).body.error?.code).toBe('invalid_code');
  });
});

describe('a device token', () => {
  test("charges its replies to the account's balance", async () => {
    const { server, user } = await startServerWithProUser();
    const socket = await openSocket(server.url, (await pairDevice(user)).token);

    await socket.requestReply({ text: '2+2' });

    expect((await user.api.getAccount()).allowanceUsedTokens).toBe(5);
  });

  test.each([
    ['GET /account', undefined, 200],
    ['GET /usage', undefined, 200],
    ['POST /auth/sign-out', undefined, 204],
    ['DELETE /account', undefined, 403],
    ['PUT /account/password', { password: 'long enough' }, 403],
    ['POST /usage', { events: [] }, 403],
    ['GET /purchases', undefined, 403],
    ['POST /purchases', { store: 'app_store', receipt: 'r' }, 403],
    ['GET /devices', undefined, 403],
    ['POST /devices/pair', undefined, 403],
    ['POST /sms/verification', { phoneNumber: '+33612345678' }, 403],
  ])('gets from %s with body %j the status %i', async (route, body, expectedStatus) => {
    const device = await pairDevice((await startServerWithProUser()).user);

    expect((await device.api.sendRequest(route, body)).status).toBe(expectedStatus);
  });

  test('is listed with its label and last use', async () => {
    const { server, user } = await startServerWithProUser();
    const device = await pairDevice(user);
    server.clock.setTime('2027-01-20T09:00:00Z');

    await device.api.getAccount();

    expect(await listDevices(user)).toMatchObject([
      { id: device.id, kind: 'cli', label: 'Laptop', lastUsedAt: '2027-01-20T09:00:00.000Z' },
    ]);
  });

  test('revokes itself but no other device', async () => {
    const { user } = await startServerWithProUser();
    const [device, otherDevice] = [await pairDevice(user), await pairDevice(user)];

    await device.api.sendRequest(`DELETE /devices/${otherDevice.id}`);
    await device.api.sendRequest(`DELETE /devices/${device.id}`);

    expect(await listDevices(user)).toMatchObject([{ id: otherDevice.id }]);
  });

  test('is not listed for another account', async () => {
    const { server, user } = await startServerWithProUser();
    await pairDevice(user);
    const otherUser = await server.createUser({ plan: 'pro' });

    expect(await listDevices(otherUser)).toEqual([]);
  });

  test('cannot be revoked by another account', async () => {
    const { server, user } = await startServerWithProUser();
    const device = await pairDevice(user);
    const otherUser = await server.createUser({ plan: 'pro' });

    expect((await otherUser.api.sendRequest(`DELETE /devices/${device.id}`)).status).toBe(404);
  });
});

describe('revocation', () => {
  test('closes a streaming socket on another instance', async () => {
    const { server, user } = await startServerWithProUser();
    const device = await pairDevice(user);
    const socket = await openSocket((await server.startSecondInstance()).url, device.token);
    await socket.startStreamingReply();

    await user.api.sendRequest(`DELETE /devices/${device.id}`);

    expect(await socket.closeCode).toBe(4401);
  });

  test("leaves the account's other sockets open", async () => {
    const { server, user } = await startServerWithProUser();
    const device = await pairDevice(user);
    const [deviceSocket, appSocket] = [
      await openSocket(server.url, device.token),
      await user.openSocket(),
    ];
    await Promise.all([deviceSocket.requestReply(), appSocket.requestReply()]);

    await user.api.sendRequest(`DELETE /devices/${device.id}`);
    await deviceSocket.closeCode;

    expect((await appSocket.requestReply()).finalFrame.type).toBe('done');
  });

  test.each([
    ['free', 401],
    ['starter', 401],
    ['ultra', 200],
  ] as const)('after a change from pro to %s a device gets %i', async (plan, expectedStatus) => {
    const { server, user } = await startServerWithProUser();
    const device = await pairDevice(user);

    await grantPlan(server.context, user.id, plan);

    expect((await device.api.sendRequest('GET /account')).status).toBe(expectedStatus);
  });

  test("refuses a device's first request after the subscription expires", async () => {
    const server = await startTestServer();
    const user = await server.createUser();
    await submitFakeReceipt(user, { productId: 'satchel.pro.monthly' });
    const device = await pairDevice(user);

    server.clock.advanceTime({ months: 1, days: 1 });

    expect((await device.api.sendRequest('GET /account')).status).toBe(401);
  });

  test('closes an idle socket when the subscription expires', async () => {
    const server = await startTestServer();
    const user = await server.createUser();
    await submitFakeReceipt(user, { productId: 'satchel.pro.monthly' });
    const socket = await openSocket(server.url, (await pairDevice(user)).token);
    await socket.requestReply();

    server.clock.advanceTime({ months: 1, days: 1 });
    await runMaintenance(server.context);

    expect(await socket.closeCode).toBe(4401);
  });
});
