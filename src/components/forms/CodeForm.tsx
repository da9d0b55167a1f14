import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useToast } from '@/components/ui/Toast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCountdown } from '@/hooks/useCountdown';
import { createCodeSchema } from '@/services/account/credentialSchemas';

import { FailureBanner } from './FailureBanner';
import { FormField } from './FormField';

const RESEND_COOLDOWN_MS = 30_000;

function ResendButton(props: Pick<ButtonProps, 'onPress' | 'isLoading'>): ReactElement {
  const { t } = useTranslation('account');
  const [cooldownEndAt] = useState(() => Date.now() + RESEND_COOLDOWN_MS);
  const seconds = useCountdown(cooldownEndAt);
  const label = seconds > 0 ? t('code.resendIn', { seconds }) : t('code.resend');
  return <Button variant="outline" label={label} isDisabled={seconds > 0} {...props} />;
}

interface CodeFormProps {
  digitCount: number;
  submitLabel: string;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
}

/** Takes a one-time code that has just been sent, and offers to send another after a cooldown. */
export function CodeForm({
  digitCount,
  submitLabel,
  onSubmit,
  onResend,
}: CodeFormProps): ReactElement {
  const { t } = useTranslation('account');
  const showToast = useToast();
  const [resendCount, setResendCount] = useState(0);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(z.object({ code: createCodeSchema(digitCount) })),
    defaultValues: { code: '' },
  });
  const verification = useAsyncAction(onSubmit);
  const resend = useAsyncAction(async () => {
    verification.clearFailure();
    await onResend();
    reset();
    setResendCount(resendCount + 1);
    showToast({ text: t('code.resent') });
  });
  const submitCode = handleSubmit(({ code }) => {
    resend.clearFailure();
    return verification.runAction(code);
  });

  return (
    <View className="gap-2.5">
      <FormField
        control={control}
        name="code"
        label={t('code.label', { digitCount })}
        invalidText={t('code.invalid', { digitCount })}
        icon="pin"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitCode()}
      />
      <FailureBanner failure={verification.failure ?? resend.failure} />
      <Button label={submitLabel} isLoading={verification.isPending} onPress={() => submitCode()} />
      <ResendButton
        key={resendCount}
        isLoading={resend.isPending}
        onPress={() => resend.runAction()}
      />
    </View>
  );
}
