import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useArtifactActions } from '@/components/artifacts/useArtifactActions';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenChat } from '@/hooks/useOpenChat';
import { isMediaKind, type ListedArtifact } from '@/types/artifact';

export function MissingFile({ artifact }: { artifact: ListedArtifact }): ReactElement {
  const { t } = useTranslation('files');
  const { translateFailure } = useFormatters();
  const { restoreFile, isRestoring } = useArtifactActions();
  const openChat = useOpenChat();
  const isMedia = isMediaKind(artifact.kind);
  const action = isMedia
    ? {
        label: t('actions.goToChat'),
        onPress: () => openChat(artifact.conversationId, artifact.messageId),
      }
    : { label: t('actions.restore'), onPress: () => restoreFile(artifact), isLoading: isRestoring };
  return (
    <EmptyState
      icon="error-outline"
      tone="warning"
      title={translateFailure({ code: 'file_missing' })}
      description={t(isMedia ? 'viewer.missingMedia' : 'viewer.missingDocument')}
      action={action}
    />
  );
}
