import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/hooks/useServices';
import type { VoicePhase } from '@/store/voiceStore';
import type { ColorRole } from '@/theme/colors';
import { REVEAL_DURATION_MS } from '@/theme/metrics';
import { useColors } from '@/theme/ThemeScope';

const LEVEL_DURATION_MS = 120;
const BUTTON_SIZE_RATIO = 0.55;

interface PhaseAppearance {
  icon: IconName;
  iconTone: ColorRole;
  gradient: [ColorRole, ColorRole];
  /** Half a period of the rings' pulse. Without it they rest, or follow the input volume. */
  pulseDurationMs?: number;
}

const APPEARANCES: Record<VoicePhase, PhaseAppearance> = {
  idle: { icon: 'mic-none', iconTone: 'ink', gradient: ['outline', 'inset'] },
  listening: { icon: 'mic', iconTone: 'on-primary', gradient: ['accent', 'primary'] },
  transcribing: {
    icon: 'short-text',
    iconTone: 'canvas',
    gradient: ['ink', 'accent'],
    pulseDurationMs: 300,
  },
  thinking: {
    icon: 'auto-awesome',
    iconTone: 'canvas',
    gradient: ['ink', 'violet'],
    pulseDurationMs: 1100,
  },
  speaking: {
    icon: 'graphic-eq',
    iconTone: 'canvas',
    gradient: ['ink', 'success'],
    pulseDurationMs: 480,
  },
};

/** Returns how far the rings are spread, between 0 and 1. The volume bypasses React's rendering. */
function useRingSpread(phase: VoicePhase): SharedValue<number> {
  const { voice } = useServices();
  const isMotionReduced = useReducedMotion();
  const spread = useSharedValue(0);
  useEffect(() => {
    const { pulseDurationMs } = APPEARANCES[phase];
    const rest = withTiming(0, { duration: REVEAL_DURATION_MS });
    if (isMotionReduced) return spread.set(0);
    if (pulseDurationMs) {
      const pulse = withRepeat(withTiming(0.8, { duration: pulseDurationMs }), -1, true);
      return spread.set(withSequence(rest, pulse));
    }
    spread.set(rest);
    return voice.store.subscribe(({ level }) =>
      spread.set(withTiming(level, { duration: LEVEL_DURATION_MS })),
    );
  }, [isMotionReduced, phase, spread, voice]);
  return spread;
}

interface RingProps {
  spread: SharedValue<number>;
  color: string;
  restScale: number;
  maxScale: number;
}

function Ring({ spread, color, restScale, maxScale }: RingProps): ReactElement {
  const style = useAnimatedStyle(() => ({
    transform: [{ scale: restScale + (maxScale - restScale) * spread.get() }],
  }));
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.ring, { backgroundColor: color }, style]}
    />
  );
}

export function VoiceOrb({ phase, size }: { phase: VoicePhase; size: number }): ReactElement {
  const { t } = useTranslation('voice');
  const { voice } = useServices();
  const colors = useColors();
  const spread = useRingSpread(phase);
  const { icon, iconTone, gradient } = APPEARANCES[phase];
  const [lightColor, mainColor] = [colors[gradient[0]], colors[gradient[1]]];
  const buttonSize = Math.round(size * BUTTON_SIZE_RATIO);
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <Ring spread={spread} color={mainColor} restScale={0.84} maxScale={1} />
      <Ring spread={spread} color={mainColor} restScale={0.69} maxScale={0.78} />
      <Touchable label={t(`phases.${phase}.action`)} onPress={voice.handleTap}>
        <Svg width={buttonSize} height={buttonSize} viewBox="0 0 2 2">
          <Defs>
            <LinearGradient id="orb" x1="0" y1="-0.4" x2="0.7" y2="0.8">
              <Stop offset="0" stopColor={lightColor} />
              <Stop offset="1" stopColor={mainColor} />
            </LinearGradient>
          </Defs>
          <Circle cx={1} cy={1} r={1} fill="url(#orb)" />
        </Svg>
        <View className="absolute inset-0 items-center justify-center">
          <Icon name={icon} tone={iconTone} size={buttonSize * 0.42} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { borderRadius: 999, opacity: 0.18 } });
