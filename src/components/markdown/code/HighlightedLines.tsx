import { useMemo, useState, type ReactElement } from 'react';
import { Text as Span } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useColors } from '@/theme/ThemeScope';

import { highlightCode, type CodeSegment } from './highlightCode';

function CodeLine({ segments }: { segments: CodeSegment[] }): ReactElement {
  const colors = useColors();
  const spans = segments.map(({ text, tone }, index) =>
    tone ? (
      <Span key={index} style={{ color: colors[tone] }}>
        {text}
      </Span>
    ) : (
      text
    ),
  );
  // An empty text view has no height.
  return <Text variant="code">{segments.some(({ text }) => text) ? spans : ' '}</Text>;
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
