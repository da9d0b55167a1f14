import { desc, eq, sql } from 'drizzle-orm';

import type { ConversationSummary } from '@/types/conversation';

import { summaryColumns } from './conversationRepository';
import type { Session } from './Database';
import { conversations } from './schema/conversations';
import type { SearchPhrase } from './searchTokens';

export interface SearchMatch {
  conversation: ConversationSummary;
  /** Null when only the title matches. */
  messageId: string | null;
  /** The text of the message, or the title. */
  text: string;
}

/** Quotes every phrase, so that nothing a user types is FTS5 syntax. */
function formatMatchExpression(phrases: SearchPhrase[]): string {
  return phrases.map((phrase) => `"${phrase.join(' ').replaceAll('"', '""')}"*`).join(' AND ');
}

/** Returns one match for each conversation, newest first: its latest message, or else its title. */
export async function selectSearchMatches(
  session: Session,
  phrases: SearchPhrase[],
  limit: number,
): Promise<SearchMatch[]> {
  // SQLite takes a group's `message_id` from the row that has the maximum.
  const matches = sql`(
    SELECT conversation_id, message_id, max(iif(message_id IS NULL, 0, search_entries.id))
    FROM search_index(${formatMatchExpression(phrases)})
    JOIN search_entries ON search_entries.id = search_index.rowid
    JOIN conversations ON conversations.id = conversation_id
    WHERE deleted_at IS NULL
    GROUP BY conversation_id
    ORDER BY updated_at DESC
    LIMIT ${limit}) AS matches`;
  return session
    .select({
      conversation: summaryColumns,
      messageId: sql<string | null>`matches.message_id`,
      text: sql<string>`coalesce((SELECT text FROM messages WHERE id = matches.message_id), title)`,
    })
    .from(conversations)
    .innerJoin(matches, eq(conversations.id, sql`matches.conversation_id`))
    .orderBy(desc(conversations.updatedAt));
}
