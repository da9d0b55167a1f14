import { addHours, min } from 'date-fns';
import { z } from 'zod';
import { TOKEN_PACK } from '../../plans/plans.js';
import type { PurchaseStatus } from '../schemas.js';
import {
  InvalidReceiptError,
  type StoreVerifier,
  type VerifiedPurchase,
} from '../store-verifier.js';
import type { PublisherClient } from './publisher-client.js';

/** How long access outlasts a term whose renewal could not be confirmed yet. */
const RENEWAL_GRACE_HOURS = 24;

// The token becomes a URL path segment, so it must not be `..` or hold a separator.
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,1999}$/;

const TEST_PURCHASE_TYPE = 0;
const STATUS_BY_PURCHASE_STATE: PurchaseStatus[] = ['paid', 'failed', 'pending'];
const STATUS_BY_UNPAID_STATE: Record<string, PurchaseStatus | undefined> = {
  PENDING: 'pending',
  PENDING_PURCHASE_CANCELED: 'failed',
  UNSPECIFIED: 'failed',
};

const packSchema = z.object({
  purchaseState: z.int(),
  consumptionState: z.int().optional(),
  purchaseType: z.int().optional(),
  quantity: z.int().positive().default(1),
  obfuscatedExternalAccountId: z.string().optional(),
});

const subscriptionSchema = z.object({
  subscriptionState: z.string().transform((state) => state.replace('SUBSCRIPTION_STATE_', '')),
  acknowledgementState: z.string().optional(),
  startTime: z.coerce.date().optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z
    .array(
      z.object({
        productId: z.string(),
        expiryTime: z.coerce.date().optional(),
        latestSuccessfulOrderId: z.string().optional(),
      }),
    )
    .min(1),
});

const voidedPageSchema = z.object({
  voidedPurchases: z
    .array(z.object({ purchaseToken: z.string(), orderId: z.string().optional() }))
    .default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

export interface GooglePlayOptions {
  client: PublisherClient;
  isSandboxAllowed: boolean;
  getNow: () => Date;
}

function validateEnvironment(isTestPurchase: boolean, options: GooglePlayOptions): void {
  if (isTestPurchase && !options.isSandboxAllowed) {
    throw new InvalidReceiptError('Test purchases are not accepted');
  }
}

async function findPack(
  options: GooglePlayOptions,
  token: string,
): Promise<VerifiedPurchase | undefined> {
  const path = `/products/${TOKEN_PACK.productId}/tokens/${token}`;
  const statusAt = options.getNow();
  const pack = await options.client.getResource(path, packSchema);
  if (!pack) return undefined;
  validateEnvironment(pack.purchaseType === TEST_PURCHASE_TYPE, options);

  return {
    store: 'google_play',
    transactionId: token,
    productId: TOKEN_PACK.productId,
    accountId: pack.obfuscatedExternalAccountId,
    status: STATUS_BY_PURCHASE_STATE[pack.purchaseState] ?? 'failed',
    statusAt,
    quantity: pack.quantity,
    // Consuming acknowledges the pack too, and lets it be bought again.
    acknowledgePurchase: pack.consumptionState
      ? undefined
      : () => options.client.postAction(`${path}:consume`),
  };
}

async function findSubscription(
  options: GooglePlayOptions,
  token: string,
): Promise<VerifiedPurchase | undefined> {
  const { client } = options;
  const now = options.getNow();
  const subscription = await client.getResource(
    `/subscriptionsv2/tokens/${token}`,
    subscriptionSchema,
  );
  if (!subscription) return undefined;
  validateEnvironment(subscription.testPurchase !== undefined, options);

  // A deferred plan change lists both products; the one that is paid for expires last.
  const item = subscription.lineItems.reduce((latest, candidate) =>
    Number(candidate.expiryTime ?? 0) > Number(latest.expiryTime ?? 0) ? candidate : latest,
  );
  const state = subscription.subscriptionState;
  const isRenewing = state === 'ACTIVE' || state === 'IN_GRACE_PERIOD';
  const expiryTime = item.expiryTime ?? now;
  const isAcknowledged = subscription.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING';
  const acknowledgePath = `/subscriptions/${item.productId}/tokens/${token}:acknowledge`;

  return {
    store: 'google_play',
    transactionId: item.latestSuccessfulOrderId ?? token,
    productId: item.productId,
    accountId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    status: STATUS_BY_UNPAID_STATE[state] ?? 'paid',
    statusAt: now,
    quantity: 1,
    term: {
      subscriptionId: token,
      replacedSubscriptionId: subscription.linkedPurchaseToken,
      startsAt: min([subscription.startTime ?? now, now]),
      expiresAt: isRenewing || state === 'CANCELED' ? expiryTime : min([expiryTime, now]),
      graceExpiresAt: isRenewing ? addHours(expiryTime, RENEWAL_GRACE_HOURS) : null,
    },
    acknowledgePurchase: isAcknowledged ? undefined : () => client.postAction(acknowledgePath),
  };
}

/** A pack is stored under its token and a subscription term under its order id. */
async function listRefundedTransactionIds(client: PublisherClient): Promise<string[]> {
  const transactionIds: string[] = [];
  let pageToken: string | undefined;
  do {
    // Without type=1 the list omits subscriptions.
    const query = new URLSearchParams({ type: '1', ...(pageToken && { token: pageToken }) });
    const page = await client.getResource(`/voidedpurchases?${query.toString()}`, voidedPageSchema);
    for (const { purchaseToken, orderId } of page?.voidedPurchases ?? []) {
      transactionIds.push(purchaseToken, ...(orderId ? [orderId] : []));
    }
    pageToken = page?.tokenPagination?.nextPageToken;
  } while (pageToken);
  return transactionIds;
}

export function createGooglePlayVerifier(options: GooglePlayOptions): StoreVerifier {
  return {
    async verifyReceipt(token) {
      if (!PURCHASE_TOKEN_PATTERN.test(token)) {
        throw new InvalidReceiptError('The receipt is not a purchase token');
      }
      const purchase = (await findSubscription(options, token)) ?? (await findPack(options, token));
      if (!purchase) throw new InvalidReceiptError('Google Play does not know the purchase token');
      return purchase;
    },
    listRefundedTransactionIds: () => listRefundedTransactionIds(options.client),
  };
}
