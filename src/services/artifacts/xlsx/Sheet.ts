/** An Excel error value such as `#DIV/0!`. */
export interface ErrorValue {
  error: string;
}

/** A date is its Excel serial number, with a date format. */
export type CellValue = string | number | boolean | null | ErrorValue;

export interface Cell {
  /** For a formula, its result. */
  value: CellValue;
  /** Without the leading `=`. */
  formula?: string;
  numberFormat?: string;
}

export interface Sheet {
  name: string;
  rows: Cell[][];
  columnCount: number;
}
