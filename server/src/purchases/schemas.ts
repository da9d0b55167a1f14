import { z } from '@hono/zod-openapi';
import { billingPeriodSchema, planIdSchema } from '../plans/schemas.js';

export const STORES = ['app_store', 'google_play'] as const;
export const PURCHASE_STATUSES = ['pending', 'paid', 'failed', 'refunded'] as const;

export const storeSchema = z.enum(STORES).openapi('Store');

export const purchaseSchema = z
  .object({
    id: z.uuid(),
    store: storeSchema,
    productId: z.string(),
    plan: planIdSchema.optional().describe('Absent for a token pack.'),
    billingPeriod: billingPeriodSchema.optional(),
    tokens: z.int().describe('Prepaid tokens bought; 0 for a subscription.'),
    amountMinor: z.int(),
    currency: z.string(),
    status: z.enum(PURCHASE_STATUSES).openapi('PurchaseStatus'),
    createdAt: z.iso.datetime(),
  })
  .openapi('Purchase');

export type Store = z.infer<typeof storeSchema>;
export type Purchase = z.infer<typeof purchaseSchema>;
export type PurchaseStatus = Purchase['status'];
