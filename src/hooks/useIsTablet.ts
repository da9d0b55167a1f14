import { useWindowDimensions } from 'react-native';

import { TABLET_MIN_WIDTH } from '@/theme/metrics';

/** Whether the window is wide enough for the navigation rail and the split view. */
export function useIsTablet(): boolean {
  return useWindowDimensions().width >= TABLET_MIN_WIDTH;
}
