import { subDays } from 'date-fns';
import { lte } from 'drizzle-orm';
import { loadAccount } from './account/accounts.js';
import type { ServerContext } from './context.js';
import {
  accessTokens,
  accounts,
  pairingCodes,
  signInRequests,
  smsDeliveries,
  smsParts,
  smsVerifications,
} from './db/schema.js';
import { pollRefunds, pollRenewals } from './purchases/google-play/poll.js';

const PLAN_REVIEW_BATCH_SIZE = 500;
const REVOKED_TOKEN_RETENTION_DAYS = 30;
const EXPIRING_TABLES = [signInRequests, pairingCodes, smsVerifications, smsParts, smsDeliveries];

/** Loading an account applies its expiry too. This closes the device sockets of an idle one. */
async function reviewDuePlans(context: ServerContext): Promise<void> {
  const dueAccounts = await context.db
    .select({ id: accounts.id })
    .from(accounts)
    .where(lte(accounts.planReviewAt, context.getNow()))
    .limit(PLAN_REVIEW_BATCH_SIZE);
  for (const { id } of dueAccounts) await loadAccount(context, id);
}

async function deleteExpiredRows({ db, getNow }: ServerContext): Promise<void> {
  const now = getNow();
  for (const table of EXPIRING_TABLES) await db.delete(table).where(lte(table.expiresAt, now));
  await db
    .delete(accessTokens)
    .where(lte(accessTokens.revokedAt, subDays(now, REVOKED_TOKEN_RETENTION_DAYS)));
}

const TASKS = [pollRenewals, pollRefunds, reviewDuePlans, deleteExpiredRows];

/** Every task is idempotent, so all instances run them without coordination. */
export async function runMaintenance(context: ServerContext): Promise<void> {
  for (const task of TASKS) {
    await task(context).catch((error: unknown) =>
      context.logger.warn({ err: error, task: task.name }, 'maintenance task failed'),
    );
  }
}

/** Returns a function that stops the schedule and waits for a run in progress. */
export function scheduleMaintenance(context: ServerContext): () => Promise<void> {
  let currentRun: Promise<void> | undefined;
  const timer = setInterval(() => {
    currentRun ??= runMaintenance(context).finally(() => (currentRun = undefined));
  }, context.timeouts.maintenanceIntervalMs);

  return async () => {
    clearInterval(timer);
    await currentRun;
  };
}
