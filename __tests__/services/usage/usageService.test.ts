import { subDays } from 'date-fns/subDays';

import { usageEvents } from '@/db/schema/usageEvents';

import { createTestAccount, insertUsageEvents } from '../../support/accountFixtures';
import { waitUntil } from '../../support/waitUntil';
import {
  launchSignedIn,
  launchSignedOut,
  relaunchServices,
  signIn,
} from '../account/launchAccountServices';

function createDefaultEvents(eventCount: number): object[] {
  return Array.from({ length: eventCount }, () => ({}));
}

describe('upload', () => {
  test('sends events in occurredAt order', async () => {
    const { usage, database, server } = await launchSignedIn();
    await insertUsageEvents(database, [
      { id: 'third', occurredAt: 3000 },
      { id: 'first', occurredAt: 1000 },
      { id: 'second', occurredAt: 2000 },
    ]);

    await usage.syncEvents();

    expect(server.usageBatches.flat().map(({ id }) => id)).toEqual(['first', 'second', 'third']);
  });

  test('sends at most 500 events in a batch', async () => {
    const { usage, database, server } = await launchSignedIn();
    await insertUsageEvents(database, createDefaultEvents(1001));

    await usage.syncEvents();

    expect(server.usageBatches.map((batch) => batch.length)).toEqual([500, 500, 1]);
  });

  test('does not send a synced event again', async () => {
    const { usage, database, server } = await launchSignedIn();
    await insertUsageEvents(database, [{}]);
    await usage.syncEvents();

    await usage.syncEvents();

    expect(server.usageBatches).toHaveLength(1);
  });

  test('stores the account from the response', async () => {
    const { usage, account, database } = await launchSignedIn();
    await insertUsageEvents(database, [{ outputTokens: 42 }]);

    await usage.syncEvents();

    expect(account.store.getState().account?.totalOutputTokens).toBe(42);
  });

  test('an invalid event does not block the others', async () => {
    const { usage, database, server } = await launchSignedIn();
    await insertUsageEvents(database, [{ occurredAt: -9e15 }, { outputTokens: 7 }]);

    await usage.syncEvents();

    expect(server.account.totalOutputTokens).toBe(7);
    expect(usage.store.getState().pendingEventCount).toBe(0);
  });
});

describe('connection faults', () => {
  test('counts pending events offline', async () => {
    const { usage, database, adapters } = await launchSignedIn();
    adapters.network.setAirplaneMode(true);
    await insertUsageEvents(database, createDefaultEvents(5));

    await usage.syncEvents();

    expect(usage.store.getState().pendingEventCount).toBe(5);
  });

  test('keeps a batch pending when its response is lost', async () => {
    const { usage, database, server } = await launchSignedIn();
    server.faults.set('POST /usage', 'lostResponse');
    await insertUsageEvents(database, createDefaultEvents(2));

    await usage.syncEvents();

    expect(usage.store.getState()).toEqual({ pendingEventCount: 2, isSyncing: false });
  });

  test('resumes with the remaining batches after a disconnection', async () => {
    const { usage, database, adapters, server } = await launchSignedIn();
    await insertUsageEvents(database, createDefaultEvents(1200));
    const unsubscribe = usage.store.subscribe(({ pendingEventCount }) => {
      if (pendingEventCount === 700) adapters.network.setAirplaneMode(true);
    });
    await usage.syncEvents();
    unsubscribe();
    expect(usage.store.getState().pendingEventCount).toBe(700);

    adapters.network.setAirplaneMode(false);
    await waitUntil(() => usage.store.getState().pendingEventCount === 0);

    expect(server.usageBatches.map((batch) => batch.length)).toEqual([500, 500, 200]);
  });

  test('uploads pending events after a relaunch', async () => {
    const services = await launchSignedIn();
    await insertUsageEvents(services.database, [{ outputTokens: 9 }]);

    await relaunchServices(services);

    expect(await waitUntil(() => services.server.account.totalOutputTokens)).toBe(9);
  });
});

describe('ownership', () => {
  test('a local profile uploads nothing', async () => {
    const { usage, account, database, adapters } = await launchSignedOut();
    account.continueOffline();
    await insertUsageEvents(database, [{}]);

    await usage.syncEvents();

    expect(adapters.network.requests).toEqual([]);
  });

  test("a local profile's events are uploaded to the account that it is upgraded to", async () => {
    const { account, database, server } = await launchSignedOut();
    account.continueOffline();
    await insertUsageEvents(database, [{ outputTokens: 12 }]);

    await signIn(account);

    expect(await waitUntil(() => server.account.totalOutputTokens)).toBe(12);
  });

  test("another account's events are not uploaded", async () => {
    const { usage, database, server } = await launchSignedIn();
    await insertUsageEvents(database, [{ accountId: createTestAccount().id }]);

    await usage.syncEvents();

    expect(server.usageBatches).toEqual([]);
  });

  test('events that were rejected with 401 are uploaded after the next sign-in', async () => {
    const { usage, account, database, server } = await launchSignedIn();
    await insertUsageEvents(database, [{ outputTokens: 5 }]);
    server.sessionToken = 'next-session';
    await usage.syncEvents();
    expect(server.usageBatches).toEqual([]);

    await signIn(account);

    expect(await waitUntil(() => server.account.totalOutputTokens)).toBe(5);
  });
});

test("deleteAccountEvents keeps the local profile's events", async () => {
  const { usage, database } = await launchSignedOut();
  await insertUsageEvents(database, [{ accountId: 'deleted' }, { accountId: null }]);

  await usage.deleteAccountEvents('deleted');

  const events = await database.read((session) => session.select().from(usageEvents));
  expect(events).toMatchObject([{ accountId: null }]);
});

describe('readDeviceUsage', () => {
  test("totals today's tokens by source", async () => {
    const { usage, database } = await launchSignedOut();
    await insertUsageEvents(database, [
      { modelId: 'local:a', outputTokens: 1 },
      { modelId: 'local:b', outputTokens: 2 },
      { modelId: 'ollama:c', outputTokens: 4 },
    ]);

    const days = await usage.readDeviceUsage();

    expect(days.at(-1)).toMatchObject({ local: 3, ollama: 4, hosted: 0, openrouter: 0 });
  });

  test('covers the last 30 days only', async () => {
    const { usage, database } = await launchSignedOut();
    await insertUsageEvents(database, [
      { occurredAt: subDays(Date.now(), 29).getTime(), outputTokens: 1 },
      { occurredAt: subDays(Date.now(), 30).getTime(), outputTokens: 2 },
    ]);

    const days = await usage.readDeviceUsage();

    expect(days.map((day) => day.local)).toEqual([1, ...Array(29).fill(0)]);
  });
});
