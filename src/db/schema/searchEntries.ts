import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { conversations } from './conversations';

/**
 * Maps each rowid of the FTS5 table `search_index` to a message, or to a title when `messageId` is
 * null. Drizzle cannot describe that table or its delete trigger, so a migration holds their SQL.
 */
export const searchEntries = sqliteTable(
  'search_entries',
  {
    id: integer().primaryKey(),
    conversationId: text()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    messageId: text(),
  },
  (table) => [index('search_entries_source').on(table.conversationId, table.messageId)],
);
