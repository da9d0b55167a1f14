import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FadingPressable } from '@/components/ui/FadingPressable';
import { useServices } from '@/hooks/useServices';
import type { Artifact } from '@/types/artifact';

import { AudioPlayer } from './AudioPlayer';
import { PagePreview } from './PagePreview';
import { SlidesPreview } from './SlidesPreview';
import { TablePreview } from './TablePreview';
import { VideoPreview } from './VideoPreview';

const IMAGE_FRAME = { width: '100%', aspectRatio: 4 / 3, maxHeight: 360 } as const;

function ImagePreview({ uri }: { uri: string }): ReactElement | null {
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return null;
  return (
    <View aria-hidden className="bg-inset">
      <Image source={{ uri }} style={IMAGE_FRAME} onError={() => setHasFailed(true)} />
    </View>
  );
}

function renderStillPreview({ kind, preview }: Artifact, uri: string): ReactElement | null {
  if (kind === 'image') return <ImagePreview uri={uri} />;
  if (kind === 'video') return <VideoPreview uri={uri} />;
  if (preview?.type === 'table') return <TablePreview preview={preview} />;
  if (preview?.type === 'slides') return <SlidesPreview preview={preview} />;
  return preview && <PagePreview preview={preview} />;
}

interface InlinePreviewProps {
  artifact: Artifact;
  onPress: () => void;
}

export function InlinePreview({ artifact, onPress }: InlinePreviewProps): ReactElement {
  const uri = useServices().artifacts.getFileUri(artifact);
  if (artifact.kind === 'audio') return <AudioPlayer uri={uri} />;
  // A shortcut for touch only: the Open button is the same action for keyboards and screen readers.
  return (
    <FadingPressable accessible={false} tabIndex={-1} onPress={onPress}>
      {renderStillPreview(artifact, uri)}
    </FadingPressable>
  );
}
