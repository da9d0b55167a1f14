import type { X509Certificate } from 'node:crypto';
import { z } from 'zod';
import {
  InvalidReceiptError,
  type StoreVerifier,
  type VerifiedPurchase,
} from '../store-verifier.js';
import { verifySignedData } from './signed-data.js';

const MILLIUNITS_PER_UNIT = 1000;

const epochDate = z.number().transform((milliseconds) => new Date(milliseconds));

const transactionSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  bundleId: z.string(),
  environment: z.string(),
  productId: z.string(),
  quantity: z.int().positive().default(1),
  appAccountToken: z.string().optional(),
  purchaseDate: epochDate,
  signedDate: epochDate,
  expiresDate: epochDate.optional(),
  revocationDate: epochDate.optional(),
  price: z.number().optional(),
  currency: z.string().length(3).optional(),
});

const notificationSchema = z.object({
  notificationType: z.string(),
  data: z
    .object({
      bundleId: z.string(),
      environment: z.string(),
      appAppleId: z.number().optional(),
      signedTransactionInfo: z.string().optional(),
      signedRenewalInfo: z.string().optional(),
    })
    .optional(),
});

const renewalInfoSchema = z.object({ gracePeriodExpiresDate: epochDate.optional() });

type AppStoreTransaction = z.infer<typeof transactionSchema>;

export interface AppStoreOptions {
  bundleId: string;
  appId: number;
  rootCertificate: X509Certificate;
  isSandboxAllowed: boolean;
}

function getPrice({ price, currency }: AppStoreTransaction): VerifiedPurchase['price'] {
  if (price === undefined || !currency) return undefined;
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  const minorUnitsPerUnit = 10 ** (format.resolvedOptions().maximumFractionDigits ?? 2);
  return { amountMinor: Math.round((price * minorUnitsPerUnit) / MILLIUNITS_PER_UNIT), currency };
}

/** StoreKit issues a transaction only after payment, so none is pending or failed. */
function toVerifiedPurchase(
  transaction: AppStoreTransaction,
  graceExpiresAt?: Date,
): VerifiedPurchase {
  return {
    store: 'app_store',
    transactionId: transaction.transactionId,
    productId: transaction.productId,
    accountId: transaction.appAccountToken,
    status: transaction.revocationDate ? 'refunded' : 'paid',
    statusAt: transaction.signedDate,
    quantity: transaction.quantity,
    price: getPrice(transaction),
    term: transaction.expiresDate && {
      subscriptionId: transaction.originalTransactionId,
      startsAt: transaction.purchaseDate,
      expiresAt: transaction.expiresDate,
      graceExpiresAt,
    },
  };
}

/**
 * Every notification carries the subscription's latest transaction, whose dates say all that the
 * notification type would: a renewal adds a term, an expiry ends one and a refund revokes one.
 */
export function createAppStoreVerifier(options: AppStoreOptions): StoreVerifier {
  const { rootCertificate } = options;
  const allowedEnvironments = options.isSandboxAllowed ? ['Production', 'Sandbox'] : ['Production'];

  function validateApp({ bundleId, environment }: { bundleId: string; environment: string }): void {
    if (bundleId !== options.bundleId) {
      throw new InvalidReceiptError(`bundleId ${bundleId} is not ${options.bundleId}`);
    }
    if (!allowedEnvironments.includes(environment)) {
      throw new InvalidReceiptError(`environment ${environment} is not accepted`);
    }
  }

  async function verifyTransaction(jws: string): Promise<AppStoreTransaction> {
    const transaction = await verifySignedData(jws, rootCertificate, transactionSchema);
    validateApp(transaction);
    return transaction;
  }

  async function verifyNotification(jws: string): Promise<VerifiedPurchase | undefined> {
    const { notificationType, data } = await verifySignedData(
      jws,
      rootCertificate,
      notificationSchema,
    );
    if (!data?.signedTransactionInfo) return undefined;
    validateApp(data);
    if (data.environment === 'Production' && data.appAppleId !== options.appId) {
      throw new InvalidReceiptError(`appAppleId ${data.appAppleId} is not ${options.appId}`);
    }

    const transaction = await verifyTransaction(data.signedTransactionInfo);
    const renewalInfo = data.signedRenewalInfo
      ? await verifySignedData(data.signedRenewalInfo, rootCertificate, renewalInfoSchema)
      : undefined;
    return {
      ...toVerifiedPurchase(transaction, renewalInfo?.gracePeriodExpiresDate),
      isRefundReversal: notificationType === 'REFUND_REVERSED',
    };
  }

  return {
    verifyReceipt: async (receipt) => toVerifiedPurchase(await verifyTransaction(receipt)),
    verifyNotification,
  };
}
