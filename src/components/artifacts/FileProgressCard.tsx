import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import type { FileProgress } from '@/services/chat/ChatService';
import { isMediaKind } from '@/types/artifact';

import { KindTile } from './KindTile';

const ITEM_NAMES = { csv: 'row', xlsx: 'row', docx: 'block', pdf: 'block', pptx: 'slide' } as const;

interface FileProgressCardProps {
  progress: FileProgress;
  /** Between 0 and 1, when the provider reports it. */
  fraction?: number | null;
}

export function FileProgressCard({
  progress,
  fraction = null,
}: FileProgressCardProps): ReactElement {
  const { t } = useTranslation('files');
  const { formatNumber } = useFormatters();
  const { kind, fileName, itemCount } = progress;
  const title = fileName ? t('progress.making', { fileName }) : t('progress.makingFile');

  function describeStep(): string {
    if (kind && isMediaKind(kind)) return t(`progress.${kind}`);
    if (!kind || itemCount === 0) return t('progress.starting');
    return t(`progress.${ITEM_NAMES[kind]}`, { number: formatNumber(itemCount) });
  }

  return (
    <Card testID="file-progress-card" className="gap-2.5 px-3.5 py-3">
      <View className="flex-row items-center gap-3">
        {kind ? <KindTile kind={kind} /> : <IconTile icon="insert-drive-file" tone="neutral" />}
        <View className="flex-1 gap-0.5">
          <Text weight="semibold" numberOfLines={2} aria-live="polite">
            {title}
          </Text>
          <Text variant="caption" tone="secondary" isTabular>
            {describeStep()}
          </Text>
        </View>
      </View>
      <ProgressBar label={title} progress={fraction} />
    </Card>
  );
}
