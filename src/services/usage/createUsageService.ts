import { createStore } from 'zustand/vanilla';

import { readResponse } from '@/api/readResponse';
import type { components } from '@/api/schema';
import {
  assignLocalEvents,
  countPendingEvents,
  deleteAccountEvents,
  markEventsSynced,
  selectPendingEvents,
} from '@/db/usageEventRepository';
import { toFailure } from '@/types/SatchelError';
import type { UsageEvent } from '@/types/usage';

import type { AccountService } from '../account/AccountService';
import { createSyncTask, type SyncTaskContext } from '../account/createSyncTask';
import { subscribeToAccountChange } from '../account/subscribeToAccountChange';
import type { ServiceContext } from '../ServiceContext';
import { getUtcOffsetMinutes, readDailyUsage, USAGE_DAY_COUNT } from './dailyUsage';
import type { UsageService, UsageState } from './UsageService';

/** The most events that POST /usage takes. */
const BATCH_SIZE = 500;

function serializeEvent(event: UsageEvent): components['schemas']['UsageEvent'] {
  const { id, modelId, outputTokens } = event;
  // For an invalid date, toISOString throws and would block the batch; the server rejects only this event.
  const occurredAt = new Date(event.occurredAt).toJSON() ?? '';
  return { id, modelId, outputTokens, occurredAt };
}

export function createUsageService(
  context: SyncTaskContext & Pick<ServiceContext, 'database'>,
  { account }: { account: Pick<AccountService, 'store' | 'api' | 'getAccountId' | 'applyAccount'> },
): UsageService {
  const { database } = context;
  const store = createStore<UsageState>(() => ({ pendingEventCount: 0, isSyncing: false }));

  async function updatePendingEventCount(): Promise<void> {
    const accountId = account.getAccountId();
    if (accountId === null) return store.setState({ pendingEventCount: 0 });
    const pendingEventCount = await database.transaction(async (session) => {
      await assignLocalEvents(session, accountId);
      return countPendingEvents(session, accountId);
    });
    if (accountId === account.getAccountId()) store.setState({ pendingEventCount });
  }

  /** Returns the number of events that the server answered for. */
  async function uploadBatch(): Promise<number> {
    const accountId = account.getAccountId();
    if (accountId === null) return 0;
    const events = await database.read((session) =>
      selectPendingEvents(session, accountId, BATCH_SIZE),
    );
    // Another account may have signed in during the read, and the request would carry its token.
    if (events.length === 0 || accountId !== account.getAccountId()) return 0;

    store.setState({ isSyncing: true });
    const body = { events: events.map(serializeEvent) };
    const result = await readResponse(account.api.POST('/usage', { body }));
    const answeredIds = [...result.acceptedIds, ...result.rejectedIds];
    await database.transaction((session) => markEventsSynced(session, answeredIds));
    account.applyAccount(result.account);
    await updatePendingEventCount();
    return answeredIds.length;
  }

  const uploadTask = createSyncTask(context, async (signal) => {
    try {
      let answeredCount = BATCH_SIZE;
      while (answeredCount === BATCH_SIZE && !signal.aborted) answeredCount = await uploadBatch();
    } finally {
      store.setState({ isSyncing: false });
    }
  });

  async function syncEvents(): Promise<void> {
    await updatePendingEventCount().catch(toFailure);
    await uploadTask.runTask();
  }

  subscribeToAccountChange(context, account, () => void syncEvents());
  void syncEvents();

  return {
    store,
    notifyEventRecorded: () => void syncEvents(),
    syncEvents,
    readDeviceUsage: () => readDailyUsage(database, account.getAccountId()),
    async fetchAccountUsage() {
      const query = { dayCount: USAGE_DAY_COUNT, utcOffsetMinutes: getUtcOffsetMinutes() };
      const { days } = await readResponse(account.api.GET('/usage', { params: { query } }));
      return days;
    },
    deleteAccountEvents: (accountId) =>
      database.transaction((session) => deleteAccountEvents(session, accountId)),
  };
}
