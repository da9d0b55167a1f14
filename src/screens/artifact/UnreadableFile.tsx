import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useArtifactActions } from '@/components/artifacts/useArtifactActions';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFormatters } from '@/hooks/useFormatters';
import type { Artifact } from '@/types/artifact';

export function UnreadableFile({ artifact }: { artifact: Artifact }): ReactElement {
  const { t } = useTranslation('files');
  const { translateFailure } = useFormatters();
  const { openExternally } = useArtifactActions();
  return (
    <EmptyState
      icon="error-outline"
      tone="danger"
      title={t('viewer.failedTitle')}
      description={translateFailure({ code: 'file_unreadable' })}
      action={{
        label: t('actions.openIn'),
        icon: 'open-in-new',
        onPress: () => openExternally(artifact),
      }}
    />
  );
}
