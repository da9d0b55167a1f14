import { desc, eq } from 'drizzle-orm';
import { z } from 'zod';
import { AccountNotFoundError } from '../account/accounts.js';
import type { DatabaseContext, ServerContext } from '../context.js';
import { purchases, type PurchaseRow } from '../db/schema.js';
import { ApiError } from '../http/errors.js';
import { AccountMismatchError, applyPurchase, type AppliedPurchase } from './apply-purchase.js';
import { findProduct } from './products.js';
import type { Purchase, Store } from './schemas.js';

export function toPurchase(row: PurchaseRow): Purchase {
  return {
    id: row.id,
    store: row.store,
    productId: row.productId,
    plan: row.plan ?? undefined,
    billingPeriod: row.billingPeriod ?? undefined,
    tokens: row.tokens,
    amountMinor: row.amountMinor,
    currency: row.currency,
    status: row.status,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function listPurchases(
  { db }: DatabaseContext,
  accountId: string,
): Promise<Purchase[]> {
  const rows = await db
    .select()
    .from(purchases)
    .where(eq(purchases.accountId, accountId))
    .orderBy(desc(purchases.sequenceNumber));
  return rows.map(toPurchase);
}

/** If acknowledging fails, the call fails after crediting, so that the app submits again. */
export async function submitReceipt(
  context: ServerContext,
  accountId: string,
  { store, receipt }: { store: Store; receipt: string },
): Promise<AppliedPurchase> {
  const verifier = context.storeVerifiers[store];
  if (!verifier) throw new ApiError('feature_unavailable', `Store ${store} is not configured`);
  await context.rateLimiter.consumePermit('receiptsPerAccount', accountId);

  const verified = await verifier.verifyReceipt(receipt);
  if (verified.accountId?.toLowerCase() !== accountId) throw new AccountMismatchError();

  const applied = await applyPurchase(context, accountId, verified);
  if (applied.purchase.status === 'paid') await verified.acknowledgePurchase?.();
  return applied;
}

/** Ignores a notification for an unknown product or account, since a retry could not help. */
export async function receiveAppStoreNotification(
  context: ServerContext,
  signedPayload: string,
): Promise<void> {
  const verifier = context.storeVerifiers.app_store;
  if (!verifier?.verifyNotification) {
    throw new ApiError('feature_unavailable', 'Store app_store is not configured');
  }
  const verified = await verifier.verifyNotification(signedPayload);
  const accountId = z.guid().toLowerCase().safeParse(verified?.accountId).data;
  if (!verified || !accountId || !findProduct(verified.productId)) return;

  try {
    await applyPurchase(context, accountId, verified);
  } catch (error) {
    if (!(error instanceof AccountNotFoundError)) throw error;
    context.logger.info({ accountId }, 'store notification for a deleted account');
  }
}
