import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTablet } from './useIsTablet';

/** Returns the bottom inset that a tab's content must clear. A phone's tab bar covers that inset. */
export function useTabBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsTablet() ? bottom : 0;
}
