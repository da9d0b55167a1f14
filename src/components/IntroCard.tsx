import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile, type IconTileProps } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';

interface IntroCardProps extends Pick<IconTileProps, 'icon' | 'tone'> {
  title: string;
  description: string;
  children?: ReactNode;
}

/** A card that explains a feature above its controls. */
export function IntroCard(props: IntroCardProps): ReactElement {
  const { icon, tone, title, description, children } = props;
  return (
    <Card className="gap-4 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="caption" tone="secondary">
            {description}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
