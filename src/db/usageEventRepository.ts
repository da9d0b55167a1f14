import { and, asc, count, eq, gte, isNull, sql, sum, type SQL } from 'drizzle-orm';

import type { UsageEvent } from '@/types/usage';

import type { Session } from './Database';
import { isInList } from './jsonParameters';
import { usageEvents } from './schema/usageEvents';

export interface DailyModelTotal {
  /** `YYYY-MM-DD` at the requested UTC offset. */
  date: string;
  modelId: string;
  outputTokens: number;
}

const isUnsynced = eq(usageEvents.synced, false);

function matchAccount(accountId: string | null): SQL {
  return accountId === null ? isNull(usageEvents.accountId) : eq(usageEvents.accountId, accountId);
}

/** Gives the local profile's events to the account that it was upgraded to. */
export async function assignLocalEvents(session: Session, accountId: string): Promise<void> {
  await session
    .update(usageEvents)
    .set({ accountId })
    .where(and(isUnsynced, matchAccount(null)));
}

export async function countPendingEvents(session: Session, accountId: string): Promise<number> {
  const [row] = await session
    .select({ eventCount: count() })
    .from(usageEvents)
    .where(and(isUnsynced, matchAccount(accountId)));
  return row?.eventCount ?? 0;
}

/** Returns the oldest pending events, in `occurredAt` order. */
export async function selectPendingEvents(
  session: Session,
  accountId: string,
  limit: number,
): Promise<UsageEvent[]> {
  return session
    .select()
    .from(usageEvents)
    .where(and(isUnsynced, matchAccount(accountId)))
    .orderBy(asc(usageEvents.occurredAt))
    .limit(limit);
}

export async function markEventsSynced(session: Session, eventIds: string[]): Promise<void> {
  await session.update(usageEvents).set({ synced: true }).where(isInList(usageEvents.id, eventIds));
}

export async function deleteAccountEvents(session: Session, accountId: string): Promise<void> {
  await session.delete(usageEvents).where(matchAccount(accountId));
}

export async function selectDailyModelTotals(
  session: Session,
  query: { accountId: string | null; startMs: number; utcOffsetMinutes: number },
): Promise<DailyModelTotal[]> {
  const { occurredAt, modelId, outputTokens } = usageEvents;
  const offsetSeconds = query.utcOffsetMinutes * 60;
  const date = sql<string>`date(${occurredAt} / 1000 + ${offsetSeconds}, 'unixepoch')`;
  return session
    .select({ date, modelId, outputTokens: sum(outputTokens).mapWith(Number) })
    .from(usageEvents)
    .where(and(matchAccount(query.accountId), gte(occurredAt, query.startMs)))
    .groupBy(date, modelId);
}
