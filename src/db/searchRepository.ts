import { and, desc, eq, isNull, max, sql } from 'drizzle-orm';

import type { Session } from './Database';
import { conversations } from './schema/conversations';
import { searchEntries } from './schema/searchEntries';
import { tokenizeText, type SearchPhrase } from './searchTokens';

export interface SearchSource {
  conversationId: string;
  /** Null for the conversation's title. */
  messageId: string | null;
}

export interface SearchDocument extends SearchSource {
  text: string;
}

/** Indexes documents that have no entry yet. */
export async function insertSearchDocuments(
  session: Session,
  documents: SearchDocument[],
): Promise<void> {
  const [lastEntry] = await session.select({ id: max(searchEntries.id) }).from(searchEntries);
  const entries = documents.map(({ conversationId, messageId, text }, index) => [
    (lastEntry?.id ?? 0) + index + 1,
    conversationId,
    messageId,
    tokenizeText(text)
      .map((token) => token.value)
      .join(' '),
  ]);
  const rows = sql`json_each(${JSON.stringify(entries)})`;
  await session.run(sql`
    INSERT INTO ${searchEntries} (id, conversation_id, message_id)
    SELECT value ->> 0, value ->> 1, value ->> 2 FROM ${rows}`);
  await session.run(sql`
    INSERT INTO search_index (rowid, tokens) SELECT value ->> 0, value ->> 3 FROM ${rows}`);
}

export async function replaceSearchDocument(
  session: Session,
  document: SearchDocument,
): Promise<void> {
  await session
    .delete(searchEntries)
    .where(
      and(
        eq(searchEntries.conversationId, document.conversationId),
        sql`${searchEntries.messageId} IS ${document.messageId}`,
      ),
    );
  if (document.text !== '') await insertSearchDocuments(session, [document]);
}

/** Merges the index, which erases the tokens of deleted entries from the file. */
export async function compactSearchIndex(session: Session): Promise<void> {
  await session.run(sql`INSERT INTO search_index (search_index) VALUES ('optimize')`);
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
): Promise<SearchSource[]> {
  const matchingIds = sql`SELECT rowid FROM search_index WHERE search_index MATCH ${formatMatchExpression(phrases)}`;
  return session
    .select({
      conversationId: searchEntries.conversationId,
      messageId: searchEntries.messageId,
      // SQLite takes the group's other columns from the row that has this maximum.
      rank: sql`max(iif(${searchEntries.messageId} IS NULL, 0, ${searchEntries.id}))`,
    })
    .from(searchEntries)
    .innerJoin(conversations, eq(conversations.id, searchEntries.conversationId))
    .where(and(sql`${searchEntries.id} IN (${matchingIds})`, isNull(conversations.deletedAt)))
    .groupBy(searchEntries.conversationId)
    .orderBy(desc(conversations.updatedAt))
    .limit(limit);
}
