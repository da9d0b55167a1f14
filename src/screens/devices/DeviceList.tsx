import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RevokeButton } from '@/components/devices/RevokeButton';
import { RevokeDialog } from '@/components/devices/RevokeDialog';
import { CardGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import type { DeviceToken } from '@/types/account';

export function DeviceList({ cliDevices }: { cliDevices: DeviceToken[] }): ReactElement {
  const { t } = useTranslation('account');
  const { formatDateTime } = useFormatters();
  const [deviceToRevoke, setDeviceToRevoke] = useState<DeviceToken | null>(null);

  function describeLastUse({ lastUsedAt }: DeviceToken): string {
    if (lastUsedAt === null) return t('devices.neverUsed');
    return t('devices.lastUsed', { time: formatDateTime(Date.parse(lastUsedAt)) });
  }

  return (
    <>
      <CardGroup>
        {cliDevices.length === 0 && (
          <ListRow
            leading={<IconTile icon="laptop" tone="neutral" />}
            title={t('devices.empty')}
            subtitle={t('devices.emptyDescription')}
          />
        )}
        {cliDevices.map((device) => (
          <ListRow
            key={device.id}
            leading={<IconTile icon="laptop" tone="violet" />}
            title={device.label}
            subtitle={describeLastUse(device)}
            trailing={
              <RevokeButton
                label={t('devices.revokeDevice', { label: device.label })}
                onPress={() => setDeviceToRevoke(device)}
              />
            }
          />
        ))}
      </CardGroup>
      <RevokeDialog
        deviceId={deviceToRevoke?.id}
        title={t('devices.revokeTitle')}
        message={t('devices.revokeMessage', { label: deviceToRevoke?.label })}
        actionLabel={t('devices.revoke')}
        onClose={() => setDeviceToRevoke(null)}
      />
    </>
  );
}
