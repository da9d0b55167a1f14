// These elements render for each delta, so they bypass NativeWind and take no `className`.
/** @jsxImportSource react */
import { useMemo, useState, type ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { getTextStyle } from '@/components/ui/getTextStyle';
import { useColors } from '@/theme/ThemeScope';
import { MAX_FONT_SCALE } from '@/theme/typography';

import { highlightCode, type CodeSegment } from './highlightCode';

function CodeLine({ segments }: { segments: CodeSegment[] }): ReactElement {
  const colors = useColors();
  const spans = segments.map(({ text, tone }, index) =>
    tone ? (
      <NativeText key={index} style={{ color: colors[tone] }}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={getTextStyle(colors, { variant: 'code' })}
    >
      {/* An empty text view has no height. */}
      {segments.some(({ text }) => text) ? spans : ' '}
    </NativeText>
  );
}

/** The renderer returns a line's previous element while its segments are equal, which React skips. */
function createLineRenderer(): (segments: CodeSegment[], lineIndex: number) => ReactElement {
  const lines: { json: string; element: ReactElement }[] = [];
  return (segments, lineIndex) => {
    const json = JSON.stringify(segments);
    if (lines[lineIndex]?.json !== json) {
      lines[lineIndex] = { json, element: <CodeLine key={lineIndex} segments={segments} /> };
    }
    return lines[lineIndex].element;
  };
}

interface HighlightedLinesProps {
  /** Empty, or text that ends with a line feed. */
  completeLines: string;
  /** The line that is still streaming, or an empty string. */
  openLine: string;
  grammar: string;
}

/** The open line is highlighted alone, so the whole block is tokenised once a line, not once a token. */
export function HighlightedLines({
  completeLines,
  openLine,
  grammar,
}: HighlightedLinesProps): ReactElement[] {
  const [renderLine] = useState(createLineRenderer);
  const completeElements = useMemo(
    () => highlightCode(completeLines, grammar).slice(0, -1).map(renderLine),
    [completeLines, grammar, renderLine],
  );
  const [openSegments] = highlightCode(openLine, grammar);
  if (openLine === '' || !openSegments) return completeElements;
  return [...completeElements, renderLine(openSegments, completeElements.length)];
}
