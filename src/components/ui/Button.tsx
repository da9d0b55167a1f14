import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorRole } from '@/theme/colors';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', tone: 'on-primary' },
  tinted: { className: 'bg-accent-tint', tone: 'accent' },
  outline: { className: 'border border-border bg-surface', tone: 'ink' },
  plain: { className: '', tone: 'accent' },
  destructive: { className: 'bg-destructive', tone: 'on-primary' },
  destructiveTinted: { className: 'bg-danger-tint', tone: 'danger' },
} satisfies Record<string, { className: string; tone: ColorRole }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` as the accessible name, where the visible text alone is ambiguous. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  /** `large` is 50 high. `small` is 36 high inside a 44-point target. */
  size?: 'large' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Layout of the touch target, such as `flex-1`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isLoading = false,
  className,
}: ButtonProps): ReactElement {
  const { className: variantClassName, tone } = VARIANTS[variant];
  const isLarge = size === 'large';
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      className={clsx('min-h-11 justify-center', className)}
    >
      <View
        className={clsx(
          'flex-row items-center justify-center gap-1.5 rounded-full py-1.5',
          isLarge ? 'min-h-[50px] px-5' : 'min-h-9 px-3.5',
          variantClassName,
          isDisabled && 'opacity-40',
        )}
      >
        {isLoading && <Spinner tone={tone} />}
        {icon && !isLoading && <Icon name={icon} size={isLarge ? 20 : 18} tone={tone} />}
        <Text
          tone={tone}
          weight="semibold"
          className="shrink text-center"
          style={{ fontSize: isLarge ? 16 : 14 }}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
