import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile, type IconTileProps } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/hooks/useIsNarrow';

interface NoticeCardProps extends Pick<IconTileProps, 'icon' | 'tone'> {
  title: string;
  description?: string;
  buttons: ButtonProps[];
  trailing?: ReactNode;
}

/** A reason with the buttons that resolve it. The buttons stack when they do not fit one row. */
export function NoticeCard(props: NoticeCardProps): ReactElement {
  const { icon, tone, title, description, buttons, trailing } = props;
  const isNarrow = useIsNarrow();
  const descriptionText = description ? (
    <Text variant="caption" tone="secondary">
      {description}
    </Text>
  ) : null;
  return (
    <Card className="gap-2 px-3.5 pb-2.5 pt-3.5">
      <View role="alert" className="gap-2">
        <View className="flex-row items-start gap-3">
          <IconTile icon={icon} tone={tone} />
          <View className="min-h-10 flex-1 justify-center gap-0.5">
            <Text weight={description ? 'semibold' : undefined}>{title}</Text>
            {!isNarrow && descriptionText}
          </View>
          {trailing}
        </View>
        {isNarrow && descriptionText}
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        {buttons.map((button) => (
          <Button
            key={button.label}
            size="small"
            className="min-w-[45%] max-w-full grow py-1"
            {...button}
          />
        ))}
      </View>
    </Card>
  );
}
