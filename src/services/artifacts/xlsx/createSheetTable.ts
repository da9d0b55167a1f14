import { format } from 'numfmt';

import type { TableData } from '../content/TableData';
import type { Cell, Sheet } from './Sheet';

function formatCell(cell: Cell | undefined, locale: string): string {
  if (!cell || cell.value === null) return '';
  const { value, numberFormat = 'General' } = cell;
  if (typeof value === 'string') return value;
  return typeof value === 'object' ? value.error : format(numberFormat, value, { locale });
}

function isNumericColumn(sheet: Sheet, columnIndex: number): boolean {
  let balance = 0;
  for (const row of sheet.rows.slice(1)) {
    const value = row[columnIndex]?.value;
    if (typeof value === 'number') balance += 1;
    if (typeof value === 'string' && value !== '') balance -= 1;
  }
  return balance > 0;
}

/** Displays a sheet as Excel does in `locale`. */
export function createSheetTable(sheet: Sheet, locale: string): TableData {
  return {
    name: sheet.name,
    rowCount: sheet.rows.length,
    numericColumns: Array.from({ length: sheet.columnCount }, (_, columnIndex) =>
      isNumericColumn(sheet, columnIndex),
    ),
    getText: (rowIndex, columnIndex) => formatCell(sheet.rows[rowIndex]?.[columnIndex], locale),
    getFormula(rowIndex, columnIndex) {
      const formula = sheet.rows[rowIndex]?.[columnIndex]?.formula;
      return formula === undefined ? null : `=${formula.replace(/_xlfn\./g, '')}`;
    },
  };
}
