import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { accessTokens, accounts, purchases, usageEvents } from '../../src/db/schema.js';
import { TEST_DATABASE_URL } from '../support/database.js';
import { SERVER_DIRECTORY } from '../support/processes.js';
import { submitFakeReceipt } from '../support/purchases.js';
import { startChat, startTestServer } from '../support/server.js';
import { spendTokens } from '../support/usage.js';

test('signing out revokes the token', async () => {
  const user = await (await startTestServer()).createUser();

  await user.api.sendRequest('POST /auth/sign-out');

  expect((await user.api.sendRequest('GET /account')).status).toBe(401);
});

test('deleting an account removes its rows', async () => {
  const server = await startTestServer();
  const user = await server.createUser({ plan: 'pro' });
  await submitFakeReceipt(user);
  await spendTokens(user, 10);
  const tables = [accounts, accessTokens, purchases, usageEvents];
  const countRows = () => Promise.all(tables.map((table) => server.context.db.$count(table)));
  expect(await countRows()).toEqual([1, 1, 1, 1]);

  await user.api.sendRequest('DELETE /account');

  expect(await countRows()).toEqual([0, 0, 0, 0]);
});

test('deleting an account leaves other accounts unchanged', async () => {
  const server = await startTestServer();
  const [user, otherUser] = await Promise.all([server.createUser(), server.createUser()]);

  await user.api.sendRequest('DELETE /account');

  expect((await otherUser.api.getAccount()).id).toBe(otherUser.id);
});

test('deleting an account closes a socket that is streaming', async () => {
  const { user, socket } = await startChat({ plan: 'pro' });
  await socket.startStreamingReply();

  await user.api.sendRequest('DELETE /account');

  expect(await socket.closeCode).toBe(4401);
});

test('account:set-plan changes the plan', async () => {
  const user = await (await startTestServer()).createUser();
  const options = {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: TEST_DATABASE_URL },
  };

  await promisify(execFile)(
    'npm',
    ['run', 'account:set-plan', '--', user.email, 'premium'],
    options,
  );

  expect(await user.api.getAccount()).toMatchObject({
    plan: 'premium',
    remainingTokens: 10_000_000,
  });
});
