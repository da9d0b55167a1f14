import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { Failure } from '@/types/SatchelError';
import type { MessageRole, MessageStatus } from '@/types/conversation';
import type { FinishReason } from '@/types/reply';

import { conversations } from './conversations';

export const messages = sqliteTable(
  'messages',
  {
    id: text().primaryKey(),
    conversationId: text()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    seq: integer().notNull(),
    // No foreign key: a cascade along a long conversation would exceed SQLite's recursion limit.
    parentId: text(),
    isActive: integer({ mode: 'boolean' }).notNull().default(true),
    role: text().$type<MessageRole>().notNull(),
    status: text().$type<MessageStatus>().notNull(),
    failure: text({ mode: 'json' }).$type<Failure>(),
    finishReason: text().$type<FinishReason>(),
    modelId: text().notNull(),
    modelName: text().notNull(),
    outputTokens: integer().notNull().default(0),
    tokensPerSecond: real(),
    omittedMessageCount: integer().notNull().default(0),
    jobId: text(),
    reasoningDurationMs: integer(),
    createdAt: integer().notNull(),
    // Long values come last, so that reading the other columns touches no overflow page.
    text: text().notNull().default(''),
    reasoning: text().notNull().default(''),
  },
  (table) => [
    uniqueIndex('messages_order').on(table.conversationId, table.seq),
    index('messages_versions').on(table.parentId, table.conversationId),
    index('messages_unfinished')
      .on(table.status)
      .where(sql`status IN ('pending', 'streaming')`),
  ],
);
