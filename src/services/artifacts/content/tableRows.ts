import { z } from 'zod';

import { assertCellCount } from '../limits';
import { isFields, normalizeFields, type Fields } from './looseInput';
import { textSchema } from './textSchema';

/** A number with an optional sign, currency, grouping, magnitude suffix or percent sign. */
const NUMERIC_TEXT = /^[(+\-−]?[$€£¥₹]?\s?-?\d[\d,.\s]*(?:[kKMB]?\s?[$€£¥₹%]?)\)?$/;
const EMPTY_CELL = /^[-–—]?$/;

export function getColumnCount(rows: readonly (readonly unknown[])[]): number {
  return rows.reduce((columnCount, row) => Math.max(columnCount, row.length), 0);
}

/** Counts the cells of the rectangle that encloses `rows`. */
export function getCellCount(rows: readonly (readonly unknown[])[]): number {
  return rows.length * getColumnCount(rows);
}

export function padRows(rows: string[][]): string[][] {
  assertCellCount(getCellCount(rows));
  const columnCount = getColumnCount(rows);
  return rows.map((row) =>
    row.length === columnCount ? row : row.concat(Array<string>(columnCount - row.length).fill('')),
  );
}

function isNumericText(text: string): boolean {
  const plainText = text.replaceAll('*', '');
  return plainText.length < 32 && NUMERIC_TEXT.test(plainText);
}

/** Returns, for each column, whether it holds only numbers below the header. They align right. */
export function findNumericColumns(rows: string[][]): boolean[] {
  return Array.from({ length: getColumnCount(rows) }, (_, columnIndex) => {
    const isBlank = (row: string[], rowIndex: number) =>
      rowIndex === 0 || EMPTY_CELL.test(row[columnIndex] ?? '');
    const isNumeric = (row: string[], rowIndex: number) =>
      isBlank(row, rowIndex) || isNumericText(row[columnIndex] ?? '');
    return !rows.every(isBlank) && rows.every(isNumeric);
  });
}

/** Whether a row's label marks it as a sum of the rows above, in the app's languages. */
export function isTotalLabel(label: string): boolean {
  return /^\**((grand|sub|sous)[ -]?)?totale?s?\b/i.test(label);
}

function convertRecords(records: Fields[]): unknown[][] {
  const names = [...new Set(records.flatMap((record) => Object.keys(record)))];
  assertCellCount(names.length * records.length);
  return [names, ...records.map((record) => names.map((name) => record[name] ?? null))];
}

/** Converts `{headers, rows}` and lists of records to an array of rows with the header first. */
export function normalizeRows(value: unknown): unknown {
  const table = normalizeFields(value, { rows: ['data'], headers: ['header', 'columns'] });
  const rows = isFields(table) ? table.rows : table;
  if (!Array.isArray(rows)) return rows;
  if (rows.length > 0 && rows.every(isFields)) return convertRecords(rows);

  const headers = isFields(table) ? table.headers : undefined;
  const hasHeaders = Array.isArray(headers) && headers.every((name) => !isFields(name));
  const isRepeated = JSON.stringify(headers) === JSON.stringify(rows[0]);
  return hasHeaders && headers.length > 0 && !isRepeated ? [headers, ...rows] : rows;
}

/** A rectangular table of text whose first row is the header. */
export const textTableSchema = z.preprocess(
  normalizeRows,
  z
    .array(z.array(textSchema))
    .refine((rows) => getCellCount(rows) > 0, 'must have at least one cell')
    .transform(padRows),
);
