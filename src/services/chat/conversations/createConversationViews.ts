import type { Database } from '@/db/Database';
import type { Message } from '@/types/conversation';

import type { ConversationService, ConversationUpdates, Transcript } from '../ConversationService';
import { createConversationList } from './createConversationList';
import { createTranscript, type LiveTranscript } from './createTranscript';

export interface ConversationViews
  extends
    Pick<ConversationService, 'store' | 'loadMore' | 'openTranscript'>,
    Omit<ConversationUpdates, 'subscribeToDeletion'> {
  /** Reloads the list, and the open transcripts that show a message. */
  refreshMessage(messageId: string): Promise<void>;
}

/** Keeps the list and the open transcripts equal to the database. */
export async function createConversationViews(database: Database): Promise<ConversationViews> {
  const list = createConversationList(database);
  const transcripts = new Set<LiveTranscript>();
  const unsavedMessages = new Map<string, Message>();

  /** `getMinSeq` returns undefined for a transcript that has not changed. */
  async function refreshViews(
    getMinSeq: (transcript: LiveTranscript) => number | undefined,
  ): Promise<void> {
    const refreshes = [...transcripts].map((transcript) => {
      const minSeq = getMinSeq(transcript);
      return minSeq === undefined ? undefined : transcript.refreshMessages(minSeq);
    });
    // The caller's write has committed, so a failed read must not be reported as its failure.
    await Promise.all([...refreshes, list.refreshList().catch(console.error)]);
  }

  function openTranscript(conversationId: string): Transcript {
    const transcript = createTranscript(database, conversationId, unsavedMessages);
    const { store, loadEarlier, revealMessage } = transcript;
    transcripts.add(transcript);
    void transcript.refreshMessages(0);
    return { store, loadEarlier, revealMessage, close: () => void transcripts.delete(transcript) };
  }

  await list.refreshList();
  return {
    store: list.store,
    loadMore: list.loadMore,
    openTranscript,
    unsavedMessages,
    refreshConversation: (conversationId, minSeq = 0) =>
      refreshViews((transcript) =>
        transcript.conversationId === conversationId ? minSeq : undefined,
      ),
    refreshAllConversations: () => refreshViews(() => 0),
    refreshMessage: (messageId) =>
      refreshViews(
        ({ store }) => store.getState().messages.find(({ id }) => id === messageId)?.seq,
      ),
  };
}
