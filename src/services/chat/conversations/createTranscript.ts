import { createStore } from 'zustand/vanilla';

import { selectConversation } from '@/db/conversationRepository';
import type { Database, Session } from '@/db/Database';
import {
  activateBranch,
  selectActiveMessages,
  selectMessages,
  type MessageRange,
} from '@/db/messageRepository';
import { addTranscriptFields } from '@/db/transcriptRepository';
import { toFailure } from '@/types/SatchelError';
import type { Message, TranscriptMessage } from '@/types/conversation';

import type { Transcript, TranscriptState } from '../ConversationService';
import { reuseIfEqual, reuseUnchanged } from './reuseUnchanged';

export interface LiveTranscript extends Omit<Transcript, 'close'> {
  conversationId: string;
  /** Reloads the conversation and its messages from `minSeq` on. Never rejects. */
  refreshMessages(minSeq: number): Promise<void>;
}

const TRANSCRIPT_PAGE_SIZE = 50;
/** How many messages are loaded above a revealed one. */
const REVEAL_CONTEXT_SIZE = 4;

const LOADING_STATE: TranscriptState = {
  status: 'loading',
  failure: null,
  conversation: null,
  messages: [],
  hasEarlier: false,
};

export function createTranscript(
  database: Database,
  conversationId: string,
  unsavedMessages: ReadonlyMap<string, Message>,
): LiveTranscript {
  const store = createStore(() => LOADING_STATE);

  async function readMessages(
    session: Session,
    range: Omit<MessageRange, 'conversationId'>,
  ): Promise<TranscriptMessage[]> {
    const rows = await selectActiveMessages(session, { conversationId, ...range });
    const currentRows = rows.map((row) => unsavedMessages.get(row.id) ?? row);
    const messages = await addTranscriptFields(session, currentRows);
    return reuseUnchanged(store.getState().messages, messages);
  }

  /** The database's lock orders updates, so each one starts from the result of the one before. */
  async function updateMessages(
    getMessages: (session: Session, loaded: TranscriptMessage[]) => Promise<TranscriptMessage[]>,
  ): Promise<void> {
    try {
      await database.read(async (session) => {
        const conversation = await selectConversation(session, conversationId);
        if (!conversation) return store.setState({ ...LOADING_STATE, status: 'missing' });
        const messages = await getMessages(session, store.getState().messages);
        store.setState((state) => ({
          status: 'ready',
          failure: null,
          conversation: reuseIfEqual(state.conversation, conversation),
          messages,
          hasEarlier: Boolean(messages[0]?.parentId),
        }));
      });
    } catch (error) {
      store.setState({ status: 'failed', failure: toFailure(error) });
    }
  }

  function refreshMessages(minSeq: number): Promise<void> {
    return updateMessages(async (session, loaded) => {
      const unchanged = loaded.filter((message) => message.seq < minSeq);
      const lastUnchanged = unchanged[unchanged.length - 1];
      if (!lastUnchanged) {
        return readMessages(session, { limit: Math.max(TRANSCRIPT_PAGE_SIZE, loaded.length) });
      }
      return [...unchanged, ...(await readMessages(session, { minSeq: lastUnchanged.seq + 1 }))];
    });
  }

  function loadEarlier(): Promise<void> {
    return updateMessages(async (session, loaded) => {
      const range = { maxSeq: loaded[0]?.seq, limit: TRANSCRIPT_PAGE_SIZE };
      return [...(await readMessages(session, range)), ...loaded];
    });
  }

  function revealMessage(messageId: string): Promise<void> {
    return updateMessages(async (session, loaded) => {
      const [message] = await selectMessages(session, [messageId]);
      const isLoaded = loaded.some(({ id }) => id === messageId);
      if (message?.conversationId !== conversationId || isLoaded) return loaded;

      // One statement is atomic without a transaction.
      if (!message.isActive) await activateBranch(session, message);
      const newer = await readMessages(session, { minSeq: message.seq });
      const limit = Math.max(REVEAL_CONTEXT_SIZE, TRANSCRIPT_PAGE_SIZE - newer.length);
      return [...(await readMessages(session, { maxSeq: message.seq, limit })), ...newer];
    });
  }

  return { conversationId, store, refreshMessages, loadEarlier, revealMessage };
}
