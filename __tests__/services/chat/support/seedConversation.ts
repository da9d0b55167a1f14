import { randomUUID } from 'node:crypto';

import { insertConversations } from '@/db/conversationRepository';
import type { Session } from '@/db/Database';
import { appendMessages } from '@/db/importRepository';
import type { Conversation } from '@/types/conversation';

import { TOOL_MODEL } from './testModels';

const MODEL_FIELDS = { modelId: TOOL_MODEL.id, modelName: TOOL_MODEL.name };

/** Inserts a conversation whose messages alternate between the user and the assistant. */
export async function seedConversation(
  session: Session,
  texts: string[],
  fields: Partial<Conversation> = {},
): Promise<{ chatId: string; messageIds: string[] }> {
  const chatId = randomUUID();
  const createdAt = Date.now();
  await insertConversations(session, [
    {
      ...MODEL_FIELDS,
      id: chatId,
      title: '',
      isPinned: false,
      presetId: null,
      temperature: null,
      maxOutputTokens: null,
      createdAt,
      updatedAt: createdAt,
      deletedAt: null,
      ...fields,
    },
  ]);
  const messageIds = texts.map(() => randomUUID());
  const messages = messageIds.map((id, index) => ({
    ...MODEL_FIELDS,
    id,
    conversationId: chatId,
    parentId: messageIds[index - 1] ?? null,
    isActive: true,
    role: index % 2 === 0 ? ('user' as const) : ('assistant' as const),
    text: texts[index] ?? '',
    reasoning: '',
    reasoningDurationMs: null,
    status: 'done' as const,
    failure: null,
    finishReason: null,
    outputTokens: 0,
    tokensPerSecond: null,
    omittedMessageCount: 0,
    jobId: null,
    createdAt,
  }));
  await appendMessages(session, messages);
  return { chatId, messageIds };
}
