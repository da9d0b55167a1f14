import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function FeatureList({ features }: { features: string[] }): ReactElement {
  return (
    <View className="gap-2">
      {features.map((feature) => (
        <View key={feature} className="flex-row gap-2">
          <Icon name="check" size={18} tone="success" />
          <Text variant="caption" className="flex-1">
            {feature}
          </Text>
        </View>
      ))}
    </View>
  );
}
