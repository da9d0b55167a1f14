import { cssInterop } from 'nativewind';
import { useState, type ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { createCSSAnimatedComponent, useReducedMotion } from 'react-native-reanimated';

import { PRESS_DURATION_MS } from '@/theme/metrics';

const PRESSED_OPACITY = 0.6;

// A CSS transition starts no worklet or timer. NativeWind's `transition-*` classes would send each
// control's whole style through `useAnimatedStyle`, which never unsets a removed property.
const AnimatedPressable = createCSSAnimatedComponent(Pressable);
cssInterop(AnimatedPressable, { className: 'style' });

export type FadingPressableProps = Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'>;

/** Dims while it is pressed. That sets its opacity, so a disabled look belongs on a child. */
export function FadingPressable(props: FadingPressableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  return (
    <AnimatedPressable
      {...props}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={{
        opacity: isPressed ? PRESSED_OPACITY : 1,
        transitionProperty: 'opacity',
        transitionDuration: isMotionReduced ? 0 : PRESS_DURATION_MS,
      }}
    />
  );
}
