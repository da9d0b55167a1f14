import { and, eq, isNotNull, lte, sql } from 'drizzle-orm';
import { saveAccount, withAccountLock } from '../../account/accounts.js';
import { updatePlan } from '../../account/update-plan.js';
import type { ServerContext } from '../../context.js';
import { purchases, type PurchaseRow } from '../../db/schema.js';
import { GLOBAL_SUBJECT } from '../../rate-limits/rate-limiter.js';
import { applyPurchase, refundPurchase } from '../apply-purchase.js';
import { InvalidReceiptError, type StoreVerifier } from '../store-verifier.js';

const RENEWAL_BATCH_SIZE = 200;

const isPaidOnGooglePlay = and(eq(purchases.store, 'google_play'), eq(purchases.status, 'paid'));

function endGracePeriod(context: ServerContext, term: PurchaseRow): Promise<void> {
  return withAccountLock(context, term.accountId, async (tx, account, now) => {
    await tx.update(purchases).set({ graceExpiresAt: null }).where(eq(purchases.id, term.id));
    await saveAccount(tx, await updatePlan(tx, account, now));
  });
}

async function checkRenewal(
  context: ServerContext,
  verifier: StoreVerifier,
  term: PurchaseRow,
): Promise<void> {
  try {
    const verified = await verifier.verifyReceipt(term.subscriptionId ?? '');
    const { purchase } = await applyPurchase(context, term.accountId, verified);
    if (purchase.id !== term.id) await endGracePeriod(context, term);
  } catch (error) {
    if (error instanceof InvalidReceiptError) return endGracePeriod(context, term);
    context.logger.warn({ err: error, purchaseId: term.id }, 'renewal check failed');
  }
}

/** Asks Google Play about each expired term that was due to renew. */
export async function pollRenewals(context: ServerContext): Promise<void> {
  const verifier = context.storeVerifiers.google_play;
  if (!verifier) return;

  const isDue = and(
    isNotNull(purchases.graceExpiresAt),
    lte(purchases.expiresAt, context.getNow()),
  );
  const terms = await context.db
    .select()
    .from(purchases)
    .where(and(isPaidOnGooglePlay, isDue))
    .orderBy(purchases.statusAt)
    .limit(RENEWAL_BATCH_SIZE);
  for (const term of terms) await checkRenewal(context, verifier, term);
}

/** Applies Google Play's refunds. Only the first call in an hour, on any instance, does so. */
export async function pollRefunds(context: ServerContext): Promise<void> {
  const verifier = context.storeVerifiers.google_play;
  if (!verifier?.listRefundedTransactionIds) return;
  if (!(await context.rateLimiter.tryConsume('refundPollsInTotal', GLOBAL_SUBJECT))) return;

  const transactionIds = await verifier.listRefundedTransactionIds();
  const isRefunded = sql`${purchases.transactionId} = any(${sql.param(transactionIds)})`;
  const rows = await context.db.select().from(purchases).where(and(isPaidOnGooglePlay, isRefunded));
  for (const purchase of rows) await refundPurchase(context, purchase);
}
