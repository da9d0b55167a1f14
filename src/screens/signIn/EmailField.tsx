import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, type FormFieldProps } from '@/components/forms/FormField';

export function EmailField<Values extends FieldValues>(
  props: Omit<FormFieldProps<Values>, 'label' | 'invalidText'>,
): ReactElement {
  const { t } = useTranslation('account');
  return (
    <FormField
      label={t('email.label')}
      invalidText={t('email.invalid')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      {...props}
    />
  );
}
