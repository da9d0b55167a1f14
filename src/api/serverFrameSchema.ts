import { z } from 'zod';

import type { components } from './schema';

type Schemas = components['schemas'];

/** `code` is any string, because a newer server may add codes. */
export type ErrorFrame = Omit<Schemas['ErrorFrame'], 'code'> & { code: string };
export type DeltaFrame = Schemas['DeltaFrame'];
export type FinalFrame = Schemas['DoneFrame'] | Schemas['StopFrame'] | ErrorFrame;

const replyIds = { conversationId: z.string(), requestId: z.string() };

const settlement = {
  outputTokens: z.int().nonnegative(),
  balance: z
    .object({
      periodStart: z.string(),
      periodEnd: z.string(),
      allowanceTokens: z.number(),
      allowanceUsedTokens: z.number(),
      prepaidTokens: z.number(),
      remainingTokens: z.number(),
      minimumReplyTokens: z.number(),
      totalOutputTokens: z.number(),
    })
    .optional(),
};

/** The annotation makes the compiler check this schema against the generated frame types. */
export const serverFrameSchema: z.ZodType<DeltaFrame | FinalFrame> = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('delta'),
    ...replyIds,
    text: z.string().optional(),
    reasoning: z.string().optional(),
    toolCall: z
      .object({
        index: z.int().nonnegative(),
        id: z.string().optional(),
        name: z.string().optional(),
        arguments: z.string().optional(),
      })
      .optional(),
    media: z
      .object({ kind: z.enum(['image', 'audio']), mimeType: z.string(), base64: z.string() })
      .optional(),
  }),
  z.object({
    type: z.literal('done'),
    ...replyIds,
    ...settlement,
    finishReason: z.enum(['stop', 'length', 'tool_calls', 'content_filter']),
  }),
  z.object({ type: z.literal('stop'), ...replyIds, ...settlement }),
  z.object({
    type: z.literal('error'),
    ...settlement,
    code: z.string(),
    message: z.string(),
    resetAt: z.iso.datetime().optional(),
  }),
]);
