import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';

/** The first frame of a paused player. */
export function VideoPreview({ uri }: { uri: string }): ReactElement {
  const player = useVideoPlayer(uri);
  return (
    <View aria-hidden className="pointer-events-none aspect-video max-h-[360px] w-full bg-inset">
      {/* A surface view on Android ignores the card's rounded corners. */}
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="cover"
        surfaceType="textureView"
        style={{ width: '100%', height: '100%' }}
      />
      <View className="absolute inset-0 items-center justify-center">
        <View className="size-14 items-center justify-center rounded-full bg-scrim">
          <Icon name="play-arrow" size={34} tone="on-primary" />
        </View>
      </View>
    </View>
  );
}
