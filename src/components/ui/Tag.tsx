import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '@/theme/colors';
import { MAX_FONT_SCALE } from '@/theme/typography';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  maxFontScale?: number;
}

export function Tag({
  label,
  tone = 'neutral',
  icon,
  maxFontScale = MAX_FONT_SCALE,
}: TagProps): ReactElement {
  const { color, backgroundClassName } = TONES[tone];
  return (
    <View
      className={clsx('flex-row items-center gap-1 rounded-full px-2 py-0.5', backgroundClassName)}
    >
      {icon && <Icon name={icon} size={13} tone={color} />}
      <Text variant="label" tone={color} maxFontSizeMultiplier={maxFontScale} className="shrink">
        {label}
      </Text>
    </View>
  );
}
