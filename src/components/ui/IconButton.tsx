import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorRole } from '@/theme/colors';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { className: '', tone: 'ink' },
  inset: { className: 'bg-inset', tone: 'ink' },
  outline: { className: 'border border-border bg-surface', tone: 'ink' },
  primary: { className: 'bg-primary', tone: 'on-primary' },
} satisfies Record<string, { className: string; tone: ColorRole }>;

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  tone?: ColorRole;
  iconSize?: number;
  isDisabled?: boolean;
}

/** A 40-point circle inside a 44-point target. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone,
  iconSize,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      className="size-11 items-center justify-center"
    >
      <View
        className={clsx(
          'size-10 items-center justify-center rounded-full',
          VARIANTS[variant].className,
          isDisabled && 'opacity-40',
        )}
      >
        <Icon name={icon} size={iconSize} tone={tone ?? VARIANTS[variant].tone} />
      </View>
    </Touchable>
  );
}
