import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const conversations = sqliteTable(
  'conversations',
  {
    id: text().primaryKey(),
    title: text().notNull().default(''),
    modelId: text(),
    modelName: text(),
    isPinned: integer({ mode: 'boolean' }).notNull().default(false),
    // No foreign key, because built-in presets have no row.
    presetId: text(),
    temperature: real(),
    maxOutputTokens: integer(),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
    deletedAt: integer(),
  },
  (table) => [index('conversations_list_order').on(table.isPinned, table.updatedAt, table.id)],
);
