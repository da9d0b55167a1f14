import FormulaParser, { type CellReference, type RangeReference } from 'fast-formula-parser';

import { SatchelError } from '@/types/SatchelError';

import { CONTEXT_FUNCTIONS, VALUE_FUNCTIONS } from './formulaFunctions';
import { inheritNumberFormat } from './numberFormats';
import type { Cell, CellValue, Sheet } from './Sheet';

const { FormulaError } = FormulaParser;

/** Bounds workbooks in which every row reads a long range. */
const MAX_READ_COUNT = 20_000_000;
const MAX_TEXT_LENGTH = 32_767;
const SIGNIFICANT_DIGIT_COUNT = 15;
const EXCEL_ERROR = /^#(DIV\/0!|N\/A|NUM!|REF!|VALUE!)$/;

export interface FormulaCell {
  cell: Cell;
  formula: string;
  position: CellReference;
}

/** Returns undefined for a result that a cell cannot hold. */
function convertResult(result: unknown): CellValue | undefined {
  if (result instanceof FormulaError) {
    return EXCEL_ERROR.test(result.error) ? { error: result.error } : undefined;
  }
  if (typeof result === 'number') return Number(result.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  if (typeof result === 'string') return result.length <= MAX_TEXT_LENGTH ? result : undefined;
  if (typeof result === 'boolean') return result;
  return result === null ? 0 : undefined;
}

/**
 * Computes formula cells in place. A cell whose formula is malformed or circular keeps its text.
 * The parser is not re-entrant and chains can be long, so dependencies go on an explicit stack.
 */
export class FormulaEvaluator {
  private readonly sheets: Map<string, Sheet>;
  private readonly pendingCells: Map<Cell, FormulaCell>;
  private readonly parser: FormulaParser;
  private missingInputs: FormulaCell[] = [];
  private inputFormats = new Set<string>();
  private readCount = 0;

  constructor(sheets: Sheet[], formulaCells: FormulaCell[]) {
    this.sheets = new Map(sheets.map((sheet) => [sheet.name, sheet]));
    this.pendingCells = new Map(formulaCells.map((formulaCell) => [formulaCell.cell, formulaCell]));
    this.parser = new FormulaParser({
      functions: VALUE_FUNCTIONS,
      functionsNeedContext: CONTEXT_FUNCTIONS,
      onCell: ({ sheet, row, col }) => this.readCell(this.getSheet(sheet).rows[row - 1]?.[col - 1]),
      onRange: (range) => this.readRange(range),
    });
  }

  /** Computes `target` and every formula that it depends on. */
  evaluateCell(target: FormulaCell): void {
    const stack = [target];
    const waitingCells = new Set<FormulaCell>();
    for (let current = stack.at(-1); current; current = stack.at(-1)) {
      if (!this.pendingCells.has(current.cell)) {
        stack.pop();
        continue;
      }
      waitingCells.add(current);
      const value = this.computeValue(current);
      const isCircular = this.missingInputs.some((input) => waitingCells.has(input));
      if (isCircular || this.missingInputs.length === 0) {
        this.storeValue(current, isCircular ? undefined : value);
      } else {
        for (const input of this.missingInputs.reverse()) stack.push(input);
      }
    }
  }

  private computeValue({ formula, position }: FormulaCell): CellValue | undefined {
    if (this.readCount > MAX_READ_COUNT) {
      const message = `readCount ${this.readCount} exceeds MAX_READ_COUNT ${MAX_READ_COUNT}`;
      throw new SatchelError('file_formulas_too_complex', message);
    }
    this.missingInputs = [];
    this.inputFormats = new Set();
    // The parser compares an empty cell as 0, so `A1=""` holds only after a conversion to text.
    const expression = formula.replace(/([\d)])(=|<>)""(?!")/g, '$1&""$2""');
    try {
      return convertResult(this.parser.parse(expression, position));
    } catch {
      // Malformed input makes the parser throw a FormulaError, or a RangeError while it describes one.
      return undefined;
    }
  }

  private storeValue({ cell, formula }: FormulaCell, value: CellValue | undefined): void {
    this.pendingCells.delete(cell);
    if (value === undefined) return;
    cell.value = value;
    cell.formula = formula;
    cell.numberFormat ??= inheritNumberFormat(formula, [...this.inputFormats]);
  }

  private getSheet(name: string): Sheet {
    const sheet = this.sheets.get(name);
    if (!sheet) throw new FormulaError('#REF!');
    return sheet;
  }

  private readCell(cell: Cell | undefined): unknown {
    this.readCount += 1;
    if (!cell) return null;
    const pendingCell = this.pendingCells.get(cell);
    if (pendingCell) {
      this.missingInputs.push(pendingCell);
      return 0;
    }
    const { value, numberFormat } = cell;
    if (numberFormat && typeof value === 'number') this.inputFormats.add(numberFormat);
    return typeof value === 'object' && value !== null ? new FormulaError(value.error) : value;
  }

  /** Cuts the range at the sheet's last row and column, because `B:B` has a million cells. */
  private readRange({ sheet: name, from, to }: RangeReference): unknown[][] {
    const { rows, columnCount } = this.getSheet(name);
    const rowCount = Math.max(1, Math.min(to.row, rows.length) - from.row + 1);
    const width = Math.max(1, Math.min(to.col, columnCount) - from.col + 1);
    return Array.from({ length: rowCount }, (_row, rowOffset) =>
      Array.from({ length: width }, (_cell, columnOffset) =>
        this.readCell(rows[from.row - 1 + rowOffset]?.[from.col - 1 + columnOffset]),
      ),
    );
  }
}
