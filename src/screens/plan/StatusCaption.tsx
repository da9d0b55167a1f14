import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { CaptionIcon } from './CaptionIcon';

interface StatusCaptionProps {
  text: string;
  icon: IconName;
  tone?: 'secondary' | 'warning' | 'danger';
  className?: string;
}

/** A state of one part of the Plan screen, whose only banner is `<SyncBanner>`. */
export function StatusCaption({
  text,
  icon,
  tone = 'secondary',
  className,
}: StatusCaptionProps): ReactElement {
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={clsx('flex-row gap-2', className)}
    >
      <CaptionIcon name={icon} tone={tone} />
      <Text variant="caption" weight="medium" tone={tone} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
