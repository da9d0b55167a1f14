import {
  AlignmentType,
  BorderStyle,
  ShadingType,
  Table,
  TableBorders,
  TableCell,
  TableLayoutType,
  TableRow,
  VerticalAlignTable,
  WidthType,
} from 'docx';

import { createTextTable, distributeColumnWidths, getRowRole } from '../content/TableData';
import { DOCUMENT_COLORS, TABLE_ROW_FILLS } from '../documentTheme';
import { createParagraph } from './createParagraph';
import { TABLE_FONT_POINTS, TWIPS_PER_POINT } from './docxStyles';

const CELL_MARGINS = { top: 90, bottom: 90, left: 120, right: 120 };
const ROW_BORDER = { style: BorderStyle.SINGLE, size: 4, color: DOCUMENT_COLORS.border };
const PARAGRAPH_STYLES = { header: 'TableHeading', body: 'TableText', total: 'TableTotal' };

/** Creates a table that fills `widthTwips` and repeats its header on each page. */
export function createTable(rows: string[][], widthTwips: number): Table {
  const table = createTextTable(rows);
  const columnWidths = distributeColumnWidths(table, {
    totalWidth: widthTwips,
    fontSize: TABLE_FONT_POINTS * TWIPS_PER_POINT,
    cellPadding: CELL_MARGINS.left,
  }).map(Math.floor);

  const tableRows = rows.map((row, rowIndex) => {
    const role = getRowRole(table, rowIndex);
    const cells = row.map((text, columnIndex) => {
      const alignment = table.numericColumns[columnIndex] ? AlignmentType.RIGHT : undefined;
      return new TableCell({
        width: { size: columnWidths[columnIndex] ?? 0, type: WidthType.DXA },
        verticalAlign: VerticalAlignTable.CENTER,
        shading: { type: ShadingType.CLEAR, fill: TABLE_ROW_FILLS[role] },
        children: [createParagraph(text, { style: PARAGRAPH_STYLES[role], alignment })],
      });
    });
    return new TableRow({ children: cells, tableHeader: role === 'header' || undefined });
  });

  return new Table({
    rows: tableRows,
    columnWidths,
    width: { size: widthTwips, type: WidthType.DXA },
    layout: TableLayoutType.FIXED,
    margins: CELL_MARGINS,
    borders: { ...TableBorders.NONE, bottom: ROW_BORDER, insideHorizontal: ROW_BORDER },
  });
}
