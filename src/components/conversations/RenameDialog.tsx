import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import type { Conversation } from '@/types/conversation';

import { FailureBanner } from '../forms/FailureBanner';
import { Dialog } from '../ui/Dialog';
import { TextField } from '../ui/TextField';

const MAX_TITLE_LENGTH = 120;

interface RenameDialogProps {
  /** Null closes the dialog. */
  conversation: Pick<Conversation, 'id' | 'title'> | null;
  onClose: () => void;
}

export function RenameDialog({ conversation, onClose }: RenameDialogProps): ReactElement {
  const { t } = useTranslation(['conversations', 'common']);
  const { conversations } = useServices();
  const [typedTitle, setTypedTitle] = useState<string | null>(null);
  const title = typedTitle ?? conversation?.title ?? '';
  const isEmpty = title.trim() === '';

  const save = useAsyncAction(async () => {
    if (!conversation || isEmpty) return;
    await conversations.updateConversation(conversation.id, { title: title.trim() });
    setTypedTitle(null);
    onClose();
  });

  function cancelRename(): void {
    setTypedTitle(null);
    save.clearFailure();
    onClose();
  }

  return (
    <Dialog
      isOpen={conversation !== null}
      title={t('rename.title')}
      action={{ label: t('common:save'), onPress: save.runAction, isDisabled: isEmpty }}
      onClose={cancelRename}
    >
      <TextField
        label={t('rename.label')}
        value={title}
        onChangeText={setTypedTitle}
        onSubmitEditing={() => save.runAction()}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
      <FailureBanner failure={save.failure} />
    </Dialog>
  );
}
