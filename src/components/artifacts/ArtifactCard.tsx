import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { isMediaKind, type Artifact } from '@/types/artifact';

import { InlinePreview } from './InlinePreview';
import { KindTile } from './KindTile';
import { useArtifactActions } from './useArtifactActions';
import { useArtifactSummary } from './useArtifactSummary';
import { useIsFileMissing } from './useIsFileMissing';

function MissingFileNotice({ artifact }: { artifact: Artifact }): ReactElement {
  const { t } = useTranslation('files');
  const { translateFailure } = useFormatters();
  const { restoreFile, isRestoring } = useArtifactActions();
  const restoreAction = {
    label: t('actions.restore'),
    onPress: () => restoreFile(artifact),
    isLoading: isRestoring,
  };
  return (
    <Banner
      tone="warning"
      icon="error-outline"
      text={translateFailure({ code: 'file_missing' })}
      action={isMediaKind(artifact.kind) ? undefined : restoreAction}
      className="my-1"
    />
  );
}

export function ArtifactCard({ artifact }: { artifact: Artifact }): ReactElement {
  const { t } = useTranslation(['files', 'common']);
  const { openArtifact, shareArtifact } = useArtifactActions();
  const isMissing = useIsFileMissing(artifact);
  const summary = useArtifactSummary(artifact);
  const { fileName } = artifact;

  return (
    <Card testID="artifact-card">
      {!isMissing && (
        <>
          <InlinePreview
            key={artifact.id}
            artifact={artifact}
            onPress={() => openArtifact(artifact)}
          />
          <Divider />
        </>
      )}
      <View className="gap-1.5 px-3.5 pb-2.5 pt-3">
        <View className="flex-row items-center gap-3">
          <KindTile kind={artifact.kind} />
          <View className="flex-1 gap-0.5">
            <Text weight="semibold" numberOfLines={2}>
              {fileName}
            </Text>
            <Text variant="caption" tone="secondary">
              {summary}
            </Text>
          </View>
        </View>
        {isMissing ? (
          <MissingFileNotice artifact={artifact} />
        ) : (
          <View className="flex-row flex-wrap gap-x-2 gap-y-1">
            <Button
              size="small"
              label={t('common:open')}
              accessibilityLabel={t('actions.openFile', { fileName })}
              onPress={() => openArtifact(artifact)}
              className="min-w-[45%] grow"
            />
            <Button
              size="small"
              variant="tinted"
              icon="ios-share"
              label={t('common:share')}
              accessibilityLabel={t('actions.shareFile', { fileName })}
              onPress={() => shareArtifact(artifact)}
              className="min-w-[45%] grow"
            />
          </View>
        )}
      </View>
    </Card>
  );
}
