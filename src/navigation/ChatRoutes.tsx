import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/ui/EmptyState';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useServices } from '@/hooks/useServices';
import { ChatView } from '@/screens/chat/ChatView';
import { ConversationsScreen } from '@/screens/conversations/ConversationsScreen';

import { PaneInsets } from './PaneInsets';
import type { ChatParams, RootParamList, TabParamList } from './routes';
import { TabBar } from './TabBar';

interface SplitViewProps extends Partial<ChatParams> {
  onCloseChat: () => void;
}

/** Shows the list, the chat or both by window width. The chat stays mounted across a rotation. */
function SplitView({ conversationId, messageId, onCloseChat }: SplitViewProps): ReactElement {
  const { t } = useTranslation('conversations');
  const isTablet = useIsTablet();
  const { conversations } = useServices();
  const hasConversations = useStore(conversations.store, (state) => state.conversations.length > 0);
  const isSplit = isTablet && (hasConversations || conversationId !== undefined);
  useHardwareBack(conversationId !== undefined, onCloseChat);
  return (
    <View className="flex-1 flex-row bg-canvas">
      {(isSplit || !conversationId) && (
        <View className={clsx(isSplit ? 'w-[42%] max-w-[360px] border-r border-border' : 'flex-1')}>
          <PaneInsets hasRightNeighbor={isSplit}>
            <ConversationsScreen openConversationId={conversationId} onOpenDeleted={onCloseChat} />
          </PaneInsets>
        </View>
      )}
      {conversationId && (
        <View className="flex-1">
          <PaneInsets hasLeftNeighbor={isSplit}>
            <ChatView
              key={conversationId}
              conversationId={conversationId}
              messageId={messageId}
              onBack={isTablet ? undefined : onCloseChat}
            />
          </PaneInsets>
        </View>
      )}
      {isSplit && !conversationId && (
        <EmptyState
          icon="forum"
          title={t('noSelection.title')}
          description={t('noSelection.description')}
        />
      )}
    </View>
  );
}

export function ChatsTabRoute({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Chats'>): ReactElement {
  return (
    <SplitView
      {...route.params}
      onCloseChat={() => navigation.setParams({ conversationId: undefined, messageId: undefined })}
    />
  );
}

/** The chat that a phone pushes. It gains the rail and the list if the window then widens. */
export function ChatRoute({
  route,
  navigation,
}: NativeStackScreenProps<RootParamList, 'Chat'>): ReactElement {
  const isTablet = useIsTablet();
  return (
    <View className="flex-1 flex-row">
      {isTablet && <TabBar activeTab="Chats" />}
      <PaneInsets hasLeftNeighbor={isTablet}>
        <SplitView {...route.params} onCloseChat={() => navigation.goBack()} />
      </PaneInsets>
    </View>
  );
}
