import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useArtifactActions } from '@/components/artifacts/useArtifactActions';
import { useArtifactMenu } from '@/components/artifacts/useArtifactMenu';
import { useArtifactRevision } from '@/components/artifacts/useArtifactRevision';
import { useArtifactSummary } from '@/components/artifacts/useArtifactSummary';
import { useIsFileMissing } from '@/components/artifacts/useIsFileMissing';
import { FailureState } from '@/components/FailureState';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, StackHeader } from '@/components/ui/Screen';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useServices } from '@/hooks/useServices';
import type { RootParamList } from '@/navigation/routes';
import { isMediaKind, type ArtifactWithContent, type ListedArtifact } from '@/types/artifact';

import { DocumentViewer } from './DocumentViewer';
import { MediaViewer } from './media/MediaViewer';
import { MissingFile } from './MissingFile';

interface LoadedArtifactProps {
  artifact: ListedArtifact & ArtifactWithContent;
  onOpenMenu: () => void;
}

function LoadedArtifact({ artifact, onOpenMenu }: LoadedArtifactProps): ReactElement {
  const { t } = useTranslation(['files', 'common']);
  const { shareArtifact } = useArtifactActions();
  const summary = useArtifactSummary(artifact);
  const isMissing = useIsFileMissing(artifact);
  const { fileName, kind } = artifact;

  function renderViewer(): ReactElement {
    if (isMissing) return <MissingFile artifact={artifact} />;
    if (isMediaKind(kind)) return <MediaViewer artifact={artifact} />;
    return <DocumentViewer artifact={artifact} kind={kind} />;
  }

  const actions = (
    <>
      <IconButton
        icon="ios-share"
        label={t('common:share')}
        isDisabled={isMissing}
        onPress={() => shareArtifact(artifact)}
      />
      <IconButton
        icon="more-horiz"
        label={t('actions.moreForFile', { fileName })}
        onPress={onOpenMenu}
      />
    </>
  );
  return (
    <>
      <StackHeader title={fileName} subtitle={summary} trailing={actions} />
      {renderViewer()}
    </>
  );
}

export function ArtifactScreen(): ReactElement {
  const { t } = useTranslation(['files', 'common']);
  const navigation = useNavigation();
  const { artifactId } = useRoute<RouteProp<RootParamList, 'Artifact'>>().params;
  const { artifacts } = useServices();
  const loadArtifact = useCallback(
    () => artifacts.getArtifact(artifactId),
    [artifacts, artifactId],
  );
  const result = useAsyncValue(loadArtifact, useArtifactRevision());
  const menu = useArtifactMenu(() => navigation.goBack());
  const artifact = result.status === 'ready' ? result.value : null;

  function renderPlaceholder(): ReactElement {
    if (result.status === 'loading') return <LoadingState label={t('viewer.opening')} />;
    if (result.status === 'failed') {
      return (
        <FailureState
          title={t('viewer.failedTitle')}
          failure={result.failure}
          onRetry={artifacts.notifyChanged}
        />
      );
    }
    return (
      <EmptyState
        icon="delete-outline"
        tone="neutral"
        title={t('viewer.deletedTitle')}
        description={t('viewer.deletedDescription')}
        action={{ label: t('common:back'), icon: 'arrow-back', onPress: () => navigation.goBack() }}
      />
    );
  }

  return (
    <Screen>
      {artifact ? (
        <LoadedArtifact artifact={artifact} onOpenMenu={() => menu.openMenu(artifact)} />
      ) : (
        <>
          <StackHeader title={t('title')} />
          {renderPlaceholder()}
        </>
      )}
      {menu.overlays}
    </Screen>
  );
}
