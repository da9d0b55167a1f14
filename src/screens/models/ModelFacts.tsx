import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CAPABILITY_ICONS } from '@/components/modelPicker/modelStyles';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/hooks/useFontScale';
import { useFormatters } from '@/hooks/useFormatters';
import type { GgufSummary } from '@/types/localModel';
import type { Model } from '@/types/model';

/** At a font scale of 1. The facts take one column when two of this width do not fit. */
const MIN_COLUMN_WIDTH = 110;

interface ModelFactsProps {
  model: Model;
  metadata: GgufSummary;
}

/** What the model's file says about it. */
export function ModelFacts({ model, metadata }: ModelFactsProps): ReactElement {
  const { t } = useTranslation('models');
  const { formatByteSize, formatNumber } = useFormatters();
  const minWidth = MIN_COLUMN_WIDTH * useFontScale();
  const facts = [
    [t('details.size'), formatByteSize(model.fileSize ?? 0)],
    [t('details.quantization'), metadata.quantization ?? t('details.unknown')],
    [t('details.architecture'), metadata.architecture],
    [t('details.maxContext'), formatNumber(metadata.maxContextTokens)],
  ];
  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row flex-wrap gap-y-3">
        {facts.map(([label, value]) => (
          <View key={label} accessible className="w-1/2 grow gap-0.5 pr-2" style={{ minWidth }}>
            <Text variant="caption" tone="secondary">
              {label}
            </Text>
            <Text weight="semibold">{value}</Text>
          </View>
        ))}
      </View>
      {model.capabilities.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {model.capabilities.map((capability) => (
            <Tag
              key={capability}
              tone="accent"
              icon={CAPABILITY_ICONS[capability]}
              label={t(`capabilities.${capability}`)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
