import * as formulajs from '@formulajs/formulajs';
import FormulaParser, { type FormulaContext, type FunctionArgument } from 'fast-formula-parser';

const { FormulaError } = FormulaParser;

/** Evaluated by the parser itself. */
const PARSER_FUNCTION_NAMES =
  `ABS AND AVERAGE CEILING COLUMN CONCAT CONCATENATE COUNT DATE DATEDIF DAY
  DAYS EDATE EOMONTH EXP FALSE FLOOR HLOOKUP IFERROR IFNA IFS INDEX INT ISBLANK ISERROR ISNUMBER
  ISTEXT LEFT LEN LN LOG LOG10 LOWER MID MOD MONTH NETWORKDAYS NOT OR PI POWER PRODUCT PROPER RIGHT
  ROW SQRT SUM SUMPRODUCT TEXT TODAY TRIM TRUE VLOOKUP WEEKDAY WORKDAY YEAR`.split(/\s+/);

/** The parser lacks these, or differs from Excel. */
const LIBRARY_FUNCTIONS: Record<string, (...values: never[]) => unknown> = {
  AVERAGEIFS: formulajs.AVERAGEIFS,
  COUNTA: formulajs.COUNTA,
  COUNTBLANK: formulajs.COUNTBLANK,
  COUNTIF: formulajs.COUNTIF,
  COUNTIFS: formulajs.COUNTIFS,
  FV: formulajs.FV,
  IPMT: formulajs.IPMT,
  IRR: formulajs.IRR,
  LARGE: formulajs.LARGE,
  MATCH: formulajs.MATCH,
  MAX: formulajs.MAX,
  MAXIFS: formulajs.MAXIFS,
  MEDIAN: formulajs.MEDIAN,
  MIN: formulajs.MIN,
  MINIFS: formulajs.MINIFS,
  NPER: formulajs.NPER,
  NPV: formulajs.NPV,
  PMT: formulajs.PMT,
  PPMT: formulajs.PPMT,
  PV: formulajs.PV,
  RANK: formulajs.RANK.EQ,
  RATE: formulajs.RATE,
  ROUND: formulajs.ROUND,
  ROUNDDOWN: formulajs.ROUNDDOWN,
  ROUNDUP: formulajs.ROUNDUP,
  SMALL: formulajs.SMALL,
  STDEV: formulajs.STDEV.S,
  SUBSTITUTE: formulajs.SUBSTITUTE,
  SUMIFS: formulajs.SUMIFS,
  TEXTJOIN: formulajs.TEXTJOIN,
  UPPER: formulajs.UPPER,
};

function callLibraryFunction(implementation: (...values: never[]) => unknown, values: unknown[]) {
  const inputError = values.flat(2).find((value) => value instanceof FormulaError);
  if (inputError) return inputError;
  const result = implementation(...(values as never[]));
  return result instanceof Error ? new FormulaError(result.message) : result;
}

/** The parser passes references to these, not values. */
export const CONTEXT_FUNCTIONS = {
  // The parser's own IF fails when the branch that is not taken holds an error.
  IF(context: FormulaContext, test: unknown, whenTrue: unknown, whenFalse: unknown = false) {
    const condition = context.retrieveRef(test);
    if (condition instanceof FormulaError) return condition;
    return context.retrieveRef(condition ? whenTrue : whenFalse) ?? 0;
  },
  SUMIF(context: FormulaContext, range: unknown, criteria: unknown, sumRange: unknown = range) {
    const values = [sumRange, range, criteria].map((value) => context.retrieveRef(value));
    return callLibraryFunction(formulajs.SUMIFS, values);
  },
  AVERAGEIF(context: FormulaContext, range: unknown, criteria: unknown, mean: unknown = range) {
    const values = [mean, range, criteria].map((value) => context.retrieveRef(value));
    return callLibraryFunction(formulajs.AVERAGEIFS, values);
  },
};

export const VALUE_FUNCTIONS = Object.fromEntries(
  Object.entries(LIBRARY_FUNCTIONS).map(([name, implementation]) => [
    name,
    (...parameters: FunctionArgument[]) =>
      callLibraryFunction(
        implementation,
        parameters.map((parameter) => parameter.value),
      ),
  ]),
);

/** The only functions that a formula may call. None reads anything outside the workbook. */
export const ALLOWED_FUNCTION_NAMES: ReadonlySet<string> = new Set([
  ...PARSER_FUNCTION_NAMES,
  ...Object.keys(LIBRARY_FUNCTIONS),
  ...Object.keys(CONTEXT_FUNCTIONS),
]);
