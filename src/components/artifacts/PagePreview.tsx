import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ArtifactPreview } from '@/types/artifact';

interface PagePreviewProps {
  preview: Extract<ArtifactPreview, { type: 'text' }>;
}

/** The top of a document's first page. */
export function PagePreview({ preview }: PagePreviewProps): ReactElement {
  return (
    <View className="bg-inset px-6 pt-4">
      <View className="gap-2 rounded-t-lg border-x border-t border-border bg-surface px-4 pb-3.5 pt-4">
        {preview.title ? (
          <>
            <Text weight="bold" numberOfLines={2}>
              {preview.title}
            </Text>
            <View className="h-0.5 bg-primary" />
          </>
        ) : null}
        <Text variant="caption" tone="secondary" numberOfLines={3}>
          {preview.excerpt}
        </Text>
      </View>
    </View>
  );
}
