import { and, desc, eq, getTableColumns, isNotNull, isNull, sql } from 'drizzle-orm';

import { SatchelError } from '@/types/SatchelError';
import type { Conversation, ConversationSummary } from '@/types/conversation';

import type { Session } from './Database';
import { insertRows } from './insertRows';
import { isInList } from './jsonParameters';
import { conversations } from './schema/conversations';
import { insertSearchDocuments, replaceSearchDocument } from './searchRepository';

const isVisible = isNull(conversations.deletedAt);
const listOrder = [conversations.isPinned, conversations.updatedAt, conversations.id].map(desc);

export const summaryColumns = {
  ...getTableColumns(conversations),
  artifactCount: sql<number>`(
    SELECT count(*) FROM messages JOIN artifacts ON artifacts.message_id = messages.id
    WHERE messages.conversation_id = conversations.id)`,
};

export async function insertConversations(session: Session, rows: Conversation[]): Promise<void> {
  await insertRows(session, conversations, rows);
  await insertSearchDocuments(
    session,
    rows
      .filter(({ title }) => title !== '')
      .map(({ id, title }) => ({ conversationId: id, messageId: null, text: title })),
  );
}

/** Returns conversations by id, without those that are missing or deleted. */
export async function selectConversations(
  session: Session,
  conversationIds: string[],
): Promise<Map<string, Conversation>> {
  const rows = await session
    .select()
    .from(conversations)
    .where(and(isInList(conversations.id, conversationIds), isVisible));
  return new Map(rows.map((row) => [row.id, row]));
}

/** Returns null for a missing or deleted conversation. */
export async function selectConversation(
  session: Session,
  conversationId: string,
): Promise<Conversation | null> {
  return (await selectConversations(session, [conversationId])).get(conversationId) ?? null;
}

export async function requireConversation(
  session: Session,
  conversationId: string,
): Promise<Conversation> {
  const conversation = await selectConversation(session, conversationId);
  if (conversation) return conversation;
  throw new SatchelError('conversation_missing', `Conversation ${conversationId} does not exist`);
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
