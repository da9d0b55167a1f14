import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uniqueIndex,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import { MODEL_SOURCES } from '../models/model-id.js';
import { BILLING_PERIODS, PLAN_IDS } from '../plans/plans.js';
import { PURCHASE_STATUSES, STORES } from '../purchases/schemas.js';

export const planEnum = pgEnum('plan', PLAN_IDS);
export const billingPeriodEnum = pgEnum('billing_period', BILLING_PERIODS);
export const tokenKindEnum = pgEnum('token_kind', ['session', 'cli', 'sms']);
export const modelSourceEnum = pgEnum('model_source', MODEL_SOURCES);
export const storeEnum = pgEnum('store', STORES);
export const purchaseStatusEnum = pgEnum('purchase_status', PURCHASE_STATUSES);

const defineTimestamp = () => timestamp({ withTimezone: true });
const defineTokenCount = () => bigint({ mode: 'number' }).notNull().default(0);
const defineAccountReference = () =>
  uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });

export const accounts = pgTable(
  'accounts',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    passwordHash: text(),
    /** Set by the operator. The plan in effect is the higher of this and the purchased one. */
    grantedPlan: planEnum().notNull().default('free'),
    plan: planEnum().notNull().default('free'),
    billingPeriod: billingPeriodEnum().notNull().default('monthly'),
    planExpiresAt: defineTimestamp(),
    scheduledPlan: planEnum(),
    /** The next instant at which a purchased term starts or ends. */
    planReviewAt: defineTimestamp(),
    /** Allowance periods start a whole number of months after this instant. */
    periodAnchor: defineTimestamp().notNull(),
    periodStart: defineTimestamp().notNull(),
    periodEnd: defineTimestamp().notNull(),
    allowanceUsedTokens: defineTokenCount(),
    prepaidTokens: defineTokenCount(),
    totalOutputTokens: defineTokenCount(),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    check('accounts_prepaid_tokens_check', sql`${table.prepaidTokens} >= 0`),
    index().on(table.planReviewAt),
  ],
);

/** Sessions and devices. An `sms` device has no secret; its label is its E.164 number. */
export const accessTokens = pgTable(
  'access_tokens',
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: defineAccountReference(),
    kind: tokenKindEnum().notNull(),
    tokenHash: text().unique('access_tokens_token_hash_unique'),
    label: text().notNull().default(''),
    createdAt: defineTimestamp().notNull(),
    lastUsedAt: defineTimestamp(),
    revokedAt: defineTimestamp(),
  },
  (table) => [
    index().on(table.accountId),
    uniqueIndex('access_tokens_phone_number_index')
      .on(table.label)
      .where(sql`${table.kind} = 'sms' and ${table.revokedAt} is null`),
  ],
);

export const signInRequests = pgTable('sign_in_requests', {
  email: text().primaryKey(),
  tokenHash: text().notNull().unique('sign_in_requests_token_hash_unique'),
  codeHash: text().notNull(),
  attemptCount: integer().notNull().default(0),
  expiresAt: defineTimestamp().notNull(),
});

export const pairingCodes = pgTable('pairing_codes', {
  accountId: defineAccountReference().primaryKey(),
  codeHash: text().notNull().unique('pairing_codes_code_hash_unique'),
  expiresAt: defineTimestamp().notNull(),
});

/** The debit side of the ledger. A row with `reservedUntil` is a reply that has not settled. */
export const usageEvents = pgTable(
  'usage_events',
  {
    accountId: defineAccountReference(),
    id: uuid().notNull(),
    modelId: text().notNull(),
    source: modelSourceEnum().notNull(),
    outputTokens: defineTokenCount(),
    occurredAt: defineTimestamp().notNull(),
    /** The allowance period that `chargedAllowanceTokens` counts against. */
    periodStart: defineTimestamp().notNull(),
    chargedAllowanceTokens: defineTokenCount(),
    chargedPrepaidTokens: defineTokenCount(),
    reservedTokens: defineTokenCount(),
    reservedUntil: defineTimestamp(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id] }),
    index().on(table.accountId, table.occurredAt),
    index('usage_events_reservation_index')
      .on(table.accountId, table.reservedUntil)
      .where(sql`${table.reservedUntil} is not null`),
  ],
);

/** The credit side of the ledger: one row per token pack or per subscription term. */
export const purchases = pgTable(
  'purchases',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    accountId: defineAccountReference(),
    store: storeEnum().notNull(),
    transactionId: text().notNull(),
    productId: text().notNull(),
    status: purchaseStatusEnum().notNull(),
    /** When the store stated `status`. Older statements are ignored. */
    statusAt: defineTimestamp().notNull(),
    amountMinor: bigint({ mode: 'number' }).notNull(),
    currency: text().notNull(),
    tokens: defineTokenCount(),
    /** The net amount that this purchase added to the prepaid balance. */
    creditedTokens: defineTokenCount(),
    plan: planEnum(),
    billingPeriod: billingPeriodEnum(),
    subscriptionId: text(),
    replacedSubscriptionId: text(),
    startsAt: defineTimestamp(),
    expiresAt: defineTimestamp(),
    /** Access continues from `expiresAt` to this instant while a renewal is outstanding. */
    graceExpiresAt: defineTimestamp(),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    unique().on(table.store, table.transactionId),
    index().on(table.accountId),
    index()
      .on(table.expiresAt)
      .where(sql`${table.graceExpiresAt} is not null`),
  ],
);

export const smsVerifications = pgTable('sms_verifications', {
  accountId: defineAccountReference().primaryKey(),
  phoneNumber: text().notNull(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull().default(0),
  expiresAt: defineTimestamp().notNull(),
});

/** Numbers that sent STOP. */
export const smsOptOuts = pgTable('sms_opt_outs', {
  phoneNumber: text().primaryKey(),
  createdAt: defineTimestamp().notNull(),
});

/** Parts of an incomplete inbound message, which can arrive at different instances. */
export const smsParts = pgTable(
  'sms_parts',
  {
    phoneNumber: text().notNull(),
    reference: integer().notNull(),
    partNumber: integer().notNull(),
    /** Base64 of UTF-16 code units, because a part can end inside a surrogate pair. */
    content: text().notNull(),
    expiresAt: defineTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.phoneNumber, table.reference, table.partNumber] })],
);

/** Digests of recent inbound messages, by which a redelivery is recognised. */
export const smsDeliveries = pgTable('sms_deliveries', {
  digest: text().primaryKey(),
  expiresAt: defineTimestamp().notNull(),
});

/** The table layout that rate-limiter-flexible requires. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

export type AccountRow = typeof accounts.$inferSelect;
export type AccessTokenRow = typeof accessTokens.$inferSelect;
export type PurchaseRow = typeof purchases.$inferSelect;
