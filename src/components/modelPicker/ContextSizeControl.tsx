import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemoryFitTag } from '@/components/localModels/MemoryFitTag';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useMemoryFit } from '@/hooks/useMemoryFit';
import { useServices } from '@/hooks/useServices';
import type { Model } from '@/types/model';

const CONTEXT_SIZES = [2048, 4096, 8192, 16_384, 32_768, 65_536, 131_072, 262_144];

/** A card row for a local or Ollama model. The size applies to the model in every conversation. */
export function ContextSizeControl({ model }: { model: Model }): ReactElement {
  const { t } = useTranslation('models');
  const { formatByteSize, formatNumber } = useFormatters();
  const { models } = useServices();
  const fit = useMemoryFit(model);
  const { contextTokens, kvBytesPerToken, maxContextTokens = contextTokens } = model;
  const isLocal = model.source === 'local';

  function getCostText(): string {
    if (!kvBytesPerToken || model.isRemote) return t('context.unknownCost');
    const size = formatByteSize(kvBytesPerToken * contextTokens);
    return t(isLocal ? 'context.localCost' : 'context.ollamaCost', { size });
  }

  return (
    <View>
      <Stepper
        label={t('context.label')}
        steps={[...CONTEXT_SIZES.filter((size) => size < maxContextTokens), maxContextTokens]}
        value={contextTokens}
        formatValue={(value) => formatNumber(value)}
        onChange={(value) => models.setContextTokens(model.id, value)}
      />
      <View className="items-start gap-2 px-3.5 pb-3">
        <Text variant="caption" tone="secondary">
          {getCostText()}
        </Text>
        {isLocal && <MemoryFitTag fit={fit} />}
      </View>
    </View>
  );
}
