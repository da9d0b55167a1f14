import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Account } from '../../src/account/schemas.js';
import { purchases, usageEvents } from '../../src/db/schema.js';
import type { UsageEvent } from '../../src/usage/schemas.js';
import type { ApiResponse } from './api-client.js';
import { START_TIME } from './clock.js';
import type { TestServer, TestUser } from './server.js';
import { HOSTED_MODEL_ID } from './socket.js';

export function createUsageEvent(fields: Partial<UsageEvent> = {}): UsageEvent {
  return {
    id: randomUUID(),
    modelId: 'local:tiny',
    outputTokens: 100,
    occurredAt: START_TIME,
    ...fields,
  };
}

export function uploadUsage(
  user: TestUser,
  events: UsageEvent[],
): Promise<ApiResponse<{ acceptedIds: string[]; rejectedIds: string[]; account: Account }>> {
  return user.api.sendRequest('POST /usage', { events });
}

/** Spends hosted tokens without a reply. */
export async function spendTokens(user: TestUser, outputTokens: number): Promise<void> {
  await uploadUsage(user, [createUsageEvent({ modelId: HOSTED_MODEL_ID, outputTokens })]);
}

function sumBy<Row>(rows: Row[], getValue: (row: Row) => number): number {
  return rows.reduce((total, row) => total + getValue(row), 0);
}

/** Computes the account's counters from its usage events and purchases alone. */
export async function readLedger({ context: { db } }: TestServer, account: Account) {
  const events = await db.select().from(usageEvents).where(eq(usageEvents.accountId, account.id));
  const purchaseRows = await db.select().from(purchases).where(eq(purchases.accountId, account.id));
  const periodEvents = events.filter(
    (row) => row.periodStart.toISOString() === account.periodStart,
  );
  return {
    allowanceUsedTokens: sumBy(periodEvents, (row) => row.chargedAllowanceTokens),
    prepaidTokens:
      sumBy(purchaseRows, (row) => row.creditedTokens) -
      sumBy(events, (row) => row.chargedPrepaidTokens),
    totalOutputTokens: sumBy(events, (row) => row.outputTokens),
  };
}
