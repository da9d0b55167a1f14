import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useAvailability } from '@/hooks/useAvailability';
import { useFormatters } from '@/hooks/useFormatters';
import { useMemoryFit } from '@/hooks/useMemoryFit';
import { useModel } from '@/hooks/useModel';
import { useServices } from '@/hooks/useServices';

interface ModelLoadWarningProps {
  modelId: string;
  /** Omit it where there is no conversation to choose a model for. */
  onChooseModel?: () => void;
  /** Runs after the user has allowed the load. */
  onOverride?: () => void;
}

/** Explains why a local model is not loaded, and lets the user override that. Otherwise renders nothing. */
export function ModelLoadWarning({
  modelId,
  onChooseModel,
  onOverride,
}: ModelLoadWarningProps): ReactElement | null {
  const { t } = useTranslation('models');
  const { translateFailure } = useFormatters();
  const { localModels } = useServices();
  const model = useModel(modelId);
  const availability = useAvailability(modelId);
  const fit = useMemoryFit(model);
  const reason = availability.isAvailable ? null : availability.reason;
  if (!model || (reason !== 'low_memory' && reason !== 'load_crashed')) return null;

  const hasCrashed = reason === 'load_crashed';
  const override = hasCrashed
    ? { hasCrashed: false, isCpuOnly: true }
    : { approvedMemoryBytes: fit?.requiredBytes };
  const description = translateFailure({
    code: hasCrashed ? 'model_load_crashed' : 'model_memory_low',
    params: { name: model.name, ...fit },
  });

  return (
    <Card role="alert" className="gap-2 px-3.5 pb-2 pt-3.5">
      <View className="flex-row items-center gap-3">
        <IconTile icon="memory" tone="warning" />
        <View className="flex-1 gap-0.5">
          <Text weight="semibold">{t(`loadWarning.${reason}.title`)}</Text>
          <Text variant="caption" tone="secondary">
            {description}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-2 gap-y-1">
        {onChooseModel && (
          <Button
            size="small"
            label={t(`loadWarning.${reason}.choose`)}
            onPress={onChooseModel}
            className="max-w-full grow"
          />
        )}
        <Button
          size="small"
          variant="tinted"
          label={t(`loadWarning.${reason}.override`)}
          onPress={() => {
            localModels.updateLoadPolicy(modelId, override);
            onOverride?.();
          }}
          className="max-w-full grow"
        />
      </View>
    </Card>
  );
}
