import { selectSummaries } from '@/db/conversationRepository';
import type { Database } from '@/db/Database';
import { selectMessages } from '@/db/messageRepository';
import { selectSearchMatches } from '@/db/searchRepository';
import { parseSearchQuery } from '@/db/searchTokens';

import type { SearchResult } from '../ConversationService';
import { createExcerpt } from './createExcerpt';

const MAX_RESULT_COUNT = 50;

/** Finds the conversations in which one message, or the title, has every term of `query`. */
export async function searchConversations(
  database: Database,
  query: string,
): Promise<SearchResult[]> {
  const phrases = parseSearchQuery(query);
  if (phrases.length === 0) return [];

  return database.read(async (session) => {
    const matches = await selectSearchMatches(session, phrases, MAX_RESULT_COUNT);
    const conversationIds = matches.map((match) => match.conversationId);
    const messageIds = matches.flatMap((match) => match.messageId ?? []);
    const summaries = await selectSummaries(session, conversationIds);
    const messages = await selectMessages(session, messageIds);

    return matches.flatMap(({ conversationId, messageId }) => {
      const conversation = summaries.find((summary) => summary.id === conversationId);
      if (!conversation) return [];
      const text = messages.find((message) => message.id === messageId)?.text ?? conversation.title;
      return { conversation, messageId, excerpt: createExcerpt(text, phrases) };
    });
  });
}
