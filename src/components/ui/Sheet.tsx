import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, REVEAL_DURATION_MS } from '@/theme/metrics';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const DISMISS_DISTANCE = 80;
const DRAG_ACTIVATION_DISTANCE = 8;

export interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Runs after the sheet has left the screen. Open system pickers and share sheets from here. */
  onClosed?: () => void;
  /**
   * By default the sheet fits its content, which scrolls and has the gutter. A full-height sheet
   * leaves scrolling, the gutter and the bottom inset to its content, such as a virtualised list.
   */
  isFullHeight?: boolean;
  children: ReactNode;
}

function SheetPanel({ title, onClose, isFullHeight, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      dragOffset.set(withTiming(0, { duration: REVEAL_DURATION_MS }));
      if (event.translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <Animated.View
      style={[
        styles.panel,
        { marginTop: Math.max(top, GUTTER), flexGrow: isFullHeight ? 1 : 0 },
        dragStyle,
      ]}
    >
      <View
        onAccessibilityEscape={onClose}
        className="shrink grow overflow-hidden rounded-t-sheet bg-canvas"
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false} className="px-4 pb-2 pt-2">
            <View className="h-1 w-9 self-center rounded-full bg-border" />
            <View className="flex-row items-center gap-3 pt-1.5">
              <Text
                role="heading"
                variant="sheetTitle"
                numberOfLines={2}
                maxFontSizeMultiplier={1.4}
                className="flex-1"
              >
                {title}
              </Text>
              <IconButton icon="close" variant="inset" label={t('close')} onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {isFullHeight ? (
          <View className="flex-1">{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottom + GUTTER }}
          >
            {children}
          </ScrollView>
        )}
      </View>
    </Animated.View>
  );
}

export function Sheet(props: SheetProps): ReactElement {
  const { isOpen, title, onClose, onClosed } = props;
  return (
    <Overlay isOpen={isOpen} label={title} placement="bottom" onClose={onClose} onClosed={onClosed}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({ panel: { width: '100%', maxWidth: 600, flexShrink: 1 } });
