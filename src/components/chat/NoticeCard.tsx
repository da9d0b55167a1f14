import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile, type IconTileProps } from '@/components/ui/IconTile';

interface NoticeCardProps extends Pick<IconTileProps, 'icon' | 'tone'> {
  buttons: ButtonProps[];
  trailing?: ReactNode;
  children: ReactNode;
}

/** A reason with the buttons that resolve it. The buttons stack when they do not fit one row. */
export function NoticeCard({
  icon,
  tone,
  buttons,
  trailing,
  children,
}: NoticeCardProps): ReactElement {
  return (
    <Card className="gap-2 px-3.5 pb-2.5 pt-3.5">
      <View className="flex-row items-start gap-3">
        <IconTile icon={icon} tone={tone} />
        <View role="alert" className="min-h-10 flex-1 justify-center gap-0.5">
          {children}
        </View>
        {trailing}
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        {buttons.map((button) => (
          <Button
            key={button.label}
            size="small"
            className="min-w-[45%] max-w-full grow"
            {...button}
          />
        ))}
      </View>
    </Card>
  );
}
