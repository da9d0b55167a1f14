import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { useColors, useScheme } from '@/theme/ThemeScope';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_STYLES } from '@/theme/typography';

export interface TextInputProps extends NativeTextInputProps {
  /** The accessible name. */
  label: string;
  ref?: Ref<NativeTextInput>;
}

/** A themed input with no frame. Its container shows the focus. */
export function TextInput({ label, style, ...props }: TextInputProps): ReactElement {
  const colors = useColors();
  return (
    <NativeTextInput
      aria-label={label}
      keyboardAppearance={useScheme()}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.primary}
      style={[
        {
          color: colors.ink,
          fontFamily: FONT_FAMILIES.regular,
          fontSize: TEXT_STYLES.message.fontSize,
          outlineStyle: 'solid',
          outlineWidth: 0,
        },
        style,
      ]}
      {...props}
    />
  );
}
