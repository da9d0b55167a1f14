import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentColumn } from '@/components/ui/Screen';

/** A viewer's controls, above the home indicator. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="border-t border-border bg-canvas" style={{ paddingBottom: bottom }}>
      <ContentColumn className="gap-2 py-2.5">{children}</ContentColumn>
    </View>
  );
}
