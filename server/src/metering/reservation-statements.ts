import { and, count, eq, gt, isNotNull, sql, sum } from 'drizzle-orm';
import { cacheStatement } from '../db/cache-statement.js';
import { usageEvents } from '../db/schema.js';

const isOwnEvent = eq(usageEvents.accountId, sql.placeholder('accountId'));
const isUnsettledEvent = and(
  isOwnEvent,
  eq(usageEvents.id, sql.placeholder('requestId')),
  isNotNull(usageEvents.reservedUntil),
);

export const getRunningRepliesStatement = cacheStatement((executor) =>
  executor
    .select({ replyCount: count(), tokens: sum(usageEvents.reservedTokens).mapWith(Number) })
    .from(usageEvents)
    .where(and(isOwnEvent, gt(usageEvents.reservedUntil, sql.placeholder('now')))),
);

export const getReservationStatement = cacheStatement((executor) =>
  executor
    .insert(usageEvents)
    .values({
      accountId: sql.placeholder('accountId'),
      id: sql.placeholder('requestId'),
      modelId: sql.placeholder('modelId'),
      source: sql.placeholder('source'),
      occurredAt: sql.placeholder('occurredAt'),
      periodStart: sql.placeholder('periodStart'),
      reservedTokens: sql.placeholder('reservedTokens'),
      reservedUntil: sql.placeholder('reservedUntil'),
    })
    .onConflictDoNothing(),
);

export const getRenewalStatement = cacheStatement((executor) =>
  executor
    .update(usageEvents)
    .set({ reservedUntil: sql`${sql.placeholder('reservedUntil')}` })
    .where(isUnsettledEvent),
);

export const getSettlementStatement = cacheStatement((executor) =>
  executor
    .update(usageEvents)
    .set({
      outputTokens: sql`${sql.placeholder('outputTokens')}`,
      chargedAllowanceTokens: sql`${sql.placeholder('chargedAllowanceTokens')}`,
      chargedPrepaidTokens: sql`${sql.placeholder('chargedPrepaidTokens')}`,
      reservedTokens: 0,
      reservedUntil: null,
    })
    .where(isUnsettledEvent),
);
