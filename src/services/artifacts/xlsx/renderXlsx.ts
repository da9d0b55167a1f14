import type { Borders, CellValue, Fill, Style, Workbook, Worksheet } from 'exceljs';
import ExcelJS from 'exceljs/dist/exceljs.bare.min.js';

import { getRowRole, measureColumn, type RowRole } from '../content/TableData';
import { measureText, wrapText } from '../content/textMetrics';
import { createTimeSlicer } from '../createTimeSlicer';
import { DOCUMENT_COLORS, DOCUMENT_FONT, TABLE_ROW_FILLS } from '../documentTheme';
import { getPageSize, LETTER } from '../getPageSize';
import { createTablePreview } from '../previews';
import type { RenderedDocument, RenderOptions } from '../RenderedDocument';
import { computeSheets } from './computeSheets';
import { createSheetTable } from './createSheetTable';
import type { Cell, Sheet } from './Sheet';
import type { WorkbookContent } from './workbookSchema';

/** Excel measures a column in digits of its default font, which are about half an em wide. */
const DIGITS_PER_EM = 1.9;
const COLUMN_PADDING = 4;
const MIN_COLUMN_WIDTH = 10;
const MAX_COLUMN_WIDTH = 60;
const MAX_PORTRAIT_WIDTH = 90;
const ROW_HEIGHTS = { header: 26, body: 20, total: 22 };
const LINE_HEIGHT = 13;
const MAX_ROW_HEIGHT = 409;
const A4_PAPER_CODE = 9;

const toColor = (hex: string) => ({ argb: `FF${hex}` });
const toFill = (hex: string): Fill => ({
  type: 'pattern',
  pattern: 'solid',
  fgColor: toColor(hex),
});

const FONT = { name: DOCUMENT_FONT, size: 10, color: toColor(DOCUMENT_COLORS.ink) };
const ROW_BORDER: Partial<Borders> = {
  bottom: { style: 'thin', color: toColor(DOCUMENT_COLORS.border) },
};
const ROW_STYLES: Record<RowRole, Partial<Style>> = {
  header: {
    font: { ...FONT, bold: true, color: toColor(DOCUMENT_COLORS.paper) },
    fill: toFill(TABLE_ROW_FILLS.header),
  },
  body: { font: FONT, border: ROW_BORDER },
  total: {
    font: { ...FONT, bold: true },
    fill: toFill(TABLE_ROW_FILLS.total),
    border: { ...ROW_BORDER, top: { style: 'thin', color: toColor(DOCUMENT_COLORS.navy) } },
  },
};

/** exceljs serialises each distinct style object once, so equal styles must share one object. */
function createStyleCache() {
  const styles = new Map<string, Partial<Style>>();
  return (role: RowRole, isNumeric: boolean, isWrapped: boolean, numFmt?: string) => {
    const key = [role, isNumeric, isWrapped, numFmt].join();
    const horizontal = isNumeric ? 'right' : 'left';
    const style = styles.get(key) ?? {
      ...ROW_STYLES[role],
      numFmt,
      alignment: { horizontal, vertical: 'middle', indent: 1, wrapText: isWrapped },
    };
    styles.set(key, style);
    return style;
  };
}

function toExcelValue({ value, formula }: Cell): CellValue {
  if (formula !== undefined) return { formula, result: value } as CellValue;
  // Excel decodes `_x000A_` in text as a character, unless its underscore is itself encoded.
  if (typeof value === 'string') return value.replace(/_(?=x[\dA-F]{4}_)/gi, '_x005F_');
  return value as CellValue;
}

function countLines(text: string, columnWidth: number): number {
  const maxEms = (columnWidth - COLUMN_PADDING) / DIGITS_PER_EM;
  const isOneLine = !text.includes('\n') && measureText(text) <= maxEms;
  return isOneLine ? 1 : wrapText(text, maxEms).length;
}

function addWorksheet(
  workbook: Workbook,
  name: string,
  widths: number[],
  locale: string,
): Worksheet {
  const totalWidth = widths.reduce((sum, width) => sum + width, 0);
  const worksheet = workbook.addWorksheet(name, {
    views: [{ state: 'frozen', ySplit: 1, showGridLines: false }],
    pageSetup: {
      // Letter is the default and has no code in exceljs.
      paperSize: getPageSize(locale) === LETTER ? undefined : A4_PAPER_CODE,
      orientation: totalWidth > MAX_PORTRAIT_WIDTH ? 'landscape' : 'portrait',
      fitToPage: true,
      fitToHeight: 0,
    },
    headerFooter: { oddFooter: '&L&A&R&P / &N' },
  });
  worksheet.columns = widths.map((width) => ({ width }));
  return worksheet;
}

async function writeSheet(workbook: Workbook, sheet: Sheet, locale: string): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  const getStyle = createStyleCache();
  const table = createSheetTable(sheet, locale);
  const widths = table.numericColumns.map((_, columnIndex) => {
    const width = Math.ceil(measureColumn(table, columnIndex) * DIGITS_PER_EM) + COLUMN_PADDING;
    return Math.min(MAX_COLUMN_WIDTH, Math.max(MIN_COLUMN_WIDTH, width));
  });
  const worksheet = addWorksheet(workbook, sheet.name, widths, locale);

  for (const [rowIndex, cells] of sheet.rows.entries()) {
    const role = getRowRole(table, rowIndex);
    const row = worksheet.getRow(rowIndex + 1);
    let lineCount = 1;
    for (const [columnIndex, isNumeric] of table.numericColumns.entries()) {
      const cell = cells[columnIndex] ?? { value: null };
      const text = typeof cell.value === 'string' ? cell.value : '';
      const cellLineCount = countLines(text, widths[columnIndex] ?? MAX_COLUMN_WIDTH);
      const target = row.getCell(columnIndex + 1);
      target.value = toExcelValue(cell);
      target.style = getStyle(role, isNumeric, cellLineCount > 1, cell.numberFormat);
      lineCount = Math.max(lineCount, cellLineCount);
    }
    // Phone viewers do not fit a row to its wrapped text.
    row.height = Math.min(MAX_ROW_HEIGHT, ROW_HEIGHTS[role] + (lineCount - 1) * LINE_HEIGHT);
    await yieldIfDue();
  }
}

export async function renderXlsx(
  content: WorkbookContent,
  { locale }: RenderOptions,
): Promise<RenderedDocument> {
  const sheets = await computeSheets(content);
  const workbook = new ExcelJS.Workbook();
  workbook.creator = 'Satchel';
  workbook.lastModifiedBy = 'Satchel';
  workbook.calcProperties.fullCalcOnLoad = true;
  for (const sheet of sheets) await writeSheet(workbook, sheet, locale);

  const firstSheet = sheets.find((sheet) => sheet.columnCount > 0);
  if (!firstSheet) throw new RangeError('content.sheets has no cell');
  return {
    bytes: new Uint8Array(await workbook.xlsx.writeBuffer()),
    preview: createTablePreview(createSheetTable(firstSheet, locale)),
  };
}
