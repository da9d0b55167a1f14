import type { Cell, CellValue, Worksheet } from 'exceljs';
import ExcelJS from 'exceljs/dist/exceljs.bare.min.js';
import Papa from 'papaparse';

import { openOfficePackage } from './officePackage';
import { findMainPart } from './readRelationships';

// ExcelJS throws on the charts, tables and comments of some writers, and expands a validation or
// a merged range cell by cell. None of them holds cell values.
const IGNORED_PART_NAME = /^xl\/(drawings|media|tables|comments|worksheets\/_rels)/;
const IGNORED_ELEMENTS = [
  'conditionalFormatting',
  'dataValidations',
  'drawing',
  'extLst',
  'hyperlinks',
  'mergeCells',
  'picture',
  'tableParts',
];

/** Excel stores a time of day as a moment on this date. */
const TIME_ONLY_DATE = '1899-12-30';
/** Excel's own precision. Further digits are binary rounding error. */
const SIGNIFICANT_DIGIT_COUNT = 15;

function formatDate(value: Date): string {
  const roundedToSeconds = new Date(Math.round(value.getTime() / 1000) * 1000);
  const [date = '', time = ''] = roundedToSeconds.toISOString().split(/[T.]/);
  if (date === TIME_ONLY_DATE) return time;
  return time === '00:00:00' ? date : `${date} ${time}`;
}

function formatValue(value: CellValue): string {
  if (typeof value === 'number') return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  if (value instanceof Date) return formatDate(value);
  if (value === null || typeof value !== 'object') return String(value ?? '');
  if ('richText' in value) return value.richText.map((run) => run.text).join('');
  return 'error' in value ? value.error : '';
}

/** A formula gives its saved result, or its own text if the file has none. */
function formatCell(cell: Cell): string {
  if (cell.type !== ExcelJS.ValueType.Formula) return formatValue(cell.value);
  return cell.result === undefined ? `=${cell.formula}` : formatValue(cell.result);
}

function formatSheet(sheet: Worksheet): string {
  const lines: string[] = [];
  sheet.eachRow((row) => {
    const cells: string[] = [];
    row.eachCell((cell, columnNumber) => {
      cells[columnNumber - 1] = formatCell(cell);
    });
    lines.push(Papa.unparse([cells]));
  });
  return lines.length > 0 ? `## Sheet: ${sheet.name}\n${lines.join('\n')}` : '';
}

/** Returns each sheet that has values as CSV under its name, with unformatted numbers and ISO dates. */
export async function readXlsx(bytes: Uint8Array, fileName: string): Promise<string> {
  const archive = await openOfficePackage(bytes, fileName);
  await findMainPart(archive, 'xl');
  archive.file(IGNORED_PART_NAME).forEach((entry) => archive.remove(entry.name));

  const workbook = new ExcelJS.Workbook();
  const cellParts = await archive.generateAsync({ type: 'arraybuffer' });
  await workbook.xlsx.load(cellParts, { ignoreNodes: IGNORED_ELEMENTS });
  return workbook.worksheets.map(formatSheet).filter(Boolean).join('\n\n');
}
