import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceScreenLayout } from '@/components/devices/DeviceScreenLayout';
import { ScreenScroll } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';

import { DeviceList } from './DeviceList';
import { PairingCard } from './PairingCard';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <DeviceScreenLayout title={t('devices.title')}>
      {(devices) => {
        const cliDevices = devices.filter(({ kind }) => kind === 'cli');
        return (
          <ScreenScroll className="pt-4">
            <PairingCard cliDevices={cliDevices} />
            <SectionLabel>{t('devices.linked')}</SectionLabel>
            <DeviceList cliDevices={cliDevices} />
          </ScreenScroll>
        );
      }}
    </DeviceScreenLayout>
  );
}
