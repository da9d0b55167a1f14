import { min } from 'date-fns';
import { and, eq, inArray } from 'drizzle-orm';
import { z } from 'zod';
import { saveTokenCounts, withAccountLock } from '../account/accounts.js';
import type { DatabaseContext } from '../context.js';
import type { Transaction } from '../db/database.js';
import { usageEvents, type AccountRow } from '../db/schema.js';
import { addUsage, getUnusedAllowanceTokens, NO_CHARGE, splitCharge } from '../metering/balance.js';
import { getModelSource, MODEL_SOURCES } from '../models/model-id.js';
import type { UsageEvent } from './schemas.js';

const MAX_EVENT_OUTPUT_TOKENS = 10_000_000;

const validEventSchema = z.object({
  id: z.guid().toLowerCase(),
  modelId: z.string().regex(/^\P{Cc}{1,300}$/u),
  source: z.enum(MODEL_SOURCES),
  outputTokens: z.int().min(0).max(MAX_EVENT_OUTPUT_TOKENS),
  occurredAt: z.iso.datetime({ offset: true }).pipe(z.coerce.date<string>().min(0)),
});

type ValidEvent = z.infer<typeof validEventSchema>;

export interface UsageUploadResult {
  acceptedIds: string[];
  rejectedIds: string[];
  account: AccountRow;
}

/** Returns the events that are neither stored nor repeated in the batch, oldest first. */
async function filterNewEvents(
  tx: Transaction,
  accountId: string,
  events: ValidEvent[],
): Promise<ValidEvent[]> {
  const eventById = new Map(events.map((event) => [event.id, event]));
  const storedRows = await tx
    .select({ id: usageEvents.id })
    .from(usageEvents)
    .where(
      and(eq(usageEvents.accountId, accountId), inArray(usageEvents.id, [...eventById.keys()])),
    );
  for (const { id } of storedRows) eventById.delete(id);
  return [...eventById.values()].sort((a, b) => a.occurredAt.getTime() - b.occurredAt.getTime());
}

function storeEvents(
  context: DatabaseContext,
  accountId: string,
  events: ValidEvent[],
): Promise<AccountRow> {
  return withAccountLock(context, accountId, async (tx, lockedAccount, now) => {
    let account = lockedAccount;
    const rows: (typeof usageEvents.$inferInsert)[] = [];

    for (const event of await filterNewEvents(tx, accountId, events)) {
      const charge =
        event.source === 'hosted'
          ? splitCharge(
              event.outputTokens,
              getUnusedAllowanceTokens(account),
              account.prepaidTokens,
            )
          : NO_CHARGE;
      account = addUsage(account, event.outputTokens, charge);
      // A device clock can run ahead.
      const occurredAt = min([event.occurredAt, now]);
      rows.push({ ...event, ...charge, accountId, occurredAt, periodStart: account.periodStart });
    }

    if (rows.length > 0) {
      await tx.insert(usageEvents).values(rows);
      await saveTokenCounts(tx, account);
    }
    return account;
  });
}

/** Stores each valid event once. A new hosted event is charged, but never below a zero balance. */
export async function recordUsage(
  context: DatabaseContext,
  accountId: string,
  events: UsageEvent[],
): Promise<UsageUploadResult> {
  const validEvents: ValidEvent[] = [];
  const acceptedIds: string[] = [];
  const rejectedIds: string[] = [];

  for (const event of events) {
    const { data } = validEventSchema.safeParse({
      ...event,
      source: getModelSource(event.modelId),
    });
    if (data) validEvents.push(data);
    (data ? acceptedIds : rejectedIds).push(event.id);
  }
  return { acceptedIds, rejectedIds, account: await storeEvents(context, accountId, validEvents) };
}
