import { and, desc, eq, getTableColumns, isNotNull, isNull, sql } from 'drizzle-orm';

import { AppError } from '@/types/AppError';
import type { Conversation, ConversationSummary } from '@/types/conversation';

import type { Session } from './Database';
import { isInList } from './jsonParameters';
import { conversations } from './schema/conversations';
import { replaceSearchDocument } from './searchRepository';

const isVisible = isNull(conversations.deletedAt);
const listOrder = [conversations.isPinned, conversations.updatedAt, conversations.id].map(desc);

export const summaryColumns = {
  ...getTableColumns(conversations),
  artifactCount: sql<number>`(
    SELECT count(*) FROM messages JOIN artifacts ON artifacts.message_id = messages.id
    WHERE messages.conversation_id = conversations.id)`,
};

export async function insertConversation(
  session: Session,
  conversation: Conversation,
): Promise<void> {
  const { id, title } = conversation;
  await session.insert(conversations).values(conversation);
  await replaceSearchDocument(session, { conversationId: id, messageId: null, text: title });
}

/** Returns null for a missing or deleted conversation. */
export async function selectConversation(
  session: Session,
  conversationId: string,
): Promise<Conversation | null> {
  const [conversation] = await session
    .select()
    .from(conversations)
    .where(and(eq(conversations.id, conversationId), isVisible));
  return conversation ?? null;
}

export async function requireConversation(
  session: Session,
  conversationId: string,
): Promise<Conversation> {
  const conversation = await selectConversation(session, conversationId);
  if (conversation) return conversation;
  throw new AppError('conversation_missing', `Conversation ${conversationId} does not exist`);
}

export async function selectNewestSummaries(
  session: Session,
  limit: number,
): Promise<ConversationSummary[]> {
  return session
    .select(summaryColumns)
    .from(conversations)
    .where(isVisible)
    .orderBy(...listOrder)
    .limit(limit);
}

/** Returns ids in the order of the list. */
export async function selectConversationIds(
  session: Session,
  state: 'visible' | 'deleted',
): Promise<string[]> {
  const rows = await session
    .select({ id: conversations.id })
    .from(conversations)
    .where(state === 'visible' ? isVisible : isNotNull(conversations.deletedAt))
    .orderBy(...listOrder);
  return rows.map((row) => row.id);
}

export async function updateConversationRow(
  session: Session,
  conversationId: string,
  changes: Partial<Omit<Conversation, 'id'>>,
): Promise<void> {
  await session.update(conversations).set(changes).where(eq(conversations.id, conversationId));
  if (changes.title === undefined) return;
  await replaceSearchDocument(session, { conversationId, messageId: null, text: changes.title });
}

export async function markConversationsDeleted(
  session: Session,
  conversationIds: string[],
  deletedAt: number,
): Promise<void> {
  await session
    .update(conversations)
    .set({ deletedAt })
    .where(isInList(conversations.id, conversationIds));
}

/** Cascades to messages, artifacts, attachments and search entries. */
export async function deleteConversationRow(
  session: Session,
  conversationId: string,
): Promise<void> {
  await session.delete(conversations).where(eq(conversations.id, conversationId));
}
