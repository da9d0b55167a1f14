import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IntroCard } from '@/components/IntroCard';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCopyText } from '@/hooks/useCopyText';
import { useReportError } from '@/hooks/useReportError';
import { useServices } from '@/hooks/useServices';
import { formatPhoneNumber } from '@/services/account/phoneNumber';

export function BridgeNumberCard({ smsNumber }: { smsNumber: string }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { device } = useServices().adapters;
  const reportError = useReportError();
  const { isCopied, copyText } = useCopyText();
  return (
    <IntroCard icon="sms" title={t('sms.introTitle')} description={t('sms.introDescription')}>
      <View className="items-center gap-1 rounded-2xl bg-accent-tint p-4">
        <Text variant="caption" tone="accent" className="text-center">
          {t('sms.bridgeNumber')}
        </Text>
        <Text selectable variant="sheetTitle" tone="accent" maxFontSizeMultiplier={1.2}>
          {formatPhoneNumber(smsNumber)}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          size="small"
          icon="edit"
          label={t('sms.writeMessage')}
          className="grow"
          onPress={() => device.openUrl(`sms:${smsNumber}`).catch(reportError)}
        />
        <Button
          variant="tinted"
          size="small"
          icon={isCopied ? 'check' : 'content-copy'}
          label={t(isCopied ? 'common:copied' : 'common:copy')}
          className="grow"
          onPress={() => copyText(smsNumber)}
        />
      </View>
    </IntroCard>
  );
}
