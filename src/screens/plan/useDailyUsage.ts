import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import type { DailyUsage } from '@/types/account';
import { toFailure } from '@/types/SatchelError';

export interface UsageHistory {
  scope: 'device' | 'account';
  days: DailyUsage[];
}

/** Returns the account's totals when the server answers, and this device's until then. */
export function useDailyUsage(): UsageHistory | null {
  const { usage } = useServices();
  const account = useAccount();
  const accountId = account?.id;
  const totalOutputTokens = account?.totalOutputTokens;
  const pendingEventCount = useStore(usage.store, (state) => state.pendingEventCount);
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [deviceDays, setDeviceDays] = useState<DailyUsage[] | null>(null);
  const [serverUsage, setServerUsage] = useState<{ accountId: string; days: DailyUsage[] }>();

  useEffect(() => {
    if (isFocused) usage.readDeviceUsage().then(setDeviceDays, toFailure);
  }, [usage, isFocused, accountId, pendingEventCount]);

  useEffect(() => {
    if (!isFocused || !isOnline || !accountId) return;
    usage.fetchAccountUsage().then((days) => setServerUsage({ accountId, days }), toFailure);
  }, [usage, isFocused, isOnline, accountId, totalOutputTokens]);

  if (isOnline && serverUsage && serverUsage.accountId === accountId) {
    return { scope: 'account', days: serverUsage.days };
  }
  return deviceDays && { scope: 'device', days: deviceDays };
}
