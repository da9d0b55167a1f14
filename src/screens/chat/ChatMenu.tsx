import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteConversationsDialog } from '@/components/conversations/DeleteConversationsDialog';
import { RenameDialog } from '@/components/conversations/RenameDialog';
import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { IconButton } from '@/components/ui/IconButton';
import { useReportError } from '@/hooks/useReportError';
import { useServices } from '@/hooks/useServices';
import type { Conversation } from '@/types/conversation';

import { ChatSettingsSheet } from './ChatSettingsSheet';

type OverlayName = 'menu' | 'rename' | 'settings' | 'delete';

interface ChatMenuProps {
  conversation: Conversation;
  canShare: boolean;
  onDeleted?: () => void;
}

/** The header's menu button and everything that it opens. */
export function ChatMenu({ conversation, canShare, onDeleted }: ChatMenuProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { conversations } = useServices();
  const reportError = useReportError();
  const [openOverlay, setOpenOverlay] = useState<OverlayName | null>(null);
  const { id, isPinned } = conversation;
  const closeOverlay = (): void => setOpenOverlay(null);

  const shareActions: MenuAction[] = [
    {
      label: t('header.shareMarkdown'),
      icon: 'ios-share',
      onPress: () => conversations.shareConversation(id, 'markdown').catch(reportError),
    },
    {
      label: t('header.sharePdf'),
      icon: 'picture-as-pdf',
      onPress: () => conversations.shareConversation(id, 'pdf').catch(reportError),
    },
  ];
  const actions: MenuAction[] = [
    { label: t('common:rename'), icon: 'edit', onPress: () => setOpenOverlay('rename') },
    {
      label: t(isPinned ? 'header.unpin' : 'header.pin'),
      icon: 'push-pin',
      onPress: () =>
        conversations.updateConversation(id, { isPinned: !isPinned }).catch(reportError),
    },
    { label: t('header.settings'), icon: 'tune', onPress: () => setOpenOverlay('settings') },
    ...(canShare ? shareActions : []),
    {
      label: t('common:delete'),
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () => setOpenOverlay('delete'),
    },
  ];

  return (
    <>
      <IconButton
        icon="more-horiz"
        label={t('header.menu')}
        onPress={() => setOpenOverlay('menu')}
      />
      <ActionMenu
        isOpen={openOverlay === 'menu'}
        title={conversation.title || t('common:untitledConversation')}
        actions={actions}
        onClose={closeOverlay}
      />
      <RenameDialog
        conversation={openOverlay === 'rename' ? conversation : null}
        onClose={closeOverlay}
      />
      <ChatSettingsSheet
        isOpen={openOverlay === 'settings'}
        conversation={conversation}
        onClose={closeOverlay}
      />
      <DeleteConversationsDialog
        conversationIds={openOverlay === 'delete' ? [id] : []}
        onClose={closeOverlay}
        onDeleted={onDeleted}
      />
    </>
  );
}
