import { describe, expect, test } from 'vitest';
import { TEST_PASSWORD } from '../dev/test-accounts.js';
import { createPairingCode, listDevices, pairDevice } from './support/devices.js';
import { startServerWithProUser, startTestServer, type TestServer } from './support/server.js';

const ORIGIN = 'https://satchel.test';

interface PageRequest {
  token?: string;
  form?: Record<string, string>;
  origin?: string;
}

function requestPage(
  server: TestServer,
  path: string,
  request: PageRequest = {},
): Promise<Response> {
  const { token = '', form, origin = ORIGIN } = request;
  return fetch(server.url + path, {
    method: form ? 'POST' : 'GET',
    body: form && new URLSearchParams(form),
    headers: { origin, cookie: `__Host-satchel_session=${token}` },
    redirect: 'manual',
  });
}

describe('the session cookie', () => {
  test('is HttpOnly, Secure and SameSite', async () => {
    const { server, user } = await startServerWithProUser();
    const form = { email: user.email, password: TEST_PASSWORD };

    const response = await requestPage(server, '/sign-in/password', { form });

    expect(response.headers.get('set-cookie')).toMatch(
      /^__Host-satchel_session=.+; HttpOnly; Secure; SameSite=Lax$/,
    );
  });

  test.each(['/my/plan', '/my/devices', '/my/account'])('is required by %s', async (path) => {
    const response = await requestPage(await startTestServer(), path);

    expect(response.headers.get('location')).toBe('/sign-in');
  });

  test('does not accept a device token', async () => {
    const { server, user } = await startServerWithProUser();

    const response = await requestPage(server, '/my/account', await pairDevice(user));

    expect(response.headers.get('location')).toBe('/sign-in');
  });

  test('does not authenticate the API', async () => {
    const { server, user } = await startServerWithProUser();

    expect((await requestPage(server, '/account', user)).status).toBe(401);
  });

  test('is revoked by signing out', async () => {
    const { server, user } = await startServerWithProUser();

    await requestPage(server, '/my/sign-out', { token: user.token, form: {} });

    expect((await user.api.sendRequest('GET /account')).status).toBe(401);
  });
});

test.each(['/sign-in', '/sign-in/password', '/my/sign-out', '/my/account/delete'])(
  '%s refuses a form from another origin',
  async (path) => {
    const { server, user } = await startServerWithProUser();
    const form = { email: user.email, password: TEST_PASSWORD };

    const response = await requestPage(server, path, {
      ...user,
      form,
      origin: 'https://other.test',
    });

    expect(response.status).toBe(403);
  },
);

test('a page allows no script', async () => {
  const { headers } = await requestPage(await startTestServer(), '/sign-in?token=abc');

  expect(headers.get('content-security-policy')).toMatch(
    /^default-src 'none'(?!.*(script|unsafe))/,
  );
});

test('a page is not cached', async () => {
  const { headers } = await requestPage(await startTestServer(), '/sign-in?token=abc');

  expect(headers.get('cache-control')).toBe('no-store');
});

test('escapes HTML in a device label', async () => {
  const { server, user } = await startServerWithProUser();
  const code = await createPairingCode(user);
  await server.api.sendRequest('POST /devices/claim', { code, label: '<b>"Laptop"</b>' });

  const page = await (await requestPage(server, '/my/devices', user)).text();

  expect(page).toContain('&lt;b&gt;&quot;Laptop&quot;&lt;/b&gt;');
  expect(page).not.toContain('<b>');
});

test('the free plan cannot generate a pairing code', async () => {
  const server = await startTestServer();

  const response = await requestPage(server, '/my/devices', {
    ...(await server.createUser()),
    form: {},
  });

  expect(response.status).toBe(403);
});

test("another account's device cannot be revoked", async () => {
  const { server, user } = await startServerWithProUser();
  const device = await pairDevice(user);
  const { token } = await server.createUser({ plan: 'pro' });

  const response = await requestPage(server, `/my/devices/${device.id}/revoke`, {
    token,
    form: {},
  });

  expect(response.status).toBe(404);
  expect(await listDevices(user)).toHaveLength(1);
});

test('an account is not deleted when the typed address differs', async () => {
  const { server, user } = await startServerWithProUser();

  const response = await requestPage(server, '/my/account/delete', {
    ...user,
    form: { email: 'other@satchel.test' },
  });

  expect(response.status).toBe(400);
  expect((await user.api.getAccount()).id).toBe(user.id);
});
