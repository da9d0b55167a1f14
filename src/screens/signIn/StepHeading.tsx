import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';

interface StepHeadingProps {
  icon: IconName;
  title: string;
  description: string;
}

export function StepHeading({ icon, title, description }: StepHeadingProps): ReactElement {
  return (
    <View className="gap-2 pb-6 pt-2">
      <IconTile icon={icon} size="large" />
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.4} className="pt-3">
        {title}
      </Text>
      <Text variant="message" tone="secondary">
        {description}
      </Text>
    </View>
  );
}
