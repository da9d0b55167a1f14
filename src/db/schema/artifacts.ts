import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ArtifactKind, ArtifactPreview } from '@/types/artifact';

import { messages } from './messages';

export const artifacts = sqliteTable(
  'artifacts',
  {
    id: text().primaryKey(),
    messageId: text()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    kind: text().$type<ArtifactKind>().notNull(),
    fileName: text().notNull(),
    mimeType: text().notNull(),
    localPath: text().notNull(),
    bytes: integer().notNull(),
    version: integer().notNull(),
    createdAt: integer().notNull(),
    preview: text({ mode: 'json' }).$type<ArtifactPreview>(),
    // Up to several megabytes: list queries must not select it.
    content: text().notNull(),
  },
  (table) => [
    index('artifacts_message').on(table.messageId),
    index('artifacts_list_order').on(table.createdAt),
  ],
);
