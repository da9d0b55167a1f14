import { max } from 'drizzle-orm';

import type { Message } from '@/types/conversation';

import type { Session } from './Database';
import { insertRows } from './insertRows';
import { isInList } from './jsonParameters';
import { messages } from './schema/messages';
import { insertSearchDocuments } from './searchRepository';

/** Bounds the JSON parameter of a statement in a very long conversation. */
const INSERT_BATCH_SIZE = 500;

/** Returns the conversation id of each of `messageIds` that is stored. */
export async function selectMessageOwners(
  session: Session,
  messageIds: string[],
): Promise<Map<string, string>> {
  const rows = await session
    .select({ id: messages.id, conversationId: messages.conversationId })
    .from(messages)
    .where(isInList(messages.id, messageIds));
  return new Map(rows.map((row) => [row.id, row.conversationId]));
}

/** Inserts and indexes messages, in their order, after the last `seq` of their conversations. */
export async function appendMessages(
  session: Session,
  newMessages: Omit<Message, 'seq'>[],
): Promise<void> {
  const conversationIds = [...new Set(newMessages.map((message) => message.conversationId))];
  const lastRows = await session
    .select({ conversationId: messages.conversationId, seq: max(messages.seq) })
    .from(messages)
    .where(isInList(messages.conversationId, conversationIds))
    .groupBy(messages.conversationId);
  const lastSeqs = new Map(lastRows.map((row) => [row.conversationId, row.seq]));
  const rows = newMessages.map((message) => {
    const seq = (lastSeqs.get(message.conversationId) ?? 0) + 1;
    lastSeqs.set(message.conversationId, seq);
    return { ...message, seq };
  });

  for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
    const batch = rows.slice(start, start + INSERT_BATCH_SIZE);
    await insertRows(session, messages, batch);
    await insertSearchDocuments(
      session,
      batch.map(({ id, conversationId, text }) => ({ conversationId, messageId: id, text })),
    );
  }
}
