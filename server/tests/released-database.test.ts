// The fixture is a pg_dump of a database that version 1.0.0 wrote. It must not change: every later
// version must migrate it and serve its data.
import { readFileSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabaseUrl, dropDatabase, ensureDatabase } from '../dev/databases.js';
import type { Session } from '../src/auth/schemas.js';
import { getClientConfig } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { ApiClient } from './support/api-client.js';
import { TestClock } from './support/clock.js';
import { listDevices } from './support/devices.js';
import { SERVER_DIRECTORY } from './support/processes.js';
import { submitFakeReceipt } from './support/purchases.js';
import { startTestServer, type TestServerOptions, type TestUser } from './support/server.js';
import { PHONE_NUMBER, startSmsServer } from './support/sms.js';
import { openSocket } from './support/socket.js';
import { createUsageEvent, uploadUsage } from './support/usage.js';

const DUMP_URL = new URL('fixtures/database-v1.sql', import.meta.url);
/** The day after the fixture's last write, within its subscription term. */
const CURRENT_TIME = '2027-01-16T12:00:00.000Z';

const ACCOUNT_ID = '8fbf2725-f625-42f4-91aa-13cd4a6daf7c';
const EMAIL = 'released@satchel.test';
const PASSWORD = 'released-password';
const SESSION_TOKEN = 'ZFyQTBYebyYcqENQuMCOE_e803qmiaTkGb_9FEJlhD0';
const DEVICE_TOKEN = 'HdG76EnvcaYQ0Zydf4TGpodb06zkRXcCNtNzz6aVraE';
const LOCAL_USAGE_EVENT_ID = '780da2f4-adcb-4349-92d0-12cdae9d8623';
const TOKEN_PACK_TRANSACTION_ID = 'token-pack-1';

async function restoreDump(databaseUrl: string): Promise<void> {
  const client = new pg.Client(getClientConfig(databaseUrl));
  await client.connect();
  try {
    await client.query(readFileSync(DUMP_URL, 'utf8'));
  } finally {
    await client.end();
  }
}

/** Restores the fixture into a new database, migrates it and returns a server's options for it. */
async function prepareReleasedDatabase(): Promise<TestServerOptions> {
  const databaseUrl = createDatabaseUrl('satchel_released');
  await ensureDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  await restoreDump(databaseUrl);
  await migrateDatabase(databaseUrl);

  const clock = new TestClock();
  clock.setTime(CURRENT_TIME);
  return { clock, environment: { DATABASE_URL: databaseUrl } };
}

async function startReleasedServer() {
  const server = await startTestServer(await prepareReleasedDatabase());
  const user: TestUser = {
    id: ACCOUNT_ID,
    email: EMAIL,
    token: SESSION_TOKEN,
    api: new ApiClient(server.url, SESSION_TOKEN),
    openSocket: () => openSocket(server.url, SESSION_TOKEN),
  };
  return { server, user };
}

test('the migration journal has the hash of every migration file', async () => {
  const { server } = await startReleasedServer();
  const files = readMigrationFiles({ migrationsFolder: `${SERVER_DIRECTORY}/migrations` });

  const { rows } = await server.context.db.execute(
    sql`select hash from drizzle.__drizzle_migrations order by id`,
  );

  expect(rows).toEqual(files.map(({ hash }) => ({ hash })));
});

test('the session token returns the account with its plan and balance', async () => {
  const { user } = await startReleasedServer();

  expect(await user.api.getAccount()).toMatchObject({
    id: ACCOUNT_ID,
    email: EMAIL,
    plan: 'pro',
    billingPeriod: 'monthly',
    planExpiresAt: '2027-02-15T12:00:00.000Z',
    periodStart: '2027-01-15T12:00:00.000Z',
    periodEnd: '2027-02-15T12:00:00.000Z',
    allowanceUsedTokens: 5,
    prepaidTokens: 1_000_000,
    totalOutputTokens: 105,
  });
});

test('the password signs in', async () => {
  const { server } = await startReleasedServer();
  const credentials = { email: EMAIL, password: PASSWORD };

  const response = await server.api.sendRequest<Session>('POST /auth/password', credentials);

  expect(response).toMatchObject({ status: 200, body: { account: { id: ACCOUNT_ID } } });
});

test('the usage is listed by day and source', async () => {
  const { user } = await startReleasedServer();

  expect((await user.api.sendRequest('GET /usage?dayCount=2')).body).toMatchObject({
    days: [
      { date: '2027-01-15', local: 100, hosted: 5 },
      { date: '2027-01-16', local: 0, hosted: 0 },
    ],
  });
});

test('a stored usage event is not counted again', async () => {
  const { user } = await startReleasedServer();

  const { body } = await uploadUsage(user, [createUsageEvent({ id: LOCAL_USAGE_EVENT_ID })]);

  expect(body).toMatchObject({
    acceptedIds: [LOCAL_USAGE_EVENT_ID],
    account: { totalOutputTokens: 105 },
  });
});

test('the purchases are listed as paid', async () => {
  const { user } = await startReleasedServer();

  expect((await user.api.sendRequest('GET /purchases')).body).toMatchObject({
    purchases: [
      { productId: 'satchel.tokens.1m', tokens: 1_000_000, amountMinor: 999, status: 'paid' },
      { productId: 'satchel.pro.monthly', plan: 'pro', amountMinor: 1499, status: 'paid' },
    ],
  });
});

test.each([
  [TOKEN_PACK_TRANSACTION_ID, 1_000_000],
  ['new-transaction', 2_000_000],
])(
  'a token pack receipt for %s leaves %i prepaid tokens',
  async (transactionId, expectedTokens) => {
    const { user } = await startReleasedServer();

    const { body } = await submitFakeReceipt(user, { transactionId });

    expect(body.account.prepaidTokens).toBe(expectedTokens);
  },
);

test('the CLI device and the SMS link are listed', async () => {
  const { user } = await startReleasedServer();

  expect(await listDevices(user)).toMatchObject([
    { kind: 'sms', label: PHONE_NUMBER, createdAt: '2027-01-15T12:03:00.000Z' },
    { kind: 'cli', label: 'Laptop', createdAt: '2027-01-15T12:02:00.000Z' },
  ]);
});

test('the device token gets a reply that is charged to the account', async () => {
  const { server } = await startReleasedServer();
  const socket = await openSocket(server.url, DEVICE_TOKEN);

  const { finalFrame } = await socket.requestReply({ text: '2+2' });

  expect(finalFrame).toMatchObject({ type: 'done', balance: { allowanceUsedTokens: 10 } });
});

test('the linked phone number gets an answer', async () => {
  const { exchangeText } = await startSmsServer(await prepareReleasedDatabase());

  expect((await exchangeText('2+2')).text).toBe('2 + 2 = 4.');
});
