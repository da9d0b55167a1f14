import type { Database } from '@/db/Database';
import { parseSearchQuery } from '@/db/searchTokens';
import { selectSearchMatches } from '@/db/selectSearchMatches';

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

  const matches = await database.read((session) =>
    selectSearchMatches(session, phrases, MAX_RESULT_COUNT),
  );
  return matches.map(({ text, ...match }) => ({ ...match, excerpt: createExcerpt(text, phrases) }));
}
