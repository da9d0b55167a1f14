import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { CaptionIcon } from './CaptionIcon';

export function FeatureList({ features }: { features: string[] }): ReactElement {
  return (
    <View className="gap-2">
      {features.map((feature) => (
        <View key={feature} className="flex-row gap-2">
          <CaptionIcon name="check" tone="success" />
          <Text variant="caption" className="flex-1">
            {feature}
          </Text>
        </View>
      ))}
    </View>
  );
}
