import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ModelCaption } from '@/components/modelPicker/ModelCaption';
import { ACCESS_TONES } from '@/components/modelPicker/modelStyles';
import { ModelTile } from '@/components/modelPicker/ModelTile';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMemoryFit } from '@/hooks/useMemoryFit';
import { useServices } from '@/hooks/useServices';
import type { Model } from '@/types/model';

import { MemoryFitTag } from './MemoryFitTag';
import { useDownloadConfirmation } from './useDownloadConfirmation';

function DownloadButton({ name, onPress }: { name: string; onPress: () => void }): ReactElement {
  const { t } = useTranslation('models');
  const isNarrow = useIsNarrow();
  const label = t('download.actionFor', { name });
  if (isNarrow) {
    return (
      <View className="-mr-1">
        <IconButton variant="inset" tone="accent" icon="download" label={label} onPress={onPress} />
      </View>
    );
  }
  return (
    <Button
      variant="tinted"
      size="small"
      icon="download"
      label={t('download.action')}
      accessibilityLabel={label}
      onPress={onPress}
    />
  );
}

/** A GGUF file that the server lists and this device does not have. */
export function DownloadableRow({ model }: { model: Model }): ReactElement {
  const { t } = useTranslation('models');
  const { formatByteSize } = useFormatters();
  const { models, localModels } = useServices();
  const isOnline = useIsOnline();
  const source = useStore(models.store, ({ downloadSources }) =>
    downloadSources.find(({ modelId }) => modelId === model.id),
  );
  const fit = useMemoryFit(model);
  const { name, capabilities, fileSize = null } = model;
  const { requestDownload, dialogProps } = useDownloadConfirmation(
    { name, bytes: fileSize, fit },
    () => source && localModels.downloadModel(source),
  );
  const caption = [t('sources.local'), fileSize !== null && formatByteSize(fileSize)];

  return (
    <View className="gap-1 px-3.5 py-3">
      <View className="flex-row items-center gap-3">
        <ModelTile source="local" />
        <View className="flex-1 gap-0.5">
          <Text testID="model-name" weight="semibold" numberOfLines={2}>
            {name}
          </Text>
          <ModelCaption text={caption.filter(Boolean).join(' · ')} capabilities={capabilities} />
        </View>
        {isOnline && <DownloadButton name={name} onPress={requestDownload} />}
      </View>
      {/* The padding aligns the tags with the name. */}
      <View className="flex-row flex-wrap gap-1 pl-[52px]">
        <Tag label={t(`access.${model.access}`)} tone={ACCESS_TONES[model.access]} />
        <MemoryFitTag fit={fit} />
        {!isOnline && <Tag icon="cloud-off" label={t('reasons.offline')} />}
      </View>
      <Dialog {...dialogProps} />
    </View>
  );
}
