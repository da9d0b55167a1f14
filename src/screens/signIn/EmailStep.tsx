import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { FailureBanner } from '@/components/forms/FailureBanner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { emailSchema } from '@/services/account/credentialSchemas';
import type { Failure } from '@/types/SatchelError';

import { EmailField } from './EmailField';

const formSchema = z.object({ email: emailSchema });

interface EmailStepProps {
  initialEmail: string;
  isUpgrade: boolean;
  /** Why the user is here: an expired session or a sign-in link that failed. */
  notice: Failure | null;
  onLinkSent: (email: string) => void;
  onUsePassword: (email: string) => void;
}

export function EmailStep(props: EmailStepProps): ReactElement {
  const { initialEmail, isUpgrade, notice, onLinkSent, onUsePassword } = props;
  const { t } = useTranslation('account');
  const { account } = useServices();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const linkRequest = useAsyncAction(async (email: string) => {
    await account.requestSignInLink(email);
    onLinkSent(email);
  });
  const submitEmail = handleSubmit(({ email }) => linkRequest.runAction(email));

  return (
    <View className="gap-2.5">
      <FailureBanner failure={linkRequest.failure ?? notice} />
      <EmailField
        control={control}
        name="email"
        isLabelHidden
        returnKeyType="send"
        onSubmitEditing={() => submitEmail()}
      />
      <Button
        label={t('signIn.sendLink')}
        isLoading={linkRequest.isPending}
        onPress={() => submitEmail()}
      />
      {!isUpgrade && (
        <Button
          variant="outline"
          icon="cloud-off"
          label={t('signIn.continueOffline')}
          onPress={() => account.continueOffline()}
        />
      )}
      <View>
        <Button
          variant="plain"
          size="small"
          label={t('signIn.usePassword')}
          onPress={() => onUsePassword(getValues('email'))}
        />
        <Text variant="caption" tone="secondary" className="text-center">
          {t('signIn.freeForever')}
        </Text>
      </View>
    </View>
  );
}
