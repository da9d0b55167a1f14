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

const instant = () => timestamp({ withTimezone: true });
const tokenCount = () => bigint({ mode: 'number' }).notNull().default(0);
const accountReference = () =>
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
    planExpiresAt: instant(),
    scheduledPlan: planEnum(),
    /** The next instant at which a purchased term starts or ends. */
    planReviewAt: instant(),
    /** Allowance periods start a whole number of months after this instant. */
    periodAnchor: instant().notNull(),
    periodStart: instant().notNull(),
    periodEnd: instant().notNull(),
    allowanceUsedTokens: tokenCount(),
    prepaidTokens: tokenCount(),
    totalOutputTokens: tokenCount(),
    createdAt: instant().notNull(),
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
    accountId: accountReference(),
    kind: tokenKindEnum().notNull(),
    tokenHash: text().unique('access_tokens_token_hash_unique'),
    label: text().notNull().default(''),
    createdAt: instant().notNull(),
    lastUsedAt: instant(),
    revokedAt: instant(),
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
  expiresAt: instant().notNull(),
});

export const pairingCodes = pgTable('pairing_codes', {
  accountId: accountReference().primaryKey(),
  codeHash: text().notNull().unique('pairing_codes_code_hash_unique'),
  expiresAt: instant().notNull(),
});

/** The debit side of the ledger. A row with `reservedUntil` is a reply that has not settled. */
export const usageEvents = pgTable(
  'usage_events',
  {
    accountId: accountReference(),
    id: uuid().notNull(),
    modelId: text().notNull(),
    source: modelSourceEnum().notNull(),
    outputTokens: tokenCount(),
    occurredAt: instant().notNull(),
    /** The allowance period that `chargedAllowanceTokens` counts against. */
    periodStart: instant().notNull(),
    chargedAllowanceTokens: tokenCount(),
    chargedPrepaidTokens: tokenCount(),
    reservedTokens: tokenCount(),
    reservedUntil: instant(),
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
    accountId: accountReference(),
    store: storeEnum().notNull(),
    transactionId: text().notNull(),
    productId: text().notNull(),
    status: purchaseStatusEnum().notNull(),
    /** When the store stated `status`. Older statements are ignored. */
    statusAt: instant().notNull(),
    amountMinor: bigint({ mode: 'number' }).notNull(),
    currency: text().notNull(),
    tokens: tokenCount(),
    /** The net amount that this purchase added to the prepaid balance. */
    creditedTokens: tokenCount(),
    plan: planEnum(),
    billingPeriod: billingPeriodEnum(),
    subscriptionId: text(),
    replacedSubscriptionId: text(),
    startsAt: instant(),
    expiresAt: instant(),
    /** Access continues from `expiresAt` to this instant while a renewal is outstanding. */
    graceExpiresAt: instant(),
    createdAt: instant().notNull(),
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
  accountId: accountReference().primaryKey(),
  phoneNumber: text().notNull(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull().default(0),
  expiresAt: instant().notNull(),
});

/** Numbers that sent STOP. */
export const smsOptOuts = pgTable('sms_opt_outs', {
  phoneNumber: text().primaryKey(),
  createdAt: instant().notNull(),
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
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.phoneNumber, table.reference, table.partNumber] })],
);

/** Digests of recent inbound messages, by which a redelivery is recognised. */
export const smsDeliveries = pgTable('sms_deliveries', {
  digest: text().primaryKey(),
  expiresAt: instant().notNull(),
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
