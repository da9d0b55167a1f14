import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton, type IconButtonProps } from './ui/IconButton';
import { IconTile, type IconTileProps } from './ui/IconTile';
import { Text } from './ui/Text';

interface CardHeaderProps extends Pick<IconTileProps, 'icon' | 'tone'> {
  title: string;
  /** Replaces `title` as the accessible name. */
  titleLabel?: string;
  description: string;
  action?: IconButtonProps;
}

/** The first row of a padded card: an icon tile, two lines of text and at most one action. */
export function CardHeader(props: CardHeaderProps): ReactElement {
  const { icon, tone, title, titleLabel, description, action } = props;
  return (
    <View className={clsx('flex-row items-center gap-3', action && '-mr-2')}>
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Text role="heading" weight="semibold" aria-label={titleLabel}>
          {title}
        </Text>
        <Text variant="caption" tone="secondary">
          {description}
        </Text>
      </View>
      {action && <IconButton {...action} />}
    </View>
  );
}
