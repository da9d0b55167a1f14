import { z } from 'zod';
import type { Prompt } from './scripts.js';

// How the app reports a rejected call to a model without tools.
const REPAIR_MESSAGE_PATTERN = /No file was created/;

const partSchema = z.object({ type: z.string(), text: z.string().default('') });

const messageSchema = z.object({
  role: z.string(),
  content: z
    .union([z.array(partSchema), z.string().transform((text) => [{ type: 'text', text }])])
    .nullish()
    .transform((parts) => parts ?? []),
});

export const chatRequestSchema = z.object({
  model: z.string(),
  messages: z.array(messageSchema).min(1),
  tools: z.array(z.unknown()).default([]),
  modalities: z.array(z.string()).default([]),
  max_tokens: z.int().optional(),
  max_completion_tokens: z.int().optional(),
});

export type ChatRequest = z.infer<typeof chatRequestSchema>;
type Message = ChatRequest['messages'][number];

function getText({ content }: Message): string {
  return content.map((part) => part.text).join('');
}

function isRepairMessage(message: Message): boolean {
  return message.role === 'tool' || REPAIR_MESSAGE_PATTERN.test(getText(message));
}

export function getPrompt({ messages }: ChatRequest): Prompt {
  const userMessage = messages.findLast((item) => item.role === 'user' && !isRepairMessage(item));
  return {
    text: userMessage ? getText(userMessage) : '',
    imageCount: userMessage?.content.filter((part) => part.type === 'image_url').length ?? 0,
    isRepair: messages.slice(-1).some(isRepairMessage),
  };
}
