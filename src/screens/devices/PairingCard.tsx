import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureBanner } from '@/components/forms/FailureBanner';
import { IntroCard } from '@/components/IntroCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import type { PairingCode } from '@/services/account/DeviceService';
import type { DeviceToken } from '@/types/account';

import { PairingCodeView } from './PairingCodeView';

export function PairingCard({ cliDevices }: { cliDevices: DeviceToken[] }): ReactElement {
  const { t } = useTranslation('account');
  const { devices } = useServices();
  const [pairing, setPairing] = useState<(PairingCode & { knownDeviceIds: string[] }) | null>(null);
  const [pairedDeviceId, setPairedDeviceId] = useState<string | null>(null);
  const codeRequest = useAsyncAction(async () => {
    const pairingCode = await devices.createPairingCode();
    setPairedDeviceId(null);
    setPairing({ ...pairingCode, knownDeviceIds: cliDevices.map(({ id }) => id) });
  });

  // A device that was not listed when the code was created has redeemed the code.
  const newDevice = pairing && cliDevices.find(({ id }) => !pairing.knownDeviceIds.includes(id));
  if (newDevice) {
    setPairing(null);
    setPairedDeviceId(newDevice.id);
  }
  const pairedDevice = cliDevices.find(({ id }) => id === pairedDeviceId);

  return (
    <IntroCard
      icon="terminal"
      title={t('devices.introTitle')}
      description={t('devices.introDescription')}
    >
      {pairing && (
        <PairingCodeView key={pairing.code} code={pairing.code} expiresAt={pairing.expiresAt} />
      )}
      {pairedDevice && (
        <Banner
          tone="success"
          icon="check-circle"
          text={t('devices.paired', { label: pairedDevice.label })}
        />
      )}
      <FailureBanner failure={codeRequest.failure} />
      <Button
        variant={pairing ? 'outline' : 'primary'}
        label={t(pairing ? 'devices.generateNewCode' : 'devices.generateCode')}
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.runAction()}
      />
    </IntroCard>
  );
}
