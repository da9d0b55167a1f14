import { renderHook } from '@testing-library/react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { PaneInsets } from '@/navigation/PaneInsets';

const WINDOW_INSETS = { top: 0, left: 47, right: 47, bottom: 21 };

test.each([
  [{ hasLeftNeighbor: true }, { ...WINDOW_INSETS, left: 0 }],
  [{ hasRightNeighbor: true }, { ...WINDOW_INSETS, right: 0 }],
  [{}, WINDOW_INSETS],
])('gives a pane with %j the insets %j', (props, expectedInsets) => {
  const { result } = renderHook(useSafeAreaInsets, {
    wrapper: ({ children }) => (
      <SafeAreaInsetsContext value={WINDOW_INSETS}>
        <PaneInsets {...props}>{children}</PaneInsets>
      </SafeAreaInsetsContext>
    ),
  });

  expect(result.current).toEqual(expectedInsets);
});
