import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Events reference no message, so they outlive a deleted conversation. */
export const usageEvents = sqliteTable(
  'usage_events',
  {
    id: text().primaryKey(),
    accountId: text(),
    modelId: text().notNull(),
    outputTokens: integer().notNull(),
    occurredAt: integer().notNull(),
    synced: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [index('usage_events_upload_order').on(table.synced, table.occurredAt)],
);
