import type { ReactElement } from 'react';
import { G, Rect, Text as SvgText } from 'react-native-svg';

import { measureText, wrapText } from '@/services/artifacts/content/textMetrics';
import { DOCUMENT_COLORS, DOCUMENT_FONT, getChartColor } from '@/services/artifacts/documentTheme';

/** Larger than in the file, because a phone shows the slide at a third of its size. */
export const LABEL_FONT_SIZE = 18;

const SWATCH_SIZE = 14;
export const SWATCH_SPACE = 22;

interface ChartLabelProps {
  text: string;
  x: number;
  /** The middle of the line. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  maxWidth?: number;
  color?: string;
}

export function ChartLabel({
  text,
  x,
  y,
  anchor = 'middle',
  maxWidth = Infinity,
  color = DOCUMENT_COLORS.muted,
}: ChartLabelProps): ReactElement {
  const maxEms = maxWidth / LABEL_FONT_SIZE;
  const isFitting = measureText(text) <= maxEms;
  return (
    <SvgText
      x={x}
      y={y + LABEL_FONT_SIZE / 3}
      textAnchor={anchor}
      fontFamily={DOCUMENT_FONT}
      fontSize={LABEL_FONT_SIZE}
      fill={`#${color}`}
    >
      {isFitting ? text : `${wrapText(text, maxEms - 1)[0]?.trim()}…`}
    </SvgText>
  );
}

type LegendEntryProps = Pick<ChartLabelProps, 'text' | 'x' | 'y'> & {
  index: number;
  width: number;
};

export function LegendEntry({ text, x, y, index, width }: LegendEntryProps): ReactElement {
  return (
    <G>
      <Rect
        x={x}
        y={y - SWATCH_SIZE / 2}
        width={SWATCH_SIZE}
        height={SWATCH_SIZE}
        rx={3}
        fill={`#${getChartColor(index)}`}
      />
      <ChartLabel
        text={text}
        x={x + SWATCH_SPACE}
        y={y}
        anchor="start"
        maxWidth={width - SWATCH_SPACE}
        color={DOCUMENT_COLORS.ink}
      />
    </G>
  );
}
