import { use, type ReactElement } from 'react';
import { Text as Span, View } from 'react-native';

import { isRightToLeft } from '@/services/artifacts/content/textMetrics';
import { DOCUMENT_COLORS } from '@/services/artifacts/documentTheme';
import { parseInlineText } from '@/services/artifacts/markdown/parseInlineText';
import {
  BULLET_GAP,
  BULLET_INDENT,
  type BulletsLayout,
} from '@/services/artifacts/pptx/SlideLayout';

import { SlideBox, SlideScaleContext, SlideText } from './slideElements';

function renderSpans(text: string): ReactElement[] {
  return parseInlineText(text).map((span, index) => (
    <Span
      key={index}
      style={[
        span.isBold && { fontWeight: '700' },
        span.isItalic && { fontStyle: 'italic' },
        span.isStruck && { textDecorationLine: 'line-through' },
      ]}
    >
      {span.text}
    </Span>
  ));
}

export function SlideBullets({ frame, items, fontSize }: BulletsLayout): ReactElement {
  const scale = use(SlideScaleContext);
  const indent = BULLET_INDENT * scale;
  return (
    <SlideBox frame={frame}>
      {items.map(({ text, level }, index) => {
        const color = level === 0 ? DOCUMENT_COLORS.ink : DOCUMENT_COLORS.muted;
        return (
          <View
            key={index}
            style={{
              flexDirection: isRightToLeft(text) ? 'row-reverse' : 'row',
              marginLeft: level * indent,
              marginBottom: BULLET_GAP * fontSize * scale,
            }}
          >
            <SlideText fontSize={fontSize} color={color} style={{ width: indent }}>
              {level === 0 ? '•' : '–'}
            </SlideText>
            <SlideText fontSize={fontSize} color={color} style={{ flexShrink: 1 }}>
              {renderSpans(text)}
            </SlideText>
          </View>
        );
      })}
    </SlideBox>
  );
}
