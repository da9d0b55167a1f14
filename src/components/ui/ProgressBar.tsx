import { useEffect, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { ColorRole } from '@/theme/colors';
import { useColors } from '@/theme/ThemeScope';

const SWEEP_DURATION_MS = 900;
const SWEEP_WIDTH_PERCENT = 30;

function IndeterminateFill({ style }: { style: ViewStyle }): ReactElement {
  const position = useSharedValue(0);
  useEffect(() => {
    position.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [position]);
  const animatedStyle = useAnimatedStyle(() => ({
    left: `${position.get() * (100 - SWEEP_WIDTH_PERCENT)}%`,
  }));
  return <Animated.View style={[style, { width: `${SWEEP_WIDTH_PERCENT}%` }, animatedStyle]} />;
}

interface ProgressBarProps {
  label: string;
  /** Between 0 and 1, or null when the amount of work is unknown. */
  progress: number | null;
  tone?: ColorRole;
}

export function ProgressBar({ label, progress, tone = 'primary' }: ProgressBarProps): ReactElement {
  const fillStyle: ViewStyle = {
    height: '100%',
    borderRadius: 4,
    backgroundColor: useColors()[tone],
  };
  const percent =
    progress === null ? undefined : Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-inset"
    >
      {percent === undefined ? (
        <IndeterminateFill style={fillStyle} />
      ) : (
        <View style={[fillStyle, { width: `${percent}%` }]} />
      )}
    </View>
  );
}
