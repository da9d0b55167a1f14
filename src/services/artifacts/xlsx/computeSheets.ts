import { getColumnCount } from '../content/tableRows';
import { createTimeSlicer } from '../createTimeSlicer';
import { createSheetNames } from './createSheetNames';
import { FormulaEvaluator, type FormulaCell } from './FormulaEvaluator';
import { normalizeFormula } from './normalizeFormula';
import { applyDefaultFormats, resolveNumberFormat, TEXT_FORMAT } from './numberFormats';
import { DATE_FORMAT, parseCell } from './parseCell';
import type { Cell, Sheet } from './Sheet';
import type { CellContent, WorkbookContent } from './workbookSchema';

function createCell(content: CellContent, columnFormat: string | undefined): Cell {
  if (columnFormat === TEXT_FORMAT && typeof content === 'string') return { value: content };
  const cell = parseCell(content);
  if (!columnFormat || columnFormat === TEXT_FORMAT) return cell;
  // A typed percentage or date keeps its kind in a column of amounts.
  const isSameKind =
    !cell.numberFormat ||
    (cell.numberFormat.endsWith('%') === columnFormat.endsWith('%') &&
      (cell.numberFormat === DATE_FORMAT) === /^[dmy]/.test(columnFormat));
  return isSameKind ? { value: cell.value, numberFormat: columnFormat } : cell;
}

function findFormulaCells(
  sheet: Sheet,
  rowIndex: number,
  sheetNames: ReadonlyMap<string, string>,
): FormulaCell[] {
  const formulaCells: FormulaCell[] = [];
  sheet.rows[rowIndex]?.forEach((cell, columnIndex) => {
    if (typeof cell.value !== 'string' || !cell.value.startsWith('=')) return;
    const formula = normalizeFormula(cell.value.slice(1), sheetNames);
    const position = { sheet: sheet.name, row: rowIndex + 1, col: columnIndex + 1 };
    if (formula !== null) formulaCells.push({ cell, formula, position });
  });
  return formulaCells;
}

/** Types every cell and computes every formula. The file and the viewer both show this result. */
export async function computeSheets(content: WorkbookContent): Promise<Sheet[]> {
  const yieldIfDue = createTimeSlicer();
  const names = createSheetNames(content.sheets.map((sheet) => sheet.name));
  const sheetNames = new Map(names.map((name) => [name.toLowerCase(), name]));
  for (const [index, name] of names.entries()) {
    const requestedName = content.sheets[index]?.name.toLowerCase() ?? '';
    if (!sheetNames.has(requestedName)) sheetNames.set(requestedName, name);
  }

  const sheets: Sheet[] = [];
  const formulaCells: FormulaCell[] = [];
  for (const [index, { rows, formats = [] }] of content.sheets.entries()) {
    const columnFormats = formats.map(resolveNumberFormat);
    const sheet: Sheet = { name: names[index] ?? '', rows: [], columnCount: getColumnCount(rows) };
    for (const [rowIndex, row] of rows.entries()) {
      const rowFormats = rowIndex === 0 ? [] : columnFormats;
      sheet.rows.push(row.map((cell, columnIndex) => createCell(cell, rowFormats[columnIndex])));
      formulaCells.push(...findFormulaCells(sheet, rowIndex, sheetNames));
      await yieldIfDue();
    }
    sheets.push(sheet);
  }

  const evaluator = new FormulaEvaluator(sheets, formulaCells);
  for (const formulaCell of formulaCells) {
    evaluator.evaluateCell(formulaCell);
    await yieldIfDue();
  }
  sheets.forEach(applyDefaultFormats);
  return sheets;
}
