import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';

interface TokenFigureProps {
  tokenCount: number;
  caption: string;
}

export function TokenFigure({ tokenCount, caption }: TokenFigureProps): ReactElement {
  const { formatNumber } = useFormatters();
  return (
    <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
      <Text variant="title" maxFontSizeMultiplier={1.4} isTabular>
        {formatNumber(tokenCount)}
      </Text>
      <Text variant="caption" tone="secondary">
        {caption}
      </Text>
    </View>
  );
}
