import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface StatusCaptionProps {
  text: string;
  icon: IconName;
  tone?: 'secondary' | 'warning' | 'danger';
  isCentered?: boolean;
}

/** A state of one part of the Plan screen, whose only banner is `<SyncBanner>`. */
export function StatusCaption({
  text,
  icon,
  tone = 'secondary',
  isCentered = false,
}: StatusCaptionProps): ReactElement {
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={clsx('flex-row gap-2', isCentered && 'justify-center p-1')}
    >
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="caption" weight="medium" tone={tone} className="shrink">
        {text}
      </Text>
    </View>
  );
}
