import { useRef } from 'react';

import { useOpenChat } from './useOpenChat';
import { useReportError } from './useReportError';
import { useServices } from './useServices';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Returns a function that creates a conversation and shows it. A double tap creates one. */
export function useStartChat(): () => void {
  const { conversations } = useServices();
  const openChat = useOpenChat();
  const reportError = useReportError();
  const isCreating = useRef(false);
  const lastStartAt = useRef(-Infinity);

  return () => {
    // On a tablet the button stays on screen after the conversation has opened.
    const isDoubleTap = performance.now() - lastStartAt.current < DOUBLE_TAP_INTERVAL_MS;
    if (isCreating.current || isDoubleTap) return;
    isCreating.current = true;
    lastStartAt.current = performance.now();
    void conversations
      .createConversation()
      .then(({ id }) => openChat(id), reportError)
      .finally(() => {
        isCreating.current = false;
      });
  };
}
