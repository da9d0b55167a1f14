import { createStore, type StoreApi } from 'zustand/vanilla';

import { selectNewestSummaries } from '@/db/conversationRepository';
import type { Database } from '@/db/Database';

import type { ConversationListState } from '../ConversationService';
import { reuseUnchanged } from './reuseUnchanged';

export interface ConversationList {
  store: StoreApi<ConversationListState>;
  refreshList(): Promise<void>;
  loadMore(): Promise<void>;
}

const LIST_PAGE_SIZE = 30;

export function createConversationList(database: Database): ConversationList {
  const store = createStore<ConversationListState>(() => ({ conversations: [], hasMore: false }));
  let limit = LIST_PAGE_SIZE;

  function refreshList(): Promise<void> {
    return database.read(async (session) => {
      const rowCount = limit;
      const rows = await selectNewestSummaries(session, rowCount + 1);
      store.setState((state) => ({
        conversations: reuseUnchanged(state.conversations, rows.slice(0, rowCount)),
        hasMore: rows.length > rowCount,
      }));
    });
  }

  async function loadMore(): Promise<void> {
    const { conversations, hasMore } = store.getState();
    if (!hasMore) return;
    limit = conversations.length + LIST_PAGE_SIZE;
    await refreshList();
  }

  return { store, refreshList, loadMore };
}
