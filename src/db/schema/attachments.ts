import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Attachment } from '@/types/attachment';

import { messages } from './messages';

/** Versions of an edited message have a row each for the same attachment, and share its file. */
export const attachments = sqliteTable(
  'attachments',
  {
    id: integer().primaryKey(),
    messageId: text()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    /** Null for a document, which has no file. */
    localPath: text(),
    attachment: text({ mode: 'json' }).$type<Attachment>().notNull(),
  },
  (table) => [index('attachments_message').on(table.messageId)],
);
