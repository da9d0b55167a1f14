import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * The running token count of each request that is still streaming. A row becomes a usage event when
 * its request ends, or at the next launch if the app was killed first.
 */
export const openRequests = sqliteTable('open_requests', {
  id: text().primaryKey(),
  accountId: text(),
  modelId: text().notNull(),
  outputTokens: integer().notNull(),
  occurredAt: integer().notNull(),
});
