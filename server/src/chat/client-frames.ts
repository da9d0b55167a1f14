import { z } from '@hono/zod-openapi';

const conversationIdSchema = z.string().min(1).max(100);

// Only inline data is accepted, so that a client cannot make an upstream fetch a URL.
const imageSchema = z
  .object({
    mimeType: z.enum(['image/png', 'image/jpeg', 'image/webp', 'image/gif']),
    base64: z.string().min(1),
  })
  .openapi('InputImage');

const imagesSchema = z.array(imageSchema).max(16);

const toolCallSchema = z
  .object({ id: z.string(), name: z.string(), arguments: z.string().describe('JSON text.') })
  .openapi('ToolCall');

const historyMessageSchema = z
  .discriminatedUnion('role', [
    z.object({ role: z.literal('system'), text: z.string() }),
    z.object({ role: z.literal('user'), text: z.string(), images: imagesSchema.optional() }),
    z.object({
      role: z.literal('assistant'),
      text: z.string(),
      toolCalls: z.array(toolCallSchema).optional(),
    }),
    z.object({ role: z.literal('tool'), text: z.string(), toolCallId: z.string() }),
  ])
  .openapi('HistoryMessage');

const toolSchema = z
  .object({
    name: z.string().min(1).max(64),
    description: z.string(),
    parameters: z.record(z.string(), z.unknown()).describe('JSON Schema.'),
  })
  .openapi('Tool');

const authFrameSchema = z
  .object({ type: z.literal('auth'), token: z.string() })
  .openapi('AuthFrame', { description: 'The first frame. A bad token closes with 4401.' });

const sendFrameSchema = z
  .object({
    type: z.literal('send'),
    conversationId: conversationIdSchema,
    modelId: z.string().max(300),
    text: z.string().describe('The new user message. Empty, with no images, it adds no message.'),
    requestId: z.uuid().optional().describe('The id of the usage event; never reused.'),
    history: z.array(historyMessageSchema).max(4000).optional(),
    images: imagesSchema.optional(),
    tools: z.array(toolSchema).max(16).optional(),
    temperature: z.number().min(0).max(2).optional(),
    maxOutputTokens: z.int().min(1).optional(),
    mediaKind: z
      .enum(['image', 'audio'])
      .optional()
      .describe('Requests media with `text` as the prompt. Implied when the model cannot chat.'),
  })
  .openapi('SendFrame');

const stopRequestFrameSchema = z
  .object({ type: z.literal('stop'), conversationId: conversationIdSchema })
  .openapi('StopRequestFrame');

export const clientFrameSchema = z.discriminatedUnion('type', [
  authFrameSchema,
  sendFrameSchema,
  stopRequestFrameSchema,
]);

export type InputImage = z.infer<typeof imageSchema>;
export type HistoryMessage = z.infer<typeof historyMessageSchema>;
export type SendFrame = z.infer<typeof sendFrameSchema>;
export type ClientFrame = z.infer<typeof clientFrameSchema>;
