import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from '@/theme/ThemeScope';
import { MAX_FONT_SCALE } from '@/theme/typography';

import { getTextStyle, type TextAppearance } from './getTextStyle';

export interface TextProps extends NativeTextProps, TextAppearance {}

/** Size, weight and colour come from props; `className` is for layout and alignment. */
export function Text({
  variant,
  tone,
  weight,
  isTabular,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={getTextStyle(colors, { variant, tone, weight, isTabular, style })}
      {...props}
    />
  );
}
