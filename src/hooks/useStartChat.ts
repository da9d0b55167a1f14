import { useOpenChat } from './useOpenChat';
import { useReportError } from './useReportError';
import { useServices } from './useServices';

/** Returns a function that creates a conversation and shows it. */
export function useStartChat(): () => void {
  const { conversations } = useServices();
  const openChat = useOpenChat();
  const reportError = useReportError();
  return () => void conversations.createConversation().then(({ id }) => openChat(id), reportError);
}
