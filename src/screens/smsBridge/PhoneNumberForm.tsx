import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { FailureBanner } from '@/components/forms/FailureBanner';
import { FormField } from '@/components/forms/FormField';
import { Button } from '@/components/ui/Button';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { formatPhoneNumber, parsePhoneNumber } from '@/services/account/phoneNumber';
import { getRegion } from '@/services/voice/voices';

interface PhoneNumberFormProps {
  initialText: string;
  /** Receives the number in E.164 format. */
  onSubmit: (phoneNumber: string) => Promise<void>;
}

export function PhoneNumberForm({ initialText, onSubmit }: PhoneNumberFormProps): ReactElement {
  const { t } = useTranslation('account');
  const region = getRegion(useServices().adapters.device.getLocale());
  const phoneNumberSchema = z
    .string()
    .overwrite((text) => parsePhoneNumber(text, region) ?? '')
    .min(1);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ phoneNumber: phoneNumberSchema })),
    defaultValues: { phoneNumber: initialText },
  });
  const parsedNumber = parsePhoneNumber(useWatch({ control, name: 'phoneNumber' }), region);
  const codeRequest = useAsyncAction(onSubmit);
  const submitNumber = handleSubmit(({ phoneNumber }) => codeRequest.runAction(phoneNumber));

  return (
    <View className="gap-3">
      <FormField
        control={control}
        name="phoneNumber"
        label={t('sms.phoneNumber')}
        hint={
          parsedNumber
            ? t('sms.phoneNumberPreview', { phoneNumber: formatPhoneNumber(parsedNumber) })
            : t('sms.phoneNumberHint')
        }
        invalidText={t('sms.phoneNumberInvalid')}
        icon="smartphone"
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="done"
        onSubmitEditing={() => submitNumber()}
      />
      <FailureBanner failure={codeRequest.failure} />
      <Button
        label={t('sms.sendCode')}
        isLoading={codeRequest.isPending}
        onPress={() => submitNumber()}
      />
    </View>
  );
}
