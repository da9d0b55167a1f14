import type { ReactElement } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

export interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Shown while the value fails the form's schema. */
  invalidText: string;
}

/** A TextField bound to react-hook-form. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  invalidText,
  ...props
}: FormFieldProps<Values>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <TextField
          ref={ref}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          error={fieldState.invalid ? invalidText : undefined}
          autoCapitalize="none"
          autoCorrect={false}
          {...props}
        />
      )}
    />
  );
}
