import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { ActiveReply } from '@/services/chat/ChatService';
import type { Message } from '@/types/conversation';

/** Selects one part of a message's live reply, so that a component renders only when that changes. */
export function useActiveReply<Value>(
  message: Pick<Message, 'id' | 'conversationId'>,
  selectValue: (reply: ActiveReply) => Value,
): Value | undefined {
  return useStore(useServices().chat.store, ({ activeReplies }) => {
    const reply = activeReplies[message.conversationId];
    return reply?.messageId === message.id ? selectValue(reply) : undefined;
  });
}
