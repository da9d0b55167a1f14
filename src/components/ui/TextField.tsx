import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { useAnnouncement } from './useAnnouncement';

export interface TextFieldProps extends TextInputProps {
  /** Shows `label` as the placeholder instead of above the field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string;
  /** A control at the end of the field, such as an IconButton. */
  trailing?: ReactNode;
}

function getBorderClassName(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-danger';
  return isFocused ? 'border-primary' : 'border-border';
}

/** `className` lays out the whole field. */
export function TextField({
  isLabelHidden,
  icon,
  hint,
  error,
  trailing,
  className,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const note = error ?? hint;
  useAnnouncement(error);
  return (
    <View className={clsx('gap-1.5', className)}>
      {!isLabelHidden && (
        <Text variant="caption" weight="semibold" tone="secondary" className="px-1">
          {props.label}
        </Text>
      )}
      <View
        className={clsx(
          'flex-row items-center gap-2.5 border bg-surface pl-4',
          props.multiline ? 'rounded-card' : 'rounded-full',
          trailing ? 'pr-1' : 'pr-4',
          getBorderClassName(Boolean(error), isFocused),
        )}
      >
        {icon && <Icon name={icon} size={20} />}
        <TextInput
          placeholder={isLabelHidden ? props.label : undefined}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={clsx('min-w-0 flex-1', props.multiline ? 'min-h-32 py-3' : 'min-h-12 py-2')}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      {note ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'danger' : 'secondary'}
          className="px-1"
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}
