import { sql } from 'drizzle-orm';

import type { Session } from './Database';
import { conversations } from './schema/conversations';

/** Roughly the JSON of a message's or a conversation's short fields. */
const FIXED_ROW_BYTES = 400;

/**
 * Estimates, by id, the bytes that loading each conversation with all its contents takes.
 * `octet_length` reads a value's length from the row header, without loading the value.
 */
export async function selectConversationSizes(session: Session): Promise<Map<string, number>> {
  const bytes = sql<number>`(
    SELECT ${FIXED_ROW_BYTES} + total(
      ${FIXED_ROW_BYTES} + octet_length(text) + octet_length(reasoning)
      + (SELECT total(octet_length(content)) FROM artifacts WHERE message_id = messages.id)
      + (SELECT total(octet_length(attachment)) FROM attachments WHERE message_id = messages.id))
    FROM messages WHERE conversation_id = conversations.id)`;
  const rows = await session.select({ id: conversations.id, bytes }).from(conversations);
  return new Map(rows.map((row) => [row.id, row.bytes]));
}
