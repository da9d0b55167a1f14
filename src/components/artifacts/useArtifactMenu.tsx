import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureBanner } from '@/components/forms/FailureBanner';
import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { Dialog } from '@/components/ui/Dialog';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useOpenChat } from '@/hooks/useOpenChat';
import { useServices } from '@/hooks/useServices';
import type { ListedArtifact } from '@/types/artifact';

import { useArtifactActions } from './useArtifactActions';

export interface ArtifactMenu {
  getActions(artifact: ListedArtifact): MenuAction[];
  openMenu(artifact: ListedArtifact): void;
  /** The menu and the delete dialog. Render it once. */
  overlays: ReactElement;
}

export function useArtifactMenu(onDeleted?: () => void): ArtifactMenu {
  const { t } = useTranslation(['files', 'common']);
  const { artifacts } = useServices();
  const { shareArtifact, openExternally } = useArtifactActions();
  const openChat = useOpenChat();
  // The artifact outlives its overlay, whose text must not change while it closes.
  const [target, setTarget] = useState<ListedArtifact | null>(null);
  const [overlay, setOverlay] = useState<'menu' | 'dialog' | null>(null);

  const deletion = useAsyncAction(async (artifact: ListedArtifact) => {
    await artifacts.deleteArtifact(artifact);
    setOverlay(null);
    onDeleted?.();
  });

  function openOverlay(name: 'menu' | 'dialog', artifact: ListedArtifact): void {
    deletion.clearFailure();
    setTarget(artifact);
    setOverlay(name);
  }

  function getActions(artifact: ListedArtifact): MenuAction[] {
    return [
      { label: t('common:share'), icon: 'ios-share', onPress: () => shareArtifact(artifact) },
      { label: t('actions.openIn'), icon: 'open-in-new', onPress: () => openExternally(artifact) },
      {
        label: t('actions.goToChat'),
        icon: 'chat-bubble-outline',
        onPress: () => openChat(artifact.conversationId, artifact.messageId),
      },
      {
        label: t('common:delete'),
        icon: 'delete-outline',
        isDestructive: true,
        onPress: () => openOverlay('dialog', artifact),
      },
    ];
  }

  const overlays = (
    <>
      <ActionMenu
        isOpen={overlay === 'menu'}
        title={target?.fileName ?? ''}
        actions={target ? getActions(target) : []}
        onClose={() => setOverlay(null)}
      />
      <Dialog
        isOpen={overlay === 'dialog'}
        title={t('deleteDialog.title')}
        message={t('deleteDialog.message', { fileName: target?.fileName })}
        action={{
          label: t('common:delete'),
          variant: 'destructive',
          isLoading: deletion.isPending,
          onPress: () => target && deletion.runAction(target),
        }}
        onClose={() => setOverlay(null)}
      >
        <FailureBanner failure={deletion.failure} />
      </Dialog>
    </>
  );
  return { getActions, openMenu: (artifact) => openOverlay('menu', artifact), overlays };
}
