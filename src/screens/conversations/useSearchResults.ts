import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { SearchResult } from '@/services/chat/ConversationService';
import { toFailure, type Failure } from '@/types/SatchelError';

const DEBOUNCE_MS = 120;

type SearchState =
  | { status: 'loading' }
  | { status: 'ready'; query: string; results: SearchResult[] }
  | { status: 'failed'; failure: Failure };

interface Search {
  state: SearchState;
  retrySearch: () => void;
}

/** Keeps the previous results while the next query runs, and searches again when the list changes. */
export function useSearchResults(query: string): Search {
  const { conversations } = useServices();
  const summaries = useStore(conversations.store, (state) => state.conversations);
  const [state, setState] = useState<SearchState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const timer = setTimeout(() => {
      conversations.searchConversations(query).then(
        (results) => isCurrent && setState({ status: 'ready', query, results }),
        (error: unknown) => isCurrent && setState({ status: 'failed', failure: toFailure(error) }),
      );
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [conversations, query, summaries, attemptCount]);

  function retrySearch(): void {
    setState({ status: 'loading' });
    setAttemptCount((count) => count + 1);
  }

  return { state, retrySearch };
}
