import { addMonths } from 'date-fns';
import { z } from 'zod';
import { parseJson } from '../src/lib/parse-json.js';
import { findProduct } from '../src/purchases/products.js';
import { PURCHASE_STATUSES, type Store } from '../src/purchases/schemas.js';
import {
  InvalidReceiptError,
  type StoreVerifier,
  type StoreVerifiers,
} from '../src/purchases/store-verifier.js';

const fakeReceiptSchema = z.object({
  transactionId: z.string().min(1),
  productId: z.string(),
  accountId: z.string(),
  status: z.enum(PURCHASE_STATUSES),
});

export type FakeReceipt = z.infer<typeof fakeReceiptSchema>;

function createFakeVerifier(store: Store, getNow: () => Date): StoreVerifier {
  // A repeated receipt keeps its term, as in a real store.
  const startsAtByTransactionId = new Map<string, Date>();

  return {
    verifyReceipt(receipt) {
      const fields = fakeReceiptSchema.safeParse(parseJson(receipt)).data;
      if (!fields)
        return Promise.reject(new InvalidReceiptError('The receipt is not a FakeReceipt'));

      const { transactionId } = fields;
      const startsAt = startsAtByTransactionId.get(transactionId) ?? getNow();
      startsAtByTransactionId.set(transactionId, startsAt);
      const billingPeriod = findProduct(fields.productId)?.billingPeriod;
      const term = billingPeriod && {
        subscriptionId: transactionId,
        startsAt,
        expiresAt: addMonths(startsAt, billingPeriod === 'annual' ? 12 : 1),
      };
      return Promise.resolve({ ...fields, store, statusAt: getNow(), quantity: 1, term });
    },
  };
}

/** Verifiers that accept a FakeReceipt in JSON as the store's own statement. */
export function createFakeVerifiers(getNow = () => new Date()): StoreVerifiers {
  return {
    app_store: createFakeVerifier('app_store', getNow),
    google_play: createFakeVerifier('google_play', getNow),
  };
}
