import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { RenameDialog } from '@/components/conversations/RenameDialog';
import { groupIntoSections } from '@/components/groupIntoSections';
import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { CardSlice } from '@/components/ui/Card';
import { ContentColumn } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useOpenChat } from '@/hooks/useOpenChat';
import { useReportError } from '@/hooks/useReportError';
import { useServices } from '@/hooks/useServices';
import { getDateSection, type DateSection } from '@/i18n/format';
import type { ConversationSummary } from '@/services/chat/ConversationService';
import { GUTTER } from '@/theme/metrics';

import { SwipeableConversationRow } from './SwipeableConversationRow';

interface ConversationListProps {
  openConversationId?: string;
  /** Null outside selection mode. */
  checkedIds: string[] | null;
  onToggleChecked: (conversationId: string) => void;
  onDelete: (conversationId: string) => void;
}

function getSection({ isPinned, updatedAt }: ConversationSummary): DateSection | 'pinned' {
  return isPinned ? 'pinned' : getDateSection(updatedAt);
}

export function ConversationList({
  openConversationId,
  checkedIds,
  onToggleChecked,
  onDelete,
}: ConversationListProps): ReactElement {
  const { t } = useTranslation(['conversations', 'common']);
  const { conversations } = useServices();
  const summaries = useStore(conversations.store, (state) => state.conversations);
  const openChat = useOpenChat();
  const reportError = useReportError();
  const [menuConversation, setMenuConversation] = useState<ConversationSummary | null>(null);
  const [renamedConversation, setRenamedConversation] = useState<ConversationSummary | null>(null);

  function getSwipeActions(conversation: ConversationSummary): MenuAction[] {
    return [
      {
        label: t('common:rename'),
        icon: 'edit',
        onPress: () => setRenamedConversation(conversation),
      },
      {
        label: t('common:delete'),
        icon: 'delete-outline',
        isDestructive: true,
        onPress: () => onDelete(conversation.id),
      },
    ];
  }

  function getActions(conversation: ConversationSummary): MenuAction[] {
    const { id, isPinned } = conversation;
    return [
      {
        label: t(isPinned ? 'unpin' : 'pin'),
        icon: 'push-pin',
        onPress: () =>
          conversations.updateConversation(id, { isPinned: !isPinned }).catch(reportError),
      },
      { label: t('select'), icon: 'checklist', onPress: () => onToggleChecked(id) },
      ...getSwipeActions(conversation),
    ];
  }

  function renderConversation(conversation: ConversationSummary): ReactElement {
    const { id } = conversation;
    return (
      <SwipeableConversationRow
        // A recycled row must not inherit another conversation's open swipe.
        key={id}
        conversation={conversation}
        isOpen={id === openConversationId}
        isChecked={checkedIds?.includes(id)}
        actions={getActions(conversation)}
        swipeActions={getSwipeActions(conversation)}
        onPress={() => (checkedIds ? onToggleChecked(id) : openChat(id))}
        onLongPress={() => setMenuConversation(conversation)}
      />
    );
  }

  return (
    <>
      <FlashList
        data={groupIntoSections(summaries, getSection)}
        keyExtractor={(row) => (row.type === 'section' ? row.section : row.item.id)}
        getItemType={(row) => row.type}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: GUTTER }}
        onEndReached={() => conversations.loadMore().catch(reportError)}
        renderItem={({ item: row }) => (
          <ContentColumn>
            {row.type === 'section' ? (
              <SectionLabel>
                {row.section === 'pinned' ? t('pinned') : t(`common:dateSections.${row.section}`)}
              </SectionLabel>
            ) : (
              <CardSlice isFirst={row.isFirst} isLast={row.isLast}>
                {renderConversation(row.item)}
              </CardSlice>
            )}
          </ContentColumn>
        )}
      />
      <ActionMenu
        isOpen={menuConversation !== null}
        title={menuConversation?.title || t('common:untitledConversation')}
        actions={menuConversation ? getActions(menuConversation) : []}
        onClose={() => setMenuConversation(null)}
      />
      <RenameDialog
        conversation={renamedConversation}
        onClose={() => setRenamedConversation(null)}
      />
    </>
  );
}
