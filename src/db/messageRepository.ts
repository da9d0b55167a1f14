import { and, desc, eq, gte, lt, sql, type SQL } from 'drizzle-orm';

import type { Attachment } from '@/types/attachment';
import type { Message } from '@/types/conversation';

import type { Session } from './Database';
import { isInList } from './jsonParameters';
import { attachments } from './schema/attachments';
import { messages } from './schema/messages';

export type NewMessage = Omit<typeof messages.$inferInsert, 'seq'>;
export type MessageChanges = Partial<Omit<Message, 'id' | 'conversationId' | 'seq' | 'parentId'>>;

export interface MessageRange {
  conversationId: string;
  minSeq?: number;
  /** Exclusive. */
  maxSeq?: number;
  /** Keeps the newest messages of the range. */
  limit?: number;
}

/** Gives the message the next `seq` of its conversation. Call it in a transaction. */
export async function insertMessage(session: Session, message: NewMessage): Promise<Message> {
  const seq = sql`(
    SELECT coalesce(max(seq), 0) + 1 FROM messages WHERE conversation_id = ${message.conversationId})`;
  return session
    .insert(messages)
    .values({ ...message, seq })
    .returning()
    .get();
}

export async function insertAttachment(
  session: Session,
  messageId: string,
  attachment: Attachment,
): Promise<void> {
  const localPath = attachment.kind === 'image' ? attachment.localPath : null;
  await session.insert(attachments).values({ messageId, localPath, attachment });
}

export async function updateMessage(
  session: Session,
  messageId: string,
  changes: MessageChanges,
): Promise<void> {
  await session.update(messages).set(changes).where(eq(messages.id, messageId));
}

export async function selectMessages(session: Session, messageIds: string[]): Promise<Message[]> {
  return session.select().from(messages).where(isInList(messages.id, messageIds));
}

/** Returns the active messages of a range, by `seq`. */
export async function selectActiveMessages(
  session: Session,
  { conversationId, minSeq = 0, maxSeq = Number.MAX_SAFE_INTEGER, limit = -1 }: MessageRange,
): Promise<Message[]> {
  const rows = await session
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, conversationId),
        eq(messages.isActive, true),
        gte(messages.seq, minSeq),
        lt(messages.seq, maxSeq),
      ),
    )
    .orderBy(desc(messages.seq))
    .limit(limit);
  return rows.reverse();
}

/** Returns every version of every message, by conversation and `seq`. */
export async function selectAllMessages(
  session: Session,
  conversationIds: string[],
): Promise<Message[]> {
  return session
    .select()
    .from(messages)
    .where(isInList(messages.conversationId, conversationIds))
    .orderBy(messages.conversationId, messages.seq);
}

export async function selectUnfinishedMessages(session: Session): Promise<Message[]> {
  // The partial index applies only to literal values.
  return session
    .select()
    .from(messages)
    .where(sql`status IN ('pending', 'streaming')`);
}

/** A query for the ids of a message and of all its ancestors. */
export function buildPathQuery(messageId: string | SQL): SQL {
  return sql`(
    WITH RECURSIVE path (id) AS (
      SELECT ${messageId}
      UNION ALL
      SELECT parent_id FROM messages JOIN path USING (id) WHERE parent_id IS NOT NULL)
    SELECT id FROM path)`;
}

/** Makes the active messages the path through `message` to its newest descendant. */
export async function activateBranch(
  session: Session,
  message: Pick<Message, 'id' | 'conversationId'>,
): Promise<void> {
  const newestDescendantId = sql`(
    WITH RECURSIVE descendants (id, seq) AS (
      SELECT id, seq FROM messages WHERE id = ${message.id}
      UNION ALL
      SELECT messages.id, messages.seq FROM messages JOIN descendants ON parent_id = descendants.id)
    SELECT id FROM descendants ORDER BY seq DESC LIMIT 1)`;
  await session.run(sql`
    UPDATE messages SET is_active = NOT is_active
    WHERE conversation_id = ${message.conversationId}
      AND is_active <> (id IN ${buildPathQuery(newestDescendantId)})`);
}
