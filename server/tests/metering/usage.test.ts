import { expect, test } from 'vitest';
import type { DailyUsage } from '../../src/usage/schemas.js';
import { startTestServer, type TestUser } from '../support/server.js';
import { HOSTED_MODEL_ID } from '../support/socket.js';
import { createUsageEvent, uploadUsage } from '../support/usage.js';

const HOSTED_FIELDS = { modelId: HOSTED_MODEL_ID };

async function createStarterUser(): Promise<TestUser> {
  return (await startTestServer()).createUser({ plan: 'starter', prepaidTokens: 1000 });
}

async function getDailyUsage(user: TestUser, query: string): Promise<DailyUsage[]> {
  return (await user.api.sendRequest<{ days: DailyUsage[] }>(`GET /usage?${query}`)).body.days;
}

test('counts 20 concurrent uploads of one batch once', async () => {
  const user = await createStarterUser();
  const events = [createUsageEvent(), createUsageEvent(HOSTED_FIELDS)];

  const responses = await Promise.all(Array.from({ length: 20 }, () => uploadUsage(user, events)));

  expect(responses.map(({ body }) => body.acceptedIds.length)).toEqual(Array(20).fill(2));
  expect(await user.api.getAccount()).toMatchObject({
    totalOutputTokens: 200,
    allowanceUsedTokens: 100,
  });
});

test('counts an id that is repeated in a batch, in upper and lower case, once', async () => {
  const user = await createStarterUser();
  const event = createUsageEvent();

  const { body } = await uploadUsage(user, [event, { ...event, id: event.id.toUpperCase() }]);

  expect(body.account.totalOutputTokens).toBe(100);
});

test.each(['local:tiny', 'ollama:llama3:8b', 'openrouter:vendor/model'])(
  'leaves the balance unchanged for %s',
  async (modelId) => {
    const { body } = await uploadUsage(await createStarterUser(), [createUsageEvent({ modelId })]);

    expect(body.account).toMatchObject({ remainingTokens: 301_000, totalOutputTokens: 100 });
  },
);

test('charges a hosted event no further than a zero balance', async () => {
  const event = createUsageEvent({ ...HOSTED_FIELDS, outputTokens: 900_000 });

  const { body } = await uploadUsage(await createStarterUser(), [event]);

  expect(body.account).toMatchObject({ allowanceUsedTokens: 300_000, prepaidTokens: 0 });
});

test.each([
  { id: 'not-a-uuid' },
  { modelId: 'unknown:model' },
  { modelId: 'local:\u0000' },
  { outputTokens: -1 },
  { outputTokens: 1.5 },
  { outputTokens: 1e15 },
  { occurredAt: 'yesterday' },
  { occurredAt: '0000-01-01T00:00:00Z' },
])('rejects an event with %j and stores the rest of the batch', async (fields) => {
  const [invalidEvent, validEvent] = [createUsageEvent(fields), createUsageEvent()];

  const { body } = await uploadUsage(await createStarterUser(), [invalidEvent, validEvent]);

  expect(body).toMatchObject({
    rejectedIds: [invalidEvent.id],
    acceptedIds: [validEvent.id],
    account: { totalOutputTokens: 100 },
  });
});

test.each([
  [0, 200],
  [500, 200],
  [501, 400],
])('responds to a batch of %i events with status %i', async (eventCount, expectedStatus) => {
  const events = Array.from({ length: eventCount }, () => createUsageEvent());

  expect((await uploadUsage(await createStarterUser(), events)).status).toBe(expectedStatus);
});

test('stores the same event id separately for two accounts', async () => {
  const server = await startTestServer();
  const [user, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
  const event = createUsageEvent();
  await uploadUsage(otherUser, [event]);

  await uploadUsage(user, [{ ...event, outputTokens: 7 }]);

  expect(await getDailyUsage(user, 'dayCount=1')).toMatchObject([{ local: 7 }]);
  expect(await getDailyUsage(otherUser, 'dayCount=1')).toMatchObject([{ local: 100 }]);
});

test('totals each day by source', async () => {
  const user = await createStarterUser();
  await uploadUsage(user, [
    createUsageEvent(),
    createUsageEvent(),
    createUsageEvent({ ...HOSTED_FIELDS, occurredAt: '2027-01-13T00:00:00Z' }),
    createUsageEvent({ occurredAt: '2027-01-12T23:59:59Z' }),
  ]);

  expect(await getDailyUsage(user, 'dayCount=3')).toEqual([
    { date: '2027-01-13', local: 0, ollama: 0, hosted: 100, openrouter: 0 },
    { date: '2027-01-14', local: 0, ollama: 0, hosted: 0, openrouter: 0 },
    { date: '2027-01-15', local: 200, ollama: 0, hosted: 0, openrouter: 0 },
  ]);
});

test('splits days at the given UTC offset', async () => {
  const user = await createStarterUser();
  await uploadUsage(user, [createUsageEvent({ occurredAt: '2027-01-14T23:30:00Z' })]);

  const days = await getDailyUsage(user, 'dayCount=1&utcOffsetMinutes=60');

  expect(days).toMatchObject([{ date: '2027-01-15', local: 100 }]);
});

test('counts an event with a future occurredAt on the current day', async () => {
  const user = await createStarterUser();
  await uploadUsage(user, [createUsageEvent({ occurredAt: '2099-01-01T00:00:00Z' })]);

  expect(await getDailyUsage(user, 'dayCount=1')).toMatchObject([{ local: 100 }]);
});
