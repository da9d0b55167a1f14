import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '@/hooks/useServices';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Becomes a check mark while the chip is selected. */
  icon?: IconName;
  /** `radio` for a group in which one chip is selected at a time. */
  role?: 'checkbox' | 'radio';
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  role = 'checkbox',
}: ChipProps): ReactElement {
  const { device } = useServices().adapters;
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isSelected}
      onPress={() => {
        device.playHaptic('selection');
        onPress();
      }}
      className="min-h-11 min-w-11 justify-center"
    >
      <View
        className={clsx(
          'min-h-[34px] flex-row items-center justify-center gap-1.5 rounded-full border px-3',
          isSelected ? 'border-accent-tint bg-accent-tint' : 'border-border bg-surface',
        )}
      >
        {icon && (
          <Icon
            name={isSelected ? 'check' : icon}
            size={16}
            tone={isSelected ? 'accent' : 'secondary'}
          />
        )}
        <Text variant="caption" weight="semibold" tone={isSelected ? 'accent' : 'ink'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
