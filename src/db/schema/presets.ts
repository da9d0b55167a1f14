import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const presets = sqliteTable('presets', {
  id: text().primaryKey(),
  name: text().notNull(),
  systemPrompt: text().notNull(),
  createdAt: integer().notNull(),
});
