import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '@/theme/ThemeScope';

/** The radial gradient behind the microphone button. */
export function VoiceGlow(): ReactElement {
  const { primary } = useColors();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id="glow" cx="50" cy="66" r="46" gradientUnits="userSpaceOnUse">
            <Stop offset="0" stopColor={primary} stopOpacity={0.28} />
            <Stop offset="1" stopColor={primary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill="url(#glow)" />
      </Svg>
    </View>
  );
}
