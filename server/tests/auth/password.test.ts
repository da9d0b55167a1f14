import { expect, test } from 'vitest';
import { TEST_PASSWORD } from '../../dev/test-accounts.js';
import { loadAccount } from '../../src/account/accounts.js';
import type { Session } from '../../src/auth/schemas.js';
import { ApiClient } from '../support/api-client.js';
import { startTestServer, type TestServer } from '../support/server.js';

const NEW_PASSWORD = 'correct horse';

function signIn(server: TestServer, email: string, password: string) {
  return server.api.sendRequest<Session>('POST /auth/password', { email, password });
}

test('signs in with a password that was set', async () => {
  const server = await startTestServer();
  const user = await server.createUser();
  await user.api.sendRequest('PUT /account/password', { password: NEW_PASSWORD });

  const { body } = await signIn(server, user.email, NEW_PASSWORD);

  expect(body.account).toMatchObject({ id: user.id, hasPassword: true });
});

test('stores the password as an Argon2id hash', async () => {
  const server = await startTestServer();
  const user = await server.createUser();

  await user.api.sendRequest('PUT /account/password', { password: NEW_PASSWORD });

  expect((await loadAccount(server.context, user.id)).passwordHash).toMatch(/^\$argon2id\$/);
});

test('rejects a password of fewer than 8 characters', async () => {
  const user = await (await startTestServer()).createUser();

  const { body } = await user.api.sendRequest('PUT /account/password', { password: 'short' });

  expect(body.error?.code).toBe('invalid_request');
});

test('returns the same error for a wrong password and an unknown address', async () => {
  const server = await startTestServer();
  const user = await server.createUser();

  const wrongPasswordResponse = await signIn(server, user.email, 'wrong password');
  const unknownAddressResponse = await signIn(server, 'nobody@satchel.test', 'wrong password');

  expect(wrongPasswordResponse.body.error?.code).toBe('invalid_credentials');
  expect(unknownAddressResponse.body).toEqual(wrongPasswordResponse.body);
});

test('refuses the correct password after ten failures', async () => {
  const server = await startTestServer();
  const user = await server.createUser();
  await Promise.all(Array.from({ length: 10 }, () => signIn(server, user.email, 'wrong password')));

  expect((await signIn(server, user.email, TEST_PASSWORD)).status).toBe(429);
});

test('does not count successful sign-ins as failures', async () => {
  const server = await startTestServer();
  const user = await server.createUser();
  await Promise.all(Array.from({ length: 10 }, () => signIn(server, user.email, TEST_PASSWORD)));

  expect((await signIn(server, user.email, TEST_PASSWORD)).status).toBe(200);
});

test('setting a password revokes only the other sessions', async () => {
  const server = await startTestServer();
  const user = await server.createUser();
  const { body } = await signIn(server, user.email, TEST_PASSWORD);
  const otherSession = new ApiClient(server.url, body.sessionToken);

  await user.api.sendRequest('PUT /account/password', { password: NEW_PASSWORD });

  expect((await otherSession.sendRequest('GET /account')).status).toBe(401);
  expect((await user.api.sendRequest('GET /account')).status).toBe(200);
});
