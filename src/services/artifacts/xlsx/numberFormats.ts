import { DATE_FORMAT } from './parseCell';
import type { Cell, Sheet } from './Sheet';

export const TEXT_FORMAT = '@';

const RATIO_FORMAT = '0.00##';

const NAMED_FORMATS = new Map([
  ['text', TEXT_FORMAT],
  ['@', TEXT_FORMAT],
  ['integer', '#,##0'],
  ['decimal', '#,##0.00'],
  ['currency', '#,##0.00'],
  ['usd', '"$"#,##0.00'],
  ['eur', '"€"#,##0.00'],
  ['gbp', '"£"#,##0.00'],
  ['percent', '0.0%'],
  ['percentage', '0.0%'],
  ['date', DATE_FORMAT],
]);

const NUMBER_CODE = /^([$€£¥₹]|[A-Z]{3} )?((?:#,##)?0(?:\.0{1,6})?%?)( ?[$€£¥₹]| [A-Z]{3})?$/;
const DATE_CODE = /^(?:d{1,2}|m{1,4}|yy|yyyy)(?:[-/. ](?:d{1,2}|m{1,4}|yy|yyyy)){1,2}$/;
const DATE_FORMULA = /^(?:(?:DATE|EDATE|EOMONTH|TODAY|WORKDAY)\([^()]*\))(?:[+-]\d+)?$/;
const DATE_OFFSET_FORMULA = /^(?:\$?[A-Z]+\$?\d+(?:[+-]\d+)?|(?:MIN|MAX)\([^()]*\))$/;
/** These formulas do not keep the unit of their inputs. */
const UNITLESS_FORMULA = /\/ *[$'A-Z(]|COUNT|IRR|LEN|MATCH|NPER|RANK|RATE/;

/** Accepts a format's name or a plain Excel code. Excel refuses a file with a malformed code. */
export function resolveNumberFormat(format: string): string | undefined {
  const lowerCaseFormat = format.toLowerCase();
  if (DATE_CODE.test(lowerCaseFormat)) return lowerCaseFormat;
  const match = NUMBER_CODE.exec(format.replace(/;.*|"/g, ''));
  if (!match) return NAMED_FORMATS.get(lowerCaseFormat);
  const [, prefix = '', digits, suffix = ''] = match;
  return `${prefix && `"${prefix}"`}${digits}${suffix && `"${suffix}"`}`;
}

/** Returns the format that a formula takes from the cells that it reads, as it would in Excel. */
export function inheritNumberFormat(formula: string, inputFormats: string[]): string | undefined {
  if (DATE_FORMULA.test(formula)) return DATE_FORMAT;
  if (UNITLESS_FORMULA.test(formula)) return undefined;
  const amountFormat = inputFormats.find((format) => format.includes('#,##0'));
  if (amountFormat) return amountFormat;
  const [firstFormat = ''] = inputFormats;
  if (DATE_CODE.test(firstFormat))
    return DATE_OFFSET_FORMULA.test(formula) ? firstFormat : undefined;
  return firstFormat.endsWith('%') && !formula.includes('*') ? firstFormat : undefined;
}

function hasAtMostTwoDecimals(value: number): boolean {
  return Number.isInteger(value) || Number(value.toFixed(2)) === value;
}

function formatColumn(cells: (Cell & { value: number })[]): void {
  // A column that takes part in no formula may hold years or postal codes, so it gets no grouping.
  const wholePart = cells.some((cell) => cell.formula) ? '#,##0' : '0';
  const literals = cells.filter((cell) => !cell.formula).map((cell) => cell.value);
  const hasFractions = !(literals.length > 0 ? literals : cells.map((cell) => cell.value)).every(
    Number.isInteger,
  );
  if (!literals.every(hasAtMostTwoDecimals)) return;
  const decimalFormat = `${wholePart}.00`;
  for (const cell of cells) {
    // A computed ratio or rate needs more than two decimals.
    const isRatio = Math.abs(cell.value) < 1 && !hasAtMostTwoDecimals(cell.value);
    const hasDecimals = hasFractions || !Number.isInteger(cell.value);
    if (isRatio) cell.numberFormat = RATIO_FORMAT;
    else cell.numberFormat = hasDecimals ? decimalFormat : wholePart;
  }
}

/** Gives the unformatted numbers of each column equal decimals, without hiding a typed digit. */
export function applyDefaultFormats(sheet: Sheet): void {
  const bodyRows = sheet.rows.slice(1);
  for (let columnIndex = 0; columnIndex < sheet.columnCount; columnIndex += 1) {
    formatColumn(
      bodyRows
        .map((row) => row[columnIndex])
        .filter(
          (cell): cell is Cell & { value: number } =>
            typeof cell?.value === 'number' && !cell.numberFormat,
        ),
    );
  }
}
