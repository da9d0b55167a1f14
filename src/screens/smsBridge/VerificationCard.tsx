import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CodeForm } from '@/components/forms/CodeForm';
import { IntroCard } from '@/components/IntroCard';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/useServices';
import { SMS_CODE_LENGTH } from '@/services/account/credentialSchemas';
import { formatInlinePhoneNumber, formatPhoneNumber } from '@/services/account/phoneNumber';

import { PhoneNumberForm } from './PhoneNumberForm';

export function VerificationCard(): ReactElement {
  const { t } = useTranslation('account');
  const { devices } = useServices();
  const [phoneNumber, setPhoneNumber] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function sendCode(nextPhoneNumber: string): Promise<void> {
    await devices.requestSmsCode(nextPhoneNumber);
    setPhoneNumber(nextPhoneNumber);
    setIsCodeSent(true);
  }

  if (!isCodeSent) {
    return (
      <IntroCard icon="sms" title={t('sms.introTitle')} description={t('sms.introDescription')}>
        <PhoneNumberForm initialText={formatPhoneNumber(phoneNumber)} onSubmit={sendCode} />
      </IntroCard>
    );
  }
  return (
    <IntroCard
      icon="mark-chat-unread"
      title={t('sms.codeTitle')}
      description={t('sms.codeDescription', { phoneNumber: formatInlinePhoneNumber(phoneNumber) })}
    >
      <View className="gap-1">
        <CodeForm
          digitCount={SMS_CODE_LENGTH}
          submitLabel={t('sms.verify')}
          onSubmit={devices.confirmSmsCode}
          onResend={() => devices.requestSmsCode(phoneNumber)}
        />
        <Button
          variant="plain"
          size="small"
          label={t('sms.changeNumber')}
          onPress={() => setIsCodeSent(false)}
        />
      </View>
    </IntroCard>
  );
}
