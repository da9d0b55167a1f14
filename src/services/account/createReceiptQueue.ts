import type { Billing, Receipt } from '@/adapters/Billing';
import { readResponse } from '@/api/readResponse';
import type { PurchaseStore } from '@/store/purchaseStore';
import type { Purchase } from '@/types/account';
import { SatchelError, toFailure, type ErrorCode, type Failure } from '@/types/SatchelError';

import type { AccountService } from './AccountService';
import { createSyncTask, type SyncTaskContext } from './createSyncTask';

/** Submitting the receipt again cannot change these answers. */
const FINAL_ERROR_CODES: ErrorCode[] = ['invalid_receipt', 'receipt_account_mismatch'];

export interface ReceiptQueue {
  /** Stores the receipts, then submits every stored one of the signed-in account. Never rejects. */
  submitReceipts(receipts?: Receipt[]): Promise<void>;
}

interface ReceiptQueueOptions {
  store: PurchaseStore;
  account: Pick<AccountService, 'api' | 'getAccountId' | 'applyAccount'>;
  billing: Pick<Billing, 'finish'>;
  onRecorded(receipt: Receipt, purchase: Purchase): void;
  onRefused(receipt: Receipt, failure: Failure): void;
}

/** Keeps each receipt on the device until the server's final answer, so that no purchase is lost. */
export function createReceiptQueue(
  context: SyncTaskContext,
  { store, account, billing, onRecorded, onRefused }: ReceiptQueueOptions,
): ReceiptQueue {
  function addReceipt(receipt: Receipt): void {
    const otherReceipts = store
      .getState()
      .receipts.filter(({ transactionId }) => transactionId !== receipt.transactionId);
    store.setState({ receipts: [...otherReceipts, receipt] });
  }

  function removeReceipt(receipt: Receipt): void {
    store.setState(({ receipts }) => ({ receipts: receipts.filter((item) => item !== receipt) }));
  }

  async function submitReceipt(receipt: Receipt): Promise<void> {
    if (receipt.accountId !== account.getAccountId()) return;
    try {
      const body = { store: receipt.store, receipt: receipt.payload };
      const result = await readResponse(account.api.POST('/purchases', { body }));
      account.applyAccount(result.account);
      onRecorded(receipt, result.purchase);
      if (result.purchase.status === 'pending') return;
      await billing.finish(receipt);
    } catch (error) {
      if (!(error instanceof SatchelError) || !FINAL_ERROR_CODES.includes(error.code)) throw error;
      onRefused(receipt, toFailure(error));
    }
    removeReceipt(receipt);
  }

  const submitTask = createSyncTask(context, async () => {
    const errors: unknown[] = [];
    for (const receipt of store.getState().receipts) {
      await submitReceipt(receipt).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  });

  return {
    submitReceipts(receipts = []) {
      receipts.forEach(addReceipt);
      return submitTask.runTask();
    },
  };
}
