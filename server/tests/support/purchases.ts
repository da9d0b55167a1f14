import { randomUUID } from 'node:crypto';
import type { FakeReceipt } from '../../dev/fake-verifier.js';
import type { Account } from '../../src/account/schemas.js';
import { TOKEN_PACK } from '../../src/plans/plans.js';
import type { Purchase, Store } from '../../src/purchases/schemas.js';
import type { ApiResponse } from './api-client.js';
import type { TestUser } from './server.js';

type PurchaseResponse = ApiResponse<{ purchase: Purchase; account: Account }>;

export function submitReceipt(
  user: TestUser,
  store: Store,
  receipt: string,
): Promise<PurchaseResponse> {
  return user.api.sendRequest('POST /purchases', { store, receipt });
}

/** The default is a new, paid token pack of `user`. */
export function submitFakeReceipt(
  user: TestUser,
  fields: Partial<FakeReceipt> = {},
): Promise<PurchaseResponse> {
  const receipt: FakeReceipt = {
    transactionId: randomUUID(),
    productId: TOKEN_PACK.productId,
    accountId: user.id,
    status: 'paid',
    ...fields,
  };
  return submitReceipt(user, 'app_store', JSON.stringify(receipt));
}
