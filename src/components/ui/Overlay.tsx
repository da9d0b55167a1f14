import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { REVEAL_DURATION_MS, SHEET_DURATION_MS } from '@/theme/metrics';
import { ThemeScope, useColors, useScheme } from '@/theme/ThemeScope';

import { useOverlayPresence } from './useOverlayPresence';

interface OverlayProps {
  isOpen: boolean;
  label: string;
  placement: 'bottom' | 'center';
  onClose: () => void;
  /** Runs after the overlay has left the screen. */
  onClosed?: () => void;
  children: ReactNode;
}

function OverlayContent({ isOpen, placement, onClose, children }: OverlayProps): ReactElement {
  const { height } = useWindowDimensions();
  const colors = useColors();
  const progress = useSharedValue(0);
  const isBottom = placement === 'bottom';

  useEffect(() => {
    const duration = isOpen ? SHEET_DURATION_MS : REVEAL_DURATION_MS;
    progress.set(withTiming(isOpen ? 1 : 0, { duration, easing: Easing.out(Easing.cubic) }));
  }, [isOpen, progress]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: isBottom ? 1 : progress.get(),
    transform: [{ translateY: (1 - progress.get()) * (isBottom ? height : 12) }],
  }));

  return (
    <GestureHandlerRootView style={[styles.fill, !isOpen && styles.inert]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Animated.View
          style={[styles.panel, { justifyContent: isBottom ? 'flex-end' : 'center' }, panelStyle]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

/** The modal layer under Sheet and Dialog. One that opens over another must be its descendant. */
export function Overlay(props: OverlayProps): ReactElement | null {
  const { isOpen, label, onClose, onClosed, children } = props;
  const scheme = useScheme();
  const isPresented = useOverlayPresence(isOpen, onClosed);

  // The owner may clear its data on close, so the exit animation shows the last open content.
  const [openChildren, setOpenChildren] = useState(children);
  if (isOpen && children !== openChildren) setOpenChildren(children);

  if (!isPresented) return null;
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <ThemeScope scheme={scheme}>
        <OverlayContent {...props}>{openChildren}</OverlayContent>
      </ThemeScope>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  panel: { flex: 1, alignItems: 'center' },
});
