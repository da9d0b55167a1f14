import { createTextTable, distributeColumnWidths } from '../content/TableData';
import { wrapText } from '../content/textMetrics';
import { CELL_PADDING, LINE_HEIGHT, type Frame, type TableLayout } from './SlideLayout';
import { splitIntoPages } from './splitIntoPages';

const FONT_SIZES = [18, 16, 14, 12];
const CONTINUED_FONT_SIZES = [14, 12, 10, 8, 6, 4];
/** A short table spreads its rows up to this height. */
const COMFORTABLE_ROW_HEIGHT = 48;

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function measureTable(rows: string[][], frame: Frame, fontSize: number): TableLayout {
  const table = createTextTable(rows);
  const cellPadding = CELL_PADDING.horizontal;
  const columnWidths = distributeColumnWidths(table, {
    totalWidth: frame.width,
    fontSize,
    cellPadding,
  });
  const rowHeights = rows.map((row) => {
    const lineCounts = row.map((text, columnIndex) => {
      // Half a point absorbs rounding when a column is exactly as wide as its text.
      const width = (columnWidths[columnIndex] ?? 0) - 2 * cellPadding + 0.5;
      return wrapText(text, width / fontSize).length;
    });
    return Math.max(...lineCounts) * LINE_HEIGHT * fontSize + 2 * CELL_PADDING.vertical;
  });
  const { numericColumns } = table;
  return { type: 'table', frame, rows, numericColumns, columnWidths, rowHeights, fontSize };
}

/** Returns the table at the largest size that fits `frame`, or null if none does. */
export function fitTable(rows: string[][], frame: Frame): TableLayout | null {
  for (const fontSize of FONT_SIZES) {
    const layout = measureTable(rows, frame, fontSize);
    const spareHeight = (frame.height - sumValues(layout.rowHeights)) / rows.length;
    if (spareHeight < 0) continue;
    const rowHeights = layout.rowHeights.map((height) =>
      Math.max(height, Math.min(height + spareHeight, COMFORTABLE_ROW_HEIGHT)),
    );
    return { ...layout, rowHeights };
  }
  return null;
}

function splitTable(layout: TableLayout): TableLayout[] {
  const { rows, rowHeights, frame } = layout;
  const [headerHeight = 0] = rowHeights;
  const getHeight = (rowIndex: number) => rowHeights[rowIndex] ?? 0;
  const bodyIndexes = [...rows.keys()].slice(1);
  const pages = splitIntoPages(bodyIndexes, getHeight, frame.height - headerHeight);
  return (pages.length > 0 ? pages : [[]]).map((rowIndexes) => ({
    ...layout,
    rows: [0, ...rowIndexes].map((rowIndex) => rows[rowIndex] ?? []),
    rowHeights: [0, ...rowIndexes].map(getHeight),
  }));
}

/** Lays a table out on as many slides as it needs, with its header on each. */
export function layoutTable(rows: string[][], frame: Frame): TableLayout[] {
  const fitted = fitTable(rows, frame);
  if (fitted) return [fitted];
  let pages: TableLayout[] = [];
  for (const fontSize of CONTINUED_FONT_SIZES) {
    pages = splitTable(measureTable(rows, frame, fontSize));
    if (pages.every((page) => sumValues(page.rowHeights) <= frame.height)) break;
  }
  return pages;
}
