import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { CardGroup } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useRefreshOnFocus } from '@/hooks/useRefreshOnFocus';
import { useServices } from '@/hooks/useServices';

import { SettingsRow } from './SettingsRow';

export function ConnectionSection(): ReactElement {
  const { t } = useTranslation(['settings', 'account']);
  const navigation = useNavigation();
  const deviceService = useServices().devices;
  const devices = useStore(deviceService.store, (state) => state.devices) ?? [];
  useRefreshOnFocus(deviceService.refreshDevices);
  const cliDeviceCount = devices.filter(({ kind }) => kind === 'cli').length;
  const hasSmsDevice = devices.some(({ kind }) => kind === 'sms');

  return (
    <>
      <SectionLabel>{t('sections.connections')}</SectionLabel>
      <CardGroup>
        <SettingsRow
          icon="terminal"
          title={t('account:devices.title')}
          value={cliDeviceCount > 0 ? t('linkedDevices', { count: cliDeviceCount }) : undefined}
          onPress={() => navigation.navigate('Devices')}
        />
        <SettingsRow
          icon="sms"
          title={t('account:sms.title')}
          value={hasSmsDevice ? t('account:sms.verified') : undefined}
          onPress={() => navigation.navigate('SmsBridge')}
        />
      </CardGroup>
    </>
  );
}
