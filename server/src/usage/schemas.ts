import { z } from '@hono/zod-openapi';

/** Checks types only. Values are checked per event, so that one cannot fail its batch. */
export const usageEventSchema = z
  .object({
    id: z.string().describe('UUID. For a reply from this server, its requestId.'),
    modelId: z.string(),
    outputTokens: z.number(),
    occurredAt: z.string().describe('ISO 8601 date-time.'),
  })
  .openapi('UsageEvent');

export const dailyUsageSchema = z
  .object({
    date: z.iso.date(),
    local: z.int(),
    ollama: z.int(),
    hosted: z.int(),
    openrouter: z.int(),
  })
  .openapi('DailyUsage', { description: 'Output tokens of one day by model source.' });

export type UsageEvent = z.infer<typeof usageEventSchema>;
export type DailyUsage = z.infer<typeof dailyUsageSchema>;
