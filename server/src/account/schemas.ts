import { z } from '@hono/zod-openapi';
import { billingPeriodSchema, planIdSchema } from '../plans/schemas.js';

export const balanceSchema = z
  .object({
    periodStart: z.iso.datetime(),
    periodEnd: z.iso.datetime().describe('When the allowance resets.'),
    allowanceTokens: z.int(),
    allowanceUsedTokens: z.int(),
    prepaidTokens: z.int(),
    remainingTokens: z.int().describe('Unused allowance plus prepaid tokens.'),
    minimumReplyTokens: z.int().describe('The remainingTokens that a hosted request needs.'),
    totalOutputTokens: z.int().describe('Lifetime output tokens from all sources.'),
  })
  .openapi('Balance');

export const accountSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    hasPassword: z.boolean(),
    plan: planIdSchema,
    billingPeriod: billingPeriodSchema,
    planExpiresAt: z.iso
      .datetime()
      .nullable()
      .describe('End of the paid term; null when the plan does not expire.'),
    scheduledPlan: planIdSchema
      .optional()
      .describe('A different paid plan that takes over at planExpiresAt.'),
    ...balanceSchema.shape,
  })
  .openapi('Account');

export type Balance = z.infer<typeof balanceSchema>;
export type Account = z.infer<typeof accountSchema>;
