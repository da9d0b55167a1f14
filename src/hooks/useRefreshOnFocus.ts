import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAccount } from './useAccount';
import { useIsOnline } from './useIsOnline';

/** Calls `refresh` when the screen is focused and online, and again if the account or its plan changes. */
export function useRefreshOnFocus(refresh: () => void): void {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const account = useAccount();
  const runRefresh = useEffectEvent(refresh);

  useEffect(() => {
    if (isFocused && isOnline) runRefresh();
  }, [isFocused, isOnline, account?.id, account?.plan]);
}
