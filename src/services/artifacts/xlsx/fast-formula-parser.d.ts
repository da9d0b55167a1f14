/** The package ships no types. These cover the parts in use. */
declare module 'fast-formula-parser' {
  /** `row` and `col` start at 1. */
  export interface CellReference {
    sheet: string;
    row: number;
    col: number;
  }

  export interface RangeReference {
    sheet: string;
    from: { row: number; col: number };
    to: { row: number; col: number };
  }

  export interface FunctionArgument {
    value: unknown;
  }

  export interface FormulaContext {
    retrieveRef(valueOrReference: unknown): unknown;
  }

  class FormulaError extends Error {
    constructor(error: string);
    readonly error: string;
  }

  export default class FormulaParser {
    static FormulaError: typeof FormulaError;
    constructor(options: {
      functions: Record<string, (...parameters: FunctionArgument[]) => unknown>;
      functionsNeedContext: Record<string, (context: FormulaContext, ...rest: never[]) => unknown>;
      onCell(reference: CellReference): unknown;
      onRange(reference: RangeReference): unknown[][];
    });
    /** Throws for a syntax error. */
    parse(formula: string, position: CellReference): unknown;
  }
}
