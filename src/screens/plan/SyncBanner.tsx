import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { useAccount } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';

/** Shows what has not reached the server: unsynced usage first, then an unconfirmed purchase. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation('plan');
  const { formatNumber } = useFormatters();
  const { usage, purchases } = useServices();
  const account = useAccount();
  const isOnline = useIsOnline();
  const { pendingEventCount, isSyncing } = useStore(usage.store);
  const hasStoredReceipt = useStore(purchases.store, (state) =>
    state.receipts.some(({ accountId }) => accountId === account?.id),
  );

  if (pendingEventCount > 0) {
    const text = t('sync.pendingEvents', {
      count: pendingEventCount,
      formattedCount: formatNumber(pendingEventCount),
    });
    const action = { label: t('sync.now'), isLoading: isSyncing, onPress: usage.syncEvents };
    return <Banner tone="warning" icon="sync" text={text} action={isOnline ? action : undefined} />;
  }
  if (hasStoredReceipt) return <Banner tone="warning" icon="schedule" text={t('sync.receipt')} />;
  if (account && !isOnline) return <Banner icon="cloud-off" text={t('sync.offline')} />;
  return null;
}
