import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { useColors } from '@/theme/ThemeScope';
import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type FontWeight,
  type TextVariant,
} from '@/theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ColorRole;
  weight?: FontWeight;
  /** Gives every digit the same width, for figures that change or align in columns. */
  isTabular?: boolean;
}

/** Size, weight and colour come from props; `className` is for layout and alignment. */
export function Text({
  variant = 'row',
  tone = 'ink',
  weight,
  isTabular,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: colors[tone] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
