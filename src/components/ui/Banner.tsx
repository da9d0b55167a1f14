import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { TONES, type Tone } from '@/theme/colors';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BannerProps {
  text: string;
  icon: IconName;
  tone?: Tone;
  action?: Pick<ButtonProps, 'label' | 'icon' | 'onPress' | 'isLoading'>;
  className?: string;
}

/** A notice with at most one action, which moves below the text when both do not fit. */
export function Banner({
  text,
  icon,
  tone = 'neutral',
  action,
  className,
}: BannerProps): ReactElement {
  const { color, backgroundClassName } = TONES[tone];
  const hasLargeText = useHasLargeText();
  return (
    <View
      testID="banner"
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={clsx(
        'flex-row flex-wrap items-center justify-end gap-x-2 rounded-2xl px-3',
        action && (hasLargeText ? 'pb-3 pt-1' : 'py-1'),
        backgroundClassName,
        className,
      )}
    >
      <View
        className={clsx(
          'flex-1 flex-row items-center gap-2.5 py-2.5',
          hasLargeText ? 'min-w-full' : 'min-w-[55%]',
        )}
      >
        <Icon name={icon} size={18} tone={color} />
        <Text variant="caption" weight="medium" tone={color} className="min-w-0 flex-1">
          {text}
        </Text>
      </View>
      {action && <Button variant="outline" size="small" {...action} />}
    </View>
  );
}
