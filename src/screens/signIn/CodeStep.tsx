import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CodeForm } from '@/components/forms/CodeForm';
import { useServices } from '@/hooks/useServices';
import { SIGN_IN_CODE_LENGTH } from '@/services/account/credentialSchemas';

import { StepHeading } from './StepHeading';

export function CodeStep({ email }: { email: string }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { account } = useServices();
  return (
    <View>
      <StepHeading
        icon="mark-email-unread"
        title={t('signIn.codeTitle')}
        description={t('signIn.codeDescription', { email })}
      />
      <CodeForm
        digitCount={SIGN_IN_CODE_LENGTH}
        submitLabel={t('common:signIn')}
        onSubmit={(code) => account.signInWithCode(email, code)}
        onResend={() => account.requestSignInLink(email)}
      />
    </View>
  );
}
