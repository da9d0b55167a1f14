import { z } from 'zod';

import { openRouterErrorSchema } from './createOpenRouterError';

const deltaSchema = z.object({
  content: z.string().nullish(),
  reasoning: z.string().nullish(),
  reasoning_details: z
    .array(z.object({ text: z.string().nullish(), summary: z.string().nullish() }))
    .nullish(),
  tool_calls: z
    .array(
      z.object({
        index: z.int().nonnegative(),
        id: z.string().nullish(),
        function: z
          .object({ name: z.string().nullish(), arguments: z.string().nullish() })
          .nullish(),
      }),
    )
    .nullish(),
  images: z.array(z.object({ image_url: z.object({ url: z.string() }) })).nullish(),
  audio: z.object({ data: z.string().nullish(), transcript: z.string().nullish() }).nullish(),
});

export const usageSchema = z.object({ completion_tokens: z.int().nonnegative().nullish() });

export const chatChunkSchema = z.object({
  choices: z
    .array(z.object({ delta: deltaSchema.nullish(), finish_reason: z.string().nullish() }))
    .nullish(),
  usage: usageSchema.nullish(),
  error: openRouterErrorSchema.nullish(),
});

export type ChatDelta = z.infer<typeof deltaSchema>;
