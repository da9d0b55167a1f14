import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import type { Transcript, TranscriptState } from '@/services/chat/ConversationService';

import { useServices } from './useServices';

const LOADING_STORE = createStore<TranscriptState>(() => ({
  status: 'loading',
  failure: null,
  conversation: null,
  messages: [],
  hasEarlier: false,
}));

export interface OpenTranscript extends TranscriptState {
  loadEarlier: () => Promise<void>;
  /** Opens the conversation again after a failure. */
  reloadTranscript: () => void;
}

/** Follows a conversation. With `messageId`, it stays `loading` until that message is in `messages`. */
export function useTranscript(conversationId: string, messageId?: string): OpenTranscript {
  const { conversations } = useServices();
  const [transcript, setTranscript] = useState<Transcript | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isClosed = false;
    const openedTranscript = conversations.openTranscript(conversationId);
    // A message that cannot be revealed still leaves the newest page to show.
    const reveal = messageId ? openedTranscript.revealMessage(messageId) : Promise.resolve();
    void reveal.catch(console.error).then(() => {
      if (!isClosed) setTranscript(openedTranscript);
    });
    return () => {
      isClosed = true;
      openedTranscript.close();
    };
  }, [conversations, conversationId, messageId, attemptCount]);

  const state = useStore(transcript?.store ?? LOADING_STORE);
  return {
    ...state,
    loadEarlier: async () => transcript?.loadEarlier(),
    reloadTranscript: () => setAttemptCount((count) => count + 1),
  };
}
