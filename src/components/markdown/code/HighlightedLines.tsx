import { memo, useMemo, type ReactElement } from 'react';
import { Text as Span } from 'react-native';
import { shallow } from 'zustand/shallow';

import { Text } from '@/components/ui/Text';
import { useColors } from '@/theme/ThemeScope';

import { highlightCode, type CodeSegment } from './highlightCode';

const CodeLine = memo(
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
  },
  (previous, next) =>
    previous.segments.length === next.segments.length &&
    previous.segments.every((segment, index) => shallow(segment, next.segments[index])),
);

function renderLine(segments: CodeSegment[], lineIndex: number): ReactElement {
  return <CodeLine key={lineIndex} segments={segments} />;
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
  const completeElements = useMemo(
    () => highlightCode(completeLines, grammar).slice(0, -1).map(renderLine),
    [completeLines, grammar],
  );
  const [openSegments] = highlightCode(openLine, grammar);
  if (openLine === '' || !openSegments) return completeElements;
  return [...completeElements, renderLine(openSegments, completeElements.length)];
}
