import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { Screen, StackHeader } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useRefreshOnFocus } from '@/hooks/useRefreshOnFocus';
import { useServices } from '@/hooks/useServices';
import { hasPaidPlan } from '@/services/account/balance';
import type { DeviceToken } from '@/types/account';

interface DeviceLoaderProps {
  children: (devices: DeviceToken[]) => ReactElement;
}

function DeviceLoader({ children }: DeviceLoaderProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { translateFailure } = useFormatters();
  const deviceService = useServices().devices;
  const { devices, failure } = useStore(deviceService.store);
  const isOnline = useIsOnline();
  const retry = useAsyncAction(deviceService.refreshDevices);
  useRefreshOnFocus(deviceService.refreshDevices);

  if (devices) return children(devices);
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off"
        tone="neutral"
        title={t('offline.title')}
        description={t('offline.description')}
      />
    );
  }
  if (!failure) return <LoadingState />;
  return (
    <EmptyState
      icon="error-outline"
      tone="danger"
      title={t('loadFailed')}
      description={translateFailure(failure)}
      action={{
        label: t('common:retry'),
        icon: 'refresh',
        isLoading: retry.isPending,
        onPress: () => retry.runAction(),
      }}
    />
  );
}

/** A screen that needs a paid plan and the account's devices. The plan can end while it is open. */
export function DeviceScreenLayout({
  title,
  children,
}: DeviceLoaderProps & { title: string }): ReactElement {
  const { t } = useTranslation('account');
  const openTab = useOpenTab();
  const isPaid = hasPaidPlan(useAccount());
  return (
    <Screen>
      <StackHeader title={title} />
      {isPaid ? (
        <DeviceLoader>{children}</DeviceLoader>
      ) : (
        <EmptyState
          icon="lock-outline"
          title={t('paidOnly.title')}
          description={t('paidOnly.description')}
          action={{ label: t('paidOnly.action'), onPress: () => openTab('Plan') }}
        />
      )}
    </Screen>
  );
}
