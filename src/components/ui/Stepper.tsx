import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  label: string;
  /** The allowed values in ascending order. */
  steps: readonly number[];
  value: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

/** A labelled row that moves a number through fixed steps. */
export function Stepper({
  label,
  steps,
  value,
  formatValue,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const lowerValue = steps.filter((step) => step < value).pop();
  const higherValue = steps.find((step) => step > value);
  return (
    <View className="min-h-[56px] flex-row flex-wrap items-center justify-between gap-x-3 py-1.5 pl-3.5 pr-2">
      <Text weight="medium" className="shrink">
        {label}
      </Text>
      <View className="flex-row items-center">
        <IconButton
          icon="remove"
          variant="inset"
          label={t('decrease', { label })}
          isDisabled={lowerValue === undefined}
          onPress={() => onChange(lowerValue ?? value)}
        />
        <Text aria-live="polite" weight="semibold" isTabular className="min-w-16 px-1 text-center">
          {formatValue(value)}
        </Text>
        <IconButton
          icon="add"
          variant="inset"
          label={t('increase', { label })}
          isDisabled={higherValue === undefined}
          onPress={() => onChange(higherValue ?? value)}
        />
      </View>
    </View>
  );
}
