import { useMemo } from 'react';

import { useFontScale } from '@/hooks/useFontScale';
import { measureColumn, type TableData } from '@/services/artifacts/content/TableData';

export const CELL_FONT_SIZE = 14;
export const CELL_PADDING = 12;

const MIN_COLUMN_WIDTH = 56;
/** In ems. A longer text is truncated, and a tap shows all of it. */
const MAX_TEXT_WIDTH = 16;
/** Inter's tabular digits are wider than the Arial that `measureColumn` assumes. */
const TABULAR_WIDTH_FACTOR = 1.15;
const DIGIT_WIDTH = 8;

export interface TableColumn {
  index: number;
  /** From the left edge of the first column. */
  offset: number;
  width: number;
}

export interface TableColumns {
  columns: TableColumn[];
  rowNumberWidth: number;
  totalWidth: number;
}

function measureColumns(table: TableData, viewportWidth: number, scale: number): TableColumns {
  const rowNumberWidth = String(table.rowCount).length * DIGIT_WIDTH * scale + 2 * CELL_PADDING;
  const widths = table.numericColumns.map((isNumeric, index) => {
    const factor = isNumeric ? TABULAR_WIDTH_FACTOR : 1;
    const textWidth = Math.min(MAX_TEXT_WIDTH, measureColumn(table, index) * factor);
    return Math.max(MIN_COLUMN_WIDTH, textWidth * CELL_FONT_SIZE * scale + 2 * CELL_PADDING);
  });
  const naturalWidth = widths.reduce((sum, width) => sum + width, 0);
  const stretch = Math.max(1, (viewportWidth - rowNumberWidth) / naturalWidth);

  const columns: TableColumn[] = [];
  let offset = 0;
  for (const [index, width] of widths.entries()) {
    columns.push({ index, offset, width: width * stretch });
    offset += width * stretch;
  }
  return { columns, rowNumberWidth, totalWidth: Math.floor(rowNumberWidth + offset + 0.01) };
}

/** Fits each column to its text, and stretches a narrow table to `viewportWidth`. */
export function useTableColumns(table: TableData, viewportWidth: number): TableColumns {
  const scale = useFontScale();
  return useMemo(() => measureColumns(table, viewportWidth, scale), [table, viewportWidth, scale]);
}
