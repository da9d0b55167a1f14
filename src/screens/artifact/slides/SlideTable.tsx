import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createTextTable, getRowRole } from '@/services/artifacts/content/TableData';
import { DOCUMENT_COLORS, TABLE_ROW_FILLS } from '@/services/artifacts/documentTheme';
import { CELL_PADDING, type TableLayout } from '@/services/artifacts/pptx/SlideLayout';

import { SlideScaleContext, SlideText } from './slideElements';

export function SlideTable(layout: TableLayout): ReactElement {
  const scale = use(SlideScaleContext);
  const { rows, rowHeights, columnWidths, numericColumns, fontSize } = layout;
  const table = createTextTable(rows);
  return (
    <View>
      {rows.map((row, rowIndex) => {
        const role = getRowRole(table, rowIndex);
        return (
          <View
            key={rowIndex}
            className="flex-row items-center"
            style={{
              height: (rowHeights[rowIndex] ?? 0) * scale,
              backgroundColor: `#${TABLE_ROW_FILLS[role]}`,
              borderBottomWidth: StyleSheet.hairlineWidth,
              borderBottomColor: `#${DOCUMENT_COLORS.border}`,
            }}
          >
            {row.map((text, columnIndex) => (
              <SlideText
                key={columnIndex}
                fontSize={fontSize}
                isBold={role !== 'body'}
                color={role === 'header' ? DOCUMENT_COLORS.paper : DOCUMENT_COLORS.ink}
                style={{
                  width: (columnWidths[columnIndex] ?? 0) * scale,
                  paddingHorizontal: CELL_PADDING.horizontal * scale,
                  textAlign: numericColumns[columnIndex] ? 'right' : 'left',
                }}
              >
                {text}
              </SlideText>
            ))}
          </View>
        );
      })}
    </View>
  );
}
