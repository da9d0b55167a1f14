import { desc, eq, sql, type SQL } from 'drizzle-orm';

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

/** Above this many matching entries, reading conversations is faster than reading hits. */
export const MAX_JOINED_HIT_COUNT = 20_000;

/** Orders a conversation's entries: the title, then the messages from oldest to latest. */
const entryRank = sql`iif(message_id IS NULL, 0, search_entries.id)`;

/** Quotes every phrase, so that nothing a user types is FTS5 syntax. */
function formatMatchExpression(phrases: SearchPhrase[]): string {
  return phrases.map((phrase) => `"${phrase.join(' ').replaceAll('"', '""')}"*`).join(' AND ');
}

/** Reads every hit's entry and conversation, so its time grows with the number of hits. */
function buildQueryByHit(hits: SQL): SQL {
  // SQLite takes a group's `message_id` from the row that has the maximum.
  return sql`
    SELECT conversations.id AS match_id, message_id, max(${entryRank})
    FROM ${hits}
    JOIN search_entries ON search_entries.id = search_index.rowid
    JOIN conversations ON conversations.id = conversation_id
    WHERE deleted_at IS NULL
    GROUP BY conversation_id`;
}

/** Reads conversations from the newest, so it ends early when most of them have a hit. */
function buildQueryByConversation(hits: SQL): SQL {
  // `LIMIT -1` makes SQLite sort before it joins, and `+` keeps it from looping over the hits.
  return sql`
    SELECT newest.id AS match_id, message_id
    FROM (
      SELECT id, updated_at FROM conversations
      WHERE deleted_at IS NULL ORDER BY updated_at DESC, id DESC LIMIT -1) AS newest
    JOIN search_entries ON search_entries.id = (
      SELECT id FROM search_entries
      WHERE conversation_id = newest.id AND +id IN (SELECT rowid FROM ${hits})
      ORDER BY ${entryRank} DESC)`;
}

/** Returns one match for each conversation, newest first: its latest message, or else its title. */
export async function selectSearchMatches(
  session: Session,
  phrases: SearchPhrase[],
  limit: number,
): Promise<SearchMatch[]> {
  const hits = sql`search_index(${formatMatchExpression(phrases)})`;
  const excessHits = await session.values(
    sql`SELECT rowid FROM ${hits} LIMIT 1 OFFSET ${MAX_JOINED_HIT_COUNT}`,
  );
  const query = excessHits.length > 0 ? buildQueryByConversation(hits) : buildQueryByHit(hits);
  const matches = sql`(${query} ORDER BY updated_at DESC, match_id DESC LIMIT ${limit}) AS matches`;
  return session
    .select({
      conversation: summaryColumns,
      messageId: sql<string | null>`matches.message_id`,
      text: sql<string>`coalesce((SELECT text FROM messages WHERE id = matches.message_id), title)`,
    })
    .from(conversations)
    .innerJoin(matches, eq(conversations.id, sql`matches.match_id`))
    .orderBy(desc(conversations.updatedAt), desc(conversations.id));
}
