import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface VideoViewerProps {
  uri: string;
  description: string;
  onError: () => void;
}

export function VideoViewer({ uri, description, onError }: VideoViewerProps): ReactElement {
  const player = useVideoPlayer(uri);
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  return (
    <View role="group" aria-label={description} className="flex-1 bg-inset">
      <VideoView
        player={player}
        nativeControls
        contentFit="contain"
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      />
    </View>
  );
}
