import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { Tone } from '@/theme/colors';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  description?: string;
  tone?: Tone;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** Further controls, below the actions. */
  children?: ReactNode;
}

/** Fills the remaining space of a screen that is empty, has no results or failed to load. */
export function EmptyState({
  icon,
  title,
  description,
  tone,
  action,
  secondaryAction,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-5 px-6 py-8"
    >
      <IconTile icon={icon} tone={tone} size="large" />
      <View className="max-w-md gap-2">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        {description ? (
          <Text tone="secondary" className="text-center">
            {description}
          </Text>
        ) : null}
      </View>
      <View className="gap-1">
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="plain" {...secondaryAction} />}
        {children}
      </View>
    </ScrollView>
  );
}

export function LoadingState({ label }: { label?: string }): ReactElement {
  return (
    <View className="grow items-center justify-center gap-3 p-8">
      <Spinner size="large" label={label} />
      {label ? <Text tone="secondary">{label}</Text> : null}
    </View>
  );
}
