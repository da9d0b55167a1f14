import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';
import { shallow } from 'zustand/shallow';

import { Card } from '@/components/ui/Card';
import { useFontScale } from '@/hooks/useFontScale';
import type { Colors } from '@/theme/colors';
import { useColors } from '@/theme/ThemeScope';

import { HorizontalScroll } from './HorizontalScroll';
import { getNodeText, type MarkdownNode } from './parser/MarkdownNode';
import { renderInlineContent } from './renderInlineContent';

const CHARACTER_WIDTH = 8;
const CELL_PADDING = 12;
const MAX_COLUMN_CHARACTER_COUNT = 27;
/** Widths move in steps, so that a column does not shift with every streamed character. */
const CHARACTER_COUNT_STEP = 3;
const ALIGNMENTS: Partial<Record<string, TextStyle>> = {
  'text-align:center': { textAlign: 'center' },
  'text-align:right': { textAlign: 'right' },
};

/** React Native has no table layout, so each column's width is estimated from its longest cell. */
function estimateColumnWidths(rows: MarkdownNode[], fontScale: number): number[] {
  const characterCounts: number[] = [];
  for (const cell of rows.flatMap((row) => row.children)) {
    const characterCount = Math.min(getNodeText(cell).length, MAX_COLUMN_CHARACTER_COUNT);
    characterCounts[cell.index] = Math.max(characterCounts[cell.index] ?? 1, characterCount);
  }
  return characterCounts.map((characterCount) => {
    const roundedCount = Math.ceil(characterCount / CHARACTER_COUNT_STEP) * CHARACTER_COUNT_STEP;
    return (roundedCount + 1) * CHARACTER_WIDTH * fontScale + 2 * CELL_PADDING;
  });
}

function renderCell(node: MarkdownNode, colors: Colors, width: number | undefined): ReactElement {
  const isHeader = node.type === 'th';
  return renderInlineContent(node, colors, {
    role: isHeader ? 'columnheader' : 'cell',
    variant: isHeader ? 'caption' : 'row',
    weight: isHeader ? 'semibold' : undefined,
    tone: isHeader ? 'secondary' : 'ink',
    style: [
      { width, flexGrow: width, paddingHorizontal: CELL_PADDING, paddingVertical: 9 },
      ALIGNMENTS[node.attributes.style],
    ],
  });
}

interface RowProps {
  node: MarkdownNode;
  columnWidths: number[];
}

const Row = memo(
  function Row({ node, columnWidths }: RowProps): ReactElement {
    const colors = useColors();
    const isHeader = node.children[0]?.type === 'th';
    return (
      <View
        role="row"
        className={clsx('flex-row', isHeader ? 'bg-inset' : 'border-t border-border')}
      >
        {node.children.map((cell) => renderCell(cell, colors, columnWidths[cell.index]))}
      </View>
    );
  },
  (previous, next) =>
    previous.node === next.node && shallow(previous.columnWidths, next.columnWidths),
);

export function Table({ node }: { node: MarkdownNode }): ReactElement {
  const fontScale = useFontScale();
  const rows = node.children.flatMap((section) => section.children);
  const columnWidths = estimateColumnWidths(rows, fontScale);
  return (
    <Card>
      <HorizontalScroll>
        <View role="table" className="grow">
          {rows.map((row, rowIndex) => (
            <Row key={rowIndex} node={row} columnWidths={columnWidths} />
          ))}
        </View>
      </HorizontalScroll>
    </Card>
  );
}
