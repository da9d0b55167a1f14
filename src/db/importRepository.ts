import { eq, max } from 'drizzle-orm';

import type { Message } from '@/types/conversation';

import type { Session } from './Database';
import { isInList } from './jsonParameters';
import { messages } from './schema/messages';
import { insertSearchDocuments } from './searchRepository';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const INSERT_BATCH_SIZE = 200;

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

/** Inserts and indexes messages, in their order, after a conversation's last `seq`. */
export async function appendMessages(
  session: Session,
  conversationId: string,
  newMessages: Omit<Message, 'conversationId' | 'seq'>[],
): Promise<void> {
  const [last] = await session
    .select({ seq: max(messages.seq) })
    .from(messages)
    .where(eq(messages.conversationId, conversationId));
  const firstSeq = (last?.seq ?? 0) + 1;
  const rows = newMessages.map((row, index) => ({ ...row, conversationId, seq: firstSeq + index }));

  for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
    const batch = rows.slice(start, start + INSERT_BATCH_SIZE);
    await session.insert(messages).values(batch);
    await insertSearchDocuments(
      session,
      batch.map(({ id, text }) => ({ conversationId, messageId: id, text })),
    );
  }
}
