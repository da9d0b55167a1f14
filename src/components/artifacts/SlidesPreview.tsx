import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { DOCUMENT_COLORS } from '@/services/artifacts/documentTheme';
import type { ArtifactPreview } from '@/types/artifact';

const { accent, accentOnNavy, navy } = DOCUMENT_COLORS;

interface SlidesPreviewProps {
  preview: Extract<ArtifactPreview, { type: 'slides' }>;
}

/** The deck's cover, in the colours of the file. */
export function SlidesPreview({ preview }: SlidesPreviewProps): ReactElement {
  const { t } = useTranslation('files');
  return (
    <View style={{ backgroundColor: `#${navy}` }}>
      <View className="min-h-40 justify-center gap-2.5 p-6">
        <Text variant="sheetTitle" tone="on-primary" numberOfLines={3} maxFontSizeMultiplier={1.4}>
          {preview.title}
        </Text>
        <View className="h-0.5 w-8" style={{ backgroundColor: `#${accentOnNavy}` }} />
        <Text variant="caption" weight="medium" style={{ color: `#${accentOnNavy}` }}>
          {t('preview.slideCount', { count: preview.slideCount })}
        </Text>
      </View>
      <View className="h-1.5" style={{ backgroundColor: `#${accent}` }} />
    </View>
  );
}
