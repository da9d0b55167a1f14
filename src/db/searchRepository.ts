import { and, eq, max, sql } from 'drizzle-orm';

import type { Session } from './Database';
import { toJsonRows } from './jsonParameters';
import { searchEntries } from './schema/searchEntries';
import { tokenizeText } from './searchTokens';

export interface SearchDocument {
  conversationId: string;
  /** Null for the conversation's title. */
  messageId: string | null;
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
  const rows = toJsonRows(entries);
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
