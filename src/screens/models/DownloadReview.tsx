import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemoryFitTag } from '@/components/localModels/MemoryFitTag';
import { useDownloadWarnings } from '@/components/localModels/useDownloadWarnings';
import { ModelTile } from '@/components/modelPicker/ModelTile';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useMemoryFit } from '@/hooks/useMemoryFit';
import type { DownloadSource, ModelFileRole } from '@/types/localModel';

interface DownloadReviewProps {
  source: DownloadSource;
  fileRole: ModelFileRole;
  onConfirm: () => void;
  onBack: () => void;
}

/** Shows what a link serves, and any warnings, before its download starts. */
export function DownloadReview({
  source: { name, bytes, url },
  fileRole,
  onConfirm,
  onBack,
}: DownloadReviewProps): ReactElement {
  const { t } = useTranslation('models');
  const { formatByteSize } = useFormatters();
  const isEstimable = fileRole === 'weights' && bytes !== null;
  const fit = useMemoryFit(isEstimable ? { fileSize: bytes, contextTokens: 0 } : undefined);
  const warnings = useDownloadWarnings({ name, bytes, fit });
  const size = bytes === null ? t('add.unknownSize') : formatByteSize(bytes);

  return (
    <View className="gap-3">
      <Card className="flex-row items-center gap-3 px-3.5 py-3">
        <ModelTile source="local" />
        <View className="flex-1 items-start gap-0.5">
          <Text weight="semibold" numberOfLines={3}>
            {name}
          </Text>
          <Text variant="caption" tone="secondary">
            {`${size} · ${new URL(url).hostname}`}
          </Text>
          <MemoryFitTag fit={fit} />
        </View>
      </Card>
      {warnings.map((text) => (
        <Banner key={text} tone="warning" icon="warning-amber" text={text} />
      ))}
      <Button
        icon="download"
        label={t(warnings.length > 0 ? 'download.anyway' : 'download.action')}
        onPress={onConfirm}
      />
      <Button variant="plain" label={t('add.changeLink')} onPress={onBack} />
    </View>
  );
}
