import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AudioPlayer } from '@/components/artifacts/AudioPlayer';
import { KindTile } from '@/components/artifacts/KindTile';
import { Card } from '@/components/ui/Card';
import { ContentColumn } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/hooks/useFontScale';
import { useServices } from '@/hooks/useServices';
import type { ArtifactWithContent } from '@/types/artifact';

import { BottomBar } from '../BottomBar';
import { UnreadableFile } from '../UnreadableFile';
import { ImageViewer } from './ImageViewer';
import { VideoViewer } from './VideoViewer';

/** At a font scale of 1. It cuts the fifth line, which shows that the prompt scrolls. */
const MAX_PROMPT_HEIGHT = 112;

function AudioViewer({ uri }: { uri: string }): ReactElement {
  return (
    <ContentColumn className="flex-1 justify-center gap-8">
      <View className="items-center">
        <KindTile kind="audio" size="large" />
      </View>
      <Card>
        <AudioPlayer uri={uri} />
      </Card>
    </ContentColumn>
  );
}

/** Shows an image, a clip or a video above the prompt that made it. */
export function MediaViewer({ artifact }: { artifact: ArtifactWithContent }): ReactElement {
  const { t } = useTranslation('files');
  const uri = useServices().artifacts.getFileUri(artifact);
  const maxHeight = MAX_PROMPT_HEIGHT * useFontScale();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <UnreadableFile artifact={artifact} />;

  const viewerProps = { uri, description: artifact.content, onError: () => setHasFailed(true) };
  return (
    <>
      {artifact.kind === 'image' && <ImageViewer {...viewerProps} />}
      {artifact.kind === 'video' && <VideoViewer {...viewerProps} />}
      {artifact.kind === 'audio' && <AudioViewer uri={uri} />}
      <BottomBar>
        <ScrollView tabIndex={0} style={{ maxHeight }} contentContainerClassName="gap-1 py-1">
          <Text variant="label" tone="secondary" className="uppercase">
            {t('viewer.prompt')}
          </Text>
          <Text selectable>{artifact.content}</Text>
        </ScrollView>
      </BottomBar>
    </>
  );
}
