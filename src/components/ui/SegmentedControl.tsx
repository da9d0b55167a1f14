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
  /** What the options do when they do not fit in one row. */
  overflow?: 'scroll' | 'wrap';
}

interface SegmentProps {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
}

function Segment({ label, isSelected, onSelect }: SegmentProps): ReactElement {
  const { device } = useServices().adapters;
  return (
    <Touchable
      label={label}
      role="tab"
      aria-selected={isSelected}
      onPress={() => {
        if (!isSelected) device.playHaptic('selection');
        onSelect();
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
          className="text-center"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  overflow = 'scroll',
}: SegmentedControlProps<Value>): ReactElement {
  const segments = options.map((option) => (
    <Segment
      key={option.value}
      label={option.label}
      isSelected={option.value === value}
      onSelect={() => onChange(option.value)}
    />
  ));
  return (
    <View
      role="tablist"
      aria-label={label}
      className="overflow-hidden rounded-3xl border border-border bg-surface"
    >
      {overflow === 'wrap' ? (
        <View className="flex-row flex-wrap px-1">{segments}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow px-1"
        >
          {segments}
        </ScrollView>
      )}
    </View>
  );
}
