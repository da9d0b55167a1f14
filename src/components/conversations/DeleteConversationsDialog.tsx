import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';

import { FailureBanner } from '../forms/FailureBanner';
import { Dialog } from '../ui/Dialog';

interface DeleteConversationsDialogProps {
  /** An empty list closes the dialog. */
  conversationIds: string[];
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteConversationsDialog({
  conversationIds,
  onClose,
  onDeleted,
}: DeleteConversationsDialogProps): ReactElement {
  const { t } = useTranslation(['conversations', 'common']);
  const { conversations } = useServices();
  const count = conversationIds.length;
  const deletion = useAsyncAction(async () => {
    await conversations.deleteConversations(conversationIds);
    onClose();
    onDeleted?.();
  });

  function cancelDeletion(): void {
    deletion.clearFailure();
    onClose();
  }

  return (
    <Dialog
      isOpen={count > 0}
      title={t('delete.title', { count })}
      message={t('delete.message', { count })}
      action={{
        label: t('common:delete'),
        variant: 'destructive',
        onPress: deletion.runAction,
        isLoading: deletion.isPending,
      }}
      onClose={cancelDeletion}
    >
      <FailureBanner failure={deletion.failure} />
    </Dialog>
  );
}
