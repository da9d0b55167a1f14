import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useServices } from '@/hooks/useServices';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Scrolls horizontally when its labels do not fit. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { device } = useServices().adapters;
  return (
    <View
      role="tablist"
      aria-label={label}
      className="overflow-hidden rounded-full border border-border bg-surface"
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow px-1"
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              label={option.label}
              role="tab"
              aria-selected={isSelected}
              onPress={() => {
                if (!isSelected) device.playHaptic('selection');
                onChange(option.value);
              }}
              className="min-h-11 min-w-11 grow py-1"
            >
              <View
                // Android drops the corner radius of a flattened view that later gains a background.
                collapsable={false}
                className={clsx(
                  'min-h-9 items-center justify-center rounded-full px-2.5',
                  isSelected && 'bg-primary',
                )}
              >
                <Text
                  variant="caption"
                  weight="semibold"
                  tone={isSelected ? 'on-primary' : 'secondary'}
                >
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
