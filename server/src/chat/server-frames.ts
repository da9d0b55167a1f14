import { z } from '@hono/zod-openapi';
import { balanceSchema } from '../account/schemas.js';

const replyErrorCodeSchema = z
  .enum([
    'plan_required',
    'insufficient_tokens',
    'balance_reserved',
    'prompt_too_long',
    'key_required',
    'daily_limit_reached',
    'rate_limited',
    'duplicate_request',
    'conversation_busy',
    'unknown_model',
    'invalid_frame',
    'upstream_timeout',
    'upstream_error',
    'service_unavailable',
  ])
  .openapi('ReplyErrorCode');

const finishReasonSchema = z
  .enum(['stop', 'length', 'tool_calls', 'content_filter'])
  .openapi('FinishReason');

const toolCallFragmentSchema = z
  .object({
    index: z.int(),
    id: z.string().optional(),
    name: z.string().optional(),
    arguments: z.string().optional(),
  })
  .openapi('ToolCallFragment', { description: 'Concatenate `arguments` per `index`.' });

const mediaSchema = z
  .object({ kind: z.enum(['image', 'audio']), mimeType: z.string(), base64: z.string() })
  .openapi('Media', { description: 'One complete file.' });

const replyIds = { conversationId: z.string(), requestId: z.string() };
const settlement = {
  outputTokens: z.int(),
  balance: balanceSchema.optional().describe('The new balance, for a hosted model.'),
};

const deltaFrameSchema = z
  .object({
    type: z.literal('delta'),
    ...replyIds,
    text: z.string().optional(),
    reasoning: z.string().optional(),
    toolCall: toolCallFragmentSchema.optional(),
    media: mediaSchema.optional(),
  })
  .openapi('DeltaFrame', { description: 'Without content it signals that media is in progress.' });

const doneFrameSchema = z
  .object({ type: z.literal('done'), ...replyIds, ...settlement, finishReason: finishReasonSchema })
  .openapi('DoneFrame');

const stopFrameSchema = z
  .object({ type: z.literal('stop'), ...replyIds, ...settlement })
  .openapi('StopFrame');

const errorFrameSchema = z
  .object({
    type: z.literal('error'),
    conversationId: z.string().optional().describe('Absent when the frame was unreadable.'),
    requestId: z.string().optional(),
    ...settlement,
    code: replyErrorCodeSchema,
    message: z.string(),
    resetAt: z.iso.datetime().optional().describe('When the exceeded limit resets.'),
  })
  .openapi('ErrorFrame');

export const serverFrameSchema = z.discriminatedUnion('type', [
  deltaFrameSchema,
  doneFrameSchema,
  stopFrameSchema,
  errorFrameSchema,
]);

export type ReplyErrorCode = z.infer<typeof replyErrorCodeSchema>;
export type FinishReason = z.infer<typeof finishReasonSchema>;
export type Media = z.infer<typeof mediaSchema>;
export type DeltaFrame = z.infer<typeof deltaFrameSchema>;
export type DeltaContent = Pick<DeltaFrame, 'text' | 'reasoning' | 'toolCall' | 'media'>;
export type ErrorFrame = z.infer<typeof errorFrameSchema>;
export type ServerFrame = z.infer<typeof serverFrameSchema>;
export type FinalFrame = Exclude<ServerFrame, DeltaFrame>;
