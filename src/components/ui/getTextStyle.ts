import type { StyleProp, TextStyle } from 'react-native';

import type { ColorRole, Colors } from '@/theme/colors';
import { FONT_FAMILIES, TEXT_STYLES, type FontWeight, type TextVariant } from '@/theme/typography';

export interface TextAppearance {
  variant?: TextVariant;
  tone?: ColorRole;
  weight?: FontWeight;
  /** Gives every digit the same width, for figures that change or align in columns. */
  isTabular?: boolean;
  style?: StyleProp<TextStyle>;
}

export function getTextStyle(
  colors: Colors,
  { variant = 'row', tone = 'ink', weight, isTabular, style }: TextAppearance,
): StyleProp<TextStyle> {
  return [
    TEXT_STYLES[variant],
    { color: colors[tone] },
    weight && { fontFamily: FONT_FAMILIES[weight] },
    isTabular && { fontVariant: ['tabular-nums'] },
    style,
  ];
}
