import { Image } from 'expo-image';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { IconButton } from '@/components/ui/IconButton';

const MAX_SCALE = 8;
const ZOOM_STEP = 2;

interface ImageViewerProps {
  uri: string;
  description: string;
  onError: () => void;
}

/** Zooms by pinch, by double tap, or with buttons for people who cannot use those gestures. */
export function ImageViewer({ uri, description, onError }: ImageViewerProps): ReactElement {
  const { t } = useTranslation('files');
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [container, setContainer] = useState({ width: 1, height: 1 });
  const [aspectRatio, setAspectRatio] = useState(1);

  function zoomBy(factor: number): void {
    const zoom = zoomRef.current;
    zoom?.zoom(Math.min(MAX_SCALE, Math.max(1, zoom.getState().scale * factor)));
  }

  return (
    <View
      className="flex-1 overflow-hidden bg-inset"
      onLayout={(event) => setContainer(event.nativeEvent.layout)}
    >
      <ResumableZoom ref={zoomRef} maxScale={MAX_SCALE} extendGestures>
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel={description}
          contentFit="contain"
          allowDownscaling={false}
          onLoad={({ source }) => setAspectRatio(source.width / source.height || 1)}
          onError={onError}
          style={fitContainer(aspectRatio, container)}
        />
      </ResumableZoom>
      <View className="absolute bottom-2 right-3 flex-row gap-1">
        <IconButton
          variant="outline"
          icon="zoom-out"
          label={t('media.zoomOut')}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          variant="outline"
          icon="zoom-in"
          label={t('media.zoomIn')}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
      </View>
    </View>
  );
}
