import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useModel } from '@/hooks/useModel';
import { getModelSource } from '@/types/model';

import { SOURCE_STYLES } from './modelStyles';

interface ModelChipProps {
  modelId: string | null;
  /** Names a model that is no longer in the catalogue. */
  fallbackName?: string | null;
  onPress: () => void;
}

/** A 26-point pill inside a 44-point target. */
export function ModelChip({ modelId, fallbackName, onPress }: ModelChipProps): ReactElement {
  const { t } = useTranslation('models');
  const name = useModel(modelId)?.name ?? fallbackName;
  const source = getModelSource(modelId ?? '');
  return (
    <Touchable
      label={name ? t('chip.label', { name }) : t('picker.title')}
      onPress={onPress}
      className="min-h-11 max-w-full shrink justify-center"
    >
      <View className="min-h-[26px] flex-row items-center gap-1 rounded-full bg-accent-tint pl-2.5 pr-1.5">
        {source && <Icon name={SOURCE_STYLES[source].icon} size={15} tone="accent" />}
        <Text
          variant="caption"
          weight="semibold"
          tone="accent"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="shrink"
        >
          {name || t('picker.title')}
        </Text>
        <Icon name="expand-more" size={18} tone="accent" />
      </View>
    </Touchable>
  );
}
