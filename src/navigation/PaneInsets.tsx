import type { ReactElement, ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

interface PaneInsetsProps {
  hasLeftNeighbor?: boolean;
  hasRightNeighbor?: boolean;
  children: ReactNode;
}

/** Zeroes the safe-area inset on each side where a pane borders another instead of the window. */
export function PaneInsets({
  hasLeftNeighbor,
  hasRightNeighbor,
  children,
}: PaneInsetsProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paneInsets = {
    ...insets,
    left: hasLeftNeighbor ? 0 : insets.left,
    right: hasRightNeighbor ? 0 : insets.right,
  };
  return <SafeAreaInsetsContext value={paneInsets}>{children}</SafeAreaInsetsContext>;
}
