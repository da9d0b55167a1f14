import { findNumericColumns, isTotalLabel } from './tableRows';
import { measureText } from './textMetrics';

/** A sheet or CSV file as it is displayed. Cells are formatted on demand. Row 0 is the header. */
export interface TableData {
  name: string;
  rowCount: number;
  /** One entry for each column. */
  numericColumns: boolean[];
  getText(rowIndex: number, columnIndex: number): string;
  /** Returns the cell's formula with its `=`, or null. */
  getFormula(rowIndex: number, columnIndex: number): string | null;
}

export type RowRole = 'header' | 'body' | 'total';

/** Widths come from the first rows and the last, which hold any totals. */
const HEAD_SAMPLE_SIZE = 100;
const TAIL_SAMPLE_SIZE = 10;
const MAX_MEASURED_LENGTH = 200;

export function createTextTable(rows: string[][]): TableData {
  return {
    name: '',
    rowCount: rows.length,
    numericColumns: findNumericColumns(rows),
    getText: (rowIndex, columnIndex) => rows[rowIndex]?.[columnIndex] ?? '',
    getFormula: () => null,
  };
}

export function getRowRole(table: TableData, rowIndex: number): RowRole {
  if (rowIndex === 0) return 'header';
  return isTotalLabel(table.getText(rowIndex, 0)) ? 'total' : 'body';
}

/** Returns the width in ems of the widest sampled cell of a column, in bold. */
export function measureColumn(table: TableData, columnIndex: number): number {
  let width = 0;
  for (let rowIndex = 0; rowIndex < table.rowCount; rowIndex += 1) {
    if (rowIndex === HEAD_SAMPLE_SIZE) {
      rowIndex = Math.max(rowIndex, table.rowCount - TAIL_SAMPLE_SIZE);
    }
    const text = table.getText(rowIndex, columnIndex).slice(0, MAX_MEASURED_LENGTH);
    width = Math.max(width, measureText(text));
  }
  return width;
}

/** Divides `totalWidth` among the columns. Narrow columns keep their width; wide ones share the rest. */
export function distributeColumnWidths(
  table: TableData,
  layout: { totalWidth: number; fontSize: number; cellPadding: number },
): number[] {
  const naturalWidths = table.numericColumns.map(
    (_, columnIndex) =>
      Math.max(1, measureColumn(table, columnIndex)) * layout.fontSize + 2 * layout.cellPadding,
  );
  let remainingWidth = layout.totalWidth;
  let maxWidth = Infinity;
  for (const [index, width] of [...naturalWidths].sort((a, b) => a - b).entries()) {
    const equalShare = remainingWidth / (naturalWidths.length - index);
    if (width > equalShare) {
      maxWidth = equalShare;
      remainingWidth = 0;
      break;
    }
    remainingWidth -= width;
  }
  const extraWidth = remainingWidth / naturalWidths.length;
  return naturalWidths.map((width) => Math.min(width, maxWidth) + extraWidth);
}
