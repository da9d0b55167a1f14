import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

import { FormField, type FormFieldProps } from './FormField';

export function PasswordField<Values extends FieldValues>(
  props: FormFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('account');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      icon="lock-outline"
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'visibility-off' : 'visibility'}
          iconSize={20}
          tone="secondary"
          label={t(isVisible ? 'password.hide' : 'password.show')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
