import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemoryFitTag } from '@/components/localModels/MemoryFitTag';
import { ModelTile } from '@/components/modelPicker/ModelTile';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import { useLocalModel } from '@/hooks/useLocalModel';
import { useMemoryFit } from '@/hooks/useMemoryFit';
import type { Model } from '@/types/model';

interface ReadyModelRowProps {
  model: Model;
  onPress: () => void;
}

export function ReadyModelRow({ model, onPress }: ReadyModelRowProps): ReactElement {
  const { t } = useTranslation('models');
  const { formatByteSize } = useFormatters();
  const quantization = useLocalModel(model.id)?.metadata?.quantization;
  const fit = useMemoryFit(model);
  const hasCrashed = model.loadPolicy?.hasCrashed;
  const caption = [formatByteSize(model.fileSize ?? 0), quantization].filter(Boolean).join(' · ');
  const statusText = hasCrashed ? t('reasons.load_crashed') : fit && t(`fit.${fit.level}`);

  return (
    <Touchable
      label={t('details.open', { name: model.name })}
      accessibilityHint={[caption, statusText].filter(Boolean).join(', ')}
      onPress={onPress}
      className="flex-row items-center gap-3 px-3.5 py-3"
    >
      <ModelTile source="local" />
      <View className="flex-1 gap-0.5">
        <Text weight="semibold" numberOfLines={2}>
          {model.name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
          <Text variant="caption" tone="secondary">
            {caption}
          </Text>
          {hasCrashed ? (
            <Tag label={t('reasons.load_crashed')} tone="warning" />
          ) : (
            <MemoryFitTag fit={fit} />
          )}
        </View>
      </View>
      <Icon name="more-horiz" />
    </Touchable>
  );
}
