import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { FailureBanner } from '@/components/forms/FailureBanner';
import { PasswordField } from '@/components/forms/PasswordField';
import { Button } from '@/components/ui/Button';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { emailSchema, passwordSchema } from '@/services/account/credentialSchemas';

import { EmailField } from './EmailField';
import { StepHeading } from './StepHeading';

const formSchema = z.object({ email: emailSchema, password: passwordSchema });

interface PasswordStepProps {
  initialEmail: string;
  onUseLink: (email: string) => void;
}

export function PasswordStep({ initialEmail, onUseLink }: PasswordStepProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { account } = useServices();
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail, password: '' },
  });
  const signIn = useAsyncAction(account.signInWithPassword);
  const submitForm = handleSubmit(({ email, password }) => signIn.runAction(email, password));

  return (
    <View>
      <StepHeading
        icon="lock-outline"
        title={t('signIn.passwordTitle')}
        description={t('signIn.passwordDescription')}
      />
      <View className="gap-3">
        <EmailField
          control={control}
          name="email"
          autoFocus={initialEmail === ''}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          control={control}
          name="password"
          label={t('password.label')}
          invalidText={t('password.required')}
          autoComplete="current-password"
          autoFocus={initialEmail !== ''}
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
        <FailureBanner failure={signIn.failure} />
        <Button
          label={t('common:signIn')}
          isLoading={signIn.isPending}
          onPress={() => submitForm()}
        />
        <Button
          variant="plain"
          size="small"
          label={t('signIn.forgotPassword')}
          onPress={() => onUseLink(getValues('email'))}
        />
      </View>
    </View>
  );
}
