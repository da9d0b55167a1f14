import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { View, type TextStyle, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { DOCUMENT_FONT } from '@/services/artifacts/documentTheme';
import { LINE_HEIGHT, type Frame } from '@/services/artifacts/pptx/SlideLayout';

/** Screen points per slide point. */
export const SlideScaleContext = createContext(1);

interface SlideBoxProps {
  frame: Frame;
  /** Hex digits. */
  color?: string;
  justifyContent?: ViewStyle['justifyContent'];
  children?: ReactNode;
}

export function SlideBox({ frame, color, justifyContent, children }: SlideBoxProps): ReactElement {
  const scale = use(SlideScaleContext);
  const style: ViewStyle = {
    position: 'absolute',
    left: frame.x * scale,
    top: frame.y * scale,
    width: frame.width * scale,
    height: frame.height * scale,
    backgroundColor: color && `#${color}`,
    justifyContent,
  };
  return <View style={style}>{children}</View>;
}

interface SlideTextProps {
  fontSize: number;
  /** Hex digits. */
  color: string;
  isBold?: boolean;
  style?: TextStyle;
  children: ReactNode;
}

/** Text that scales with its slide. The outline is the view that follows the user's text size. */
export function SlideText({
  fontSize,
  color,
  isBold,
  style,
  children,
}: SlideTextProps): ReactElement {
  const size = fontSize * use(SlideScaleContext);
  const textStyle: TextStyle = {
    fontFamily: DOCUMENT_FONT,
    fontWeight: isBold ? '700' : '400',
    fontSize: size,
    lineHeight: size * LINE_HEIGHT,
    color: `#${color}`,
  };
  return (
    <Text allowFontScaling={false} style={[textStyle, style]}>
      {children}
    </Text>
  );
}
