import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDuration } from '@/components/formatDuration';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useCopyText } from '@/hooks/useCopyText';
import { useCountdown } from '@/hooks/useCountdown';
import { useServices } from '@/hooks/useServices';
import type { PairingCode } from '@/services/account/DeviceService';

const POLL_INTERVAL_MS = 3000;

/** Shows a code and its command, and polls the device list while the code can be claimed. */
export function PairingCodeView({ code, expiresAt }: PairingCode): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { devices, adapters } = useServices();
  const { isCopied, copyText } = useCopyText();
  const remainingSeconds = useCountdown(expiresAt);
  const isExpired = remainingSeconds === 0;
  const command = `satchel login ${code} --server ${adapters.serverUrl}`;

  useEffect(() => {
    if (isExpired) return;
    const timer = setInterval(devices.refreshDevices, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [devices, isExpired]);

  if (isExpired) return <Banner tone="warning" icon="timer-off" text={t('devices.expired')} />;
  return (
    <View className="gap-3">
      <View className="items-center gap-1 rounded-2xl bg-accent-tint p-4">
        <Text
          selectable
          variant="title"
          tone="accent"
          maxFontSizeMultiplier={1.2}
          style={{ letterSpacing: 2 }}
        >
          {code}
        </Text>
        <Text variant="caption" tone="accent" isTabular className="text-center">
          {t('devices.expiresIn', { time: formatDuration(remainingSeconds) })}
        </Text>
      </View>
      <View className="gap-1.5">
        <Text variant="caption" weight="semibold" tone="secondary" className="px-1">
          {t('devices.instruction')}
        </Text>
        <View className="flex-row items-center rounded-2xl bg-inset pl-3.5 pr-1">
          <Text selectable variant="code" className="min-w-0 flex-1 py-3">
            {command}
          </Text>
          <IconButton
            icon={isCopied ? 'check' : 'content-copy'}
            iconSize={18}
            tone={isCopied ? 'success' : 'secondary'}
            label={isCopied ? t('common:copied') : t('devices.copyCommand')}
            onPress={() => copyText(command)}
          />
        </View>
      </View>
    </View>
  );
}
