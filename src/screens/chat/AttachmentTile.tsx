import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DismissButton } from '@/components/chat/DismissButton';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import type { Attachment } from '@/types/attachment';

const TILE_RADIUS = 13;

interface AttachmentTileProps {
  attachment: Attachment;
  imageSize: number;
  onRemove?: () => void;
}

/** An image's thumbnail, or a document's name and size. */
export function AttachmentTile({
  attachment,
  imageSize,
  onRemove,
}: AttachmentTileProps): ReactElement {
  const { t } = useTranslation('chat');
  const { files } = useServices().adapters;
  const { formatByteSize } = useFormatters();
  const { fileName } = attachment;
  return (
    <View className="max-w-64 shrink flex-row items-center rounded-2xl border border-border bg-surface">
      {attachment.kind === 'image' ? (
        <Image
          accessible
          accessibilityLabel={fileName}
          source={files.getUri(attachment.localPath)}
          style={{ width: imageSize, height: imageSize, borderRadius: TILE_RADIUS, margin: 3 }}
        />
      ) : (
        <View className="shrink flex-row items-center gap-2.5 p-2.5">
          <IconTile icon="description" size="small" />
          <View className="shrink">
            <Text variant="caption" weight="semibold" numberOfLines={1} ellipsizeMode="middle">
              {fileName}
            </Text>
            <Text variant="label" weight="regular" tone="secondary">
              {formatByteSize(attachment.bytes)}
            </Text>
          </View>
        </View>
      )}
      {onRemove && (
        <DismissButton label={t('composer.removeAttachment', { fileName })} onPress={onRemove} />
      )}
    </View>
  );
}
