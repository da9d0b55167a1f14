import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AdBanner } from '@/components/ads/AdBanner';
import { DeleteConversationsDialog } from '@/components/conversations/DeleteConversationsDialog';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ContentColumn, Screen, TabHeader } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useServices } from '@/hooks/useServices';
import { useStartChat } from '@/hooks/useStartChat';
import { useTabBottomInset } from '@/hooks/useTabBottomInset';

import { ConversationList } from './ConversationList';
import { SearchResults } from './SearchResults';
import { SelectionHeader } from './SelectionHeader';

interface ConversationsScreenProps {
  /** The conversation beside the list in the split view. */
  openConversationId?: string;
  onOpenDeleted: () => void;
}

function toggleId(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}

export function ConversationsScreen({
  openConversationId,
  onOpenDeleted,
}: ConversationsScreenProps): ReactElement {
  const { t } = useTranslation(['conversations', 'common']);
  const { conversations } = useServices();
  const isEmpty = useStore(conversations.store, (state) => state.conversations.length === 0);
  const startChat = useStartChat();
  const bottomInset = useTabBottomInset();
  const [query, setQuery] = useState('');
  const [checkedIds, setCheckedIds] = useState<string[] | null>(null);
  const [deletedIds, setDeletedIds] = useState<string[]>([]);
  useHardwareBack(checkedIds !== null, () => setCheckedIds(null));

  function handleDeleted(): void {
    setCheckedIds(null);
    if (openConversationId && deletedIds.includes(openConversationId)) onOpenDeleted();
  }

  function renderContent(): ReactElement {
    if (isEmpty) {
      const action = { label: t('newChat'), icon: 'add', onPress: startChat } as const;
      return (
        <EmptyState
          icon="forum"
          title={t('empty.title')}
          description={t('empty.description')}
          action={action}
        />
      );
    }
    if (query.trim()) return <SearchResults query={query.trim()} />;
    return (
      <ConversationList
        openConversationId={openConversationId}
        checkedIds={checkedIds}
        onToggleChecked={(id) => setCheckedIds((ids) => toggleId(ids ?? [], id))}
        onDelete={(id) => setDeletedIds([id])}
      />
    );
  }

  return (
    <Screen>
      {checkedIds ? (
        <SelectionHeader
          count={checkedIds.length}
          onCancel={() => setCheckedIds(null)}
          onDelete={() => setDeletedIds(checkedIds)}
        />
      ) : (
        <TabHeader
          title={t('common:tabs.Chats')}
          trailing={
            !isEmpty && <Button label={t('new')} icon="add" size="small" onPress={startChat} />
          }
        />
      )}
      {!isEmpty && !checkedIds && (
        <ContentColumn className="pb-1">
          <SearchField label={t('search')} value={query} onChangeText={setQuery} />
        </ContentColumn>
      )}
      {renderContent()}
      <View style={{ paddingBottom: bottomInset }}>
        <AdBanner />
      </View>
      <DeleteConversationsDialog
        conversationIds={deletedIds}
        onClose={() => setDeletedIds([])}
        onDeleted={handleDeleted}
      />
    </Screen>
  );
}
