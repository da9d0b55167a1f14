import { z } from '@hono/zod-openapi';
import { BILLING_PERIODS, PLAN_IDS } from './plans.js';

export const planIdSchema = z.enum(PLAN_IDS).openapi('PlanId');
export const billingPeriodSchema = z.enum(BILLING_PERIODS).openapi('BillingPeriod');

const planSchema = z
  .object({
    id: planIdSchema,
    allowanceTokens: z.int(),
    monthlyPriceMinor: z.int(),
    annualPriceMinor: z.int(),
    productIds: z
      .object({ monthly: z.string(), annual: z.string() })
      .nullable()
      .describe('Product ids in both stores; null for the free plan.'),
  })
  .openapi('Plan');

const tokenPackSchema = z
  .object({ productId: z.string(), tokens: z.int(), priceMinor: z.int() })
  .openapi('TokenPack');

const featuresSchema = z
  .object({
    magicLink: z.boolean(),
    hostedModels: z.boolean(),
    freeModels: z.boolean(),
    appStore: z.boolean(),
    googlePlay: z.boolean(),
    sms: z.boolean(),
  })
  .openapi('Features', { description: 'Which optional features this server has configured.' });

export const planListSchema = z
  .object({
    currency: z.string(),
    plans: z.array(planSchema),
    tokenPack: tokenPackSchema,
    freeQuota: z.object({ dailyRequestCount: z.int(), dailyImageCount: z.int() }),
    features: featuresSchema,
  })
  .openapi('PlanList');
