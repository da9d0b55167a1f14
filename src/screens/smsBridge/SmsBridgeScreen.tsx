import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { DeviceScreenLayout } from '@/components/devices/DeviceScreenLayout';
import { RevokeButton } from '@/components/devices/RevokeButton';
import { RevokeDialog } from '@/components/devices/RevokeDialog';
import { IntroCard } from '@/components/IntroCard';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScroll } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { formatInlinePhoneNumber, formatPhoneNumber } from '@/services/account/phoneNumber';
import type { DeviceToken } from '@/types/account';

import { BridgeNumberCard } from './BridgeNumberCard';
import { VerificationCard } from './VerificationCard';

function SmsBridgeContent({ smsDevice }: { smsDevice: DeviceToken | undefined }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const smsNumber = useStore(useServices().devices.store, (state) => state.smsNumber);
  const [isRemoving, setIsRemoving] = useState(false);
  const ownNumber = smsDevice?.label ?? '';

  return (
    <ScreenScroll className="pt-4">
      {smsNumber === null && (
        <IntroCard
          icon="speaker-notes-off"
          tone="neutral"
          title={t('sms.unavailableTitle')}
          description={t('sms.unavailableDescription')}
        />
      )}
      {smsNumber !== null && !smsDevice && <VerificationCard />}
      {smsNumber !== null && smsDevice && <BridgeNumberCard smsNumber={smsNumber} />}
      {smsDevice && (
        <View>
          <SectionLabel>{t('sms.yourNumber')}</SectionLabel>
          <Card>
            <ListRow
              leading={<IconTile icon="verified" tone="success" />}
              title={formatPhoneNumber(ownNumber)}
              subtitle={t('sms.verified')}
              trailing={
                <RevokeButton label={t('common:remove')} onPress={() => setIsRemoving(true)} />
              }
            />
          </Card>
        </View>
      )}
      {smsNumber !== null && (
        <Text variant="caption" tone="secondary" className="px-1 pt-3">
          {t('sms.carrierNote')}
        </Text>
      )}
      <RevokeDialog
        deviceId={isRemoving ? smsDevice?.id : undefined}
        title={t('sms.removeTitle')}
        message={t('sms.removeMessage', { label: formatInlinePhoneNumber(ownNumber) })}
        actionLabel={t('common:remove')}
        onClose={() => setIsRemoving(false)}
      />
    </ScreenScroll>
  );
}

export function SmsBridgeScreen(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <DeviceScreenLayout title={t('sms.title')}>
      {(devices) => <SmsBridgeContent smsDevice={devices.find(({ kind }) => kind === 'sms')} />}
    </DeviceScreenLayout>
  );
}
