import { and, eq, inArray, ne } from 'drizzle-orm';
import { withAccountLock } from '../account/accounts.js';
import type { DatabaseContext } from '../context.js';
import { getOnlyRow, type Transaction } from '../db/database.js';
import { purchases, type AccountRow, type PurchaseRow } from '../db/schema.js';
import { ApiError } from '../http/errors.js';
import { CURRENCY } from '../plans/plans.js';
import { findProduct } from './products.js';
import { reconcileAccount } from './reconcile-account.js';
import { InvalidReceiptError, type VerifiedPurchase } from './store-verifier.js';

export interface AppliedPurchase {
  purchase: PurchaseRow;
  account: AccountRow;
}

export class AccountMismatchError extends ApiError {
  constructor() {
    super('receipt_account_mismatch', 'The purchase was made for another account');
  }
}

/** Stores retry and reorder their messages, and a client can replay an old receipt. */
function isOutdated(verified: VerifiedPurchase, stored: PurchaseRow): boolean {
  if (verified.statusAt < stored.statusAt) return true;
  if (stored.status === 'refunded') return !verified.isRefundReversal;
  return stored.status === 'paid' && verified.status === 'pending';
}

function toColumns(verified: VerifiedPurchase) {
  const { store, transactionId, productId, status, statusAt, quantity, term } = verified;
  const product = findProduct(productId);
  if (!product) throw new InvalidReceiptError(`productId ${productId} is not sold`);
  if (product.plan && !term) throw new InvalidReceiptError(`productId ${productId} needs a term`);

  const price = verified.price ?? {
    amountMinor: product.priceMinor * quantity,
    currency: CURRENCY,
  };
  const { plan, billingPeriod } = product;
  const tokens = product.tokens * quantity;
  return {
    store,
    transactionId,
    productId,
    status,
    statusAt,
    tokens,
    plan,
    billingPeriod,
    ...price,
    ...term,
  };
}

/** Google Play assigns the transaction id at payment, so the unpaid row has another one. */
async function deleteUnpaidTerms(tx: Transaction, purchase: PurchaseRow): Promise<void> {
  if (!purchase.subscriptionId) return;
  await tx
    .delete(purchases)
    .where(
      and(
        eq(purchases.accountId, purchase.accountId),
        eq(purchases.subscriptionId, purchase.subscriptionId),
        ne(purchases.id, purchase.id),
        inArray(purchases.status, ['pending', 'failed']),
      ),
    );
}

/** Records what a store states and updates the account. Repeating a statement changes nothing. */
export function applyPurchase(
  context: DatabaseContext,
  accountId: string,
  verified: VerifiedPurchase,
): Promise<AppliedPurchase> {
  return withAccountLock(context, accountId, async (tx, account, now) => {
    const columns = toColumns(verified);
    const [stored] = await tx
      .select()
      .from(purchases)
      .where(
        and(eq(purchases.store, columns.store), eq(purchases.transactionId, columns.transactionId)),
      );
    if (stored && stored.accountId !== accountId) throw new AccountMismatchError();
    if (stored && isOutdated(verified, stored)) return { purchase: stored, account };

    const rows = stored
      ? await tx.update(purchases).set(columns).where(eq(purchases.id, stored.id)).returning()
      : await tx
          .insert(purchases)
          .values({ ...columns, accountId, createdAt: now })
          .returning();
    const purchase = getOnlyRow(rows);
    await deleteUnpaidTerms(tx, purchase);
    return { purchase, account: await reconcileAccount(tx, account, purchase, now) };
  });
}

/** Marks a stored purchase as refunded and withdraws what it provided. */
export function refundPurchase(
  context: DatabaseContext,
  { id, accountId }: PurchaseRow,
): Promise<void> {
  return withAccountLock(context, accountId, async (tx, account, now) => {
    const [purchase] = await tx
      .update(purchases)
      .set({ status: 'refunded', statusAt: now })
      .where(and(eq(purchases.id, id), eq(purchases.status, 'paid')))
      .returning();
    if (purchase) await reconcileAccount(tx, account, purchase, now);
  });
}
