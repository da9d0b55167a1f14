import { useNavigation } from '@react-navigation/native';

import { useIsTablet } from './useIsTablet';

/** Returns a function that shows a conversation: beside the list on a tablet, pushed on a phone. */
export function useOpenChat(): (conversationId: string, messageId?: string) => void {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  return (conversationId, messageId) => {
    const params = { conversationId, messageId };
    if (isTablet) navigation.navigate('Tabs', { screen: 'Chats', params }, { pop: true });
    else navigation.navigate('Chat', params, { pop: true });
  };
}
