import * as formulajs from '@formulajs/formulajs';
import FormulaParser, { type FormulaContext, type FunctionArgument } from 'fast-formula-parser';

import { MS_PER_DAY, UNIX_EPOCH_SERIAL } from './parseCell';
import { selectByCriteria } from './selectByCriteria';

const { FormulaError } = FormulaParser;

type Implementation = (...values: never[]) => unknown;

function getNumbers(range: unknown): number[] {
  return [range].flat(2).filter((value) => typeof value === 'number');
}

/** Excel skips the text and the empty cells of a range; formulajs counts them as zero. */
function skipNonNumbers(implementation: Implementation): Implementation {
  return (...values: unknown[]) =>
    implementation(
      ...(values.map((value) => (Array.isArray(value) ? getNumbers(value) : value)) as never[]),
    );
}

function aggregateByCriteria(aggregate: (numbers: number[]) => unknown) {
  return (range: unknown, ...conditions: unknown[]) =>
    aggregate(getNumbers(selectByCriteria(range, conditions)));
}

function countByCriteria(...conditions: unknown[]): number {
  return selectByCriteria(conditions[0], conditions).length;
}

/** 31 January plus one month is 28 February; both libraries overflow into March. */
function addMonths(serial: number, monthCount: number): number {
  const date = new Date((serial - UNIX_EPOCH_SERIAL) * MS_PER_DAY);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth() + Math.trunc(monthCount)];
  const timeMs = Math.min(Date.UTC(year, month, date.getUTCDate()), Date.UTC(year, month + 1, 0));
  return timeMs / MS_PER_DAY + UNIX_EPOCH_SERIAL;
}

const sumByCriteria = aggregateByCriteria(formulajs.SUM);
const averageByCriteria = aggregateByCriteria(formulajs.AVERAGE);

/** The functions that the parser lacks, or in which it differs from Excel. */
const IMPLEMENTATIONS: Record<string, Implementation> = {
  AVERAGEIFS: averageByCriteria,
  COUNTA: formulajs.COUNTA,
  COUNTBLANK: formulajs.COUNTBLANK,
  COUNTIF: countByCriteria,
  COUNTIFS: countByCriteria,
  EDATE: addMonths,
  FV: formulajs.FV,
  IPMT: formulajs.IPMT,
  IRR: skipNonNumbers(formulajs.IRR),
  LARGE: skipNonNumbers(formulajs.LARGE),
  MATCH: formulajs.MATCH,
  MAX: skipNonNumbers(formulajs.MAX),
  MAXIFS: aggregateByCriteria(formulajs.MAX),
  MEDIAN: skipNonNumbers(formulajs.MEDIAN),
  MIN: skipNonNumbers(formulajs.MIN),
  MINIFS: aggregateByCriteria(formulajs.MIN),
  NPER: formulajs.NPER,
  NPV: skipNonNumbers(formulajs.NPV),
  PMT: formulajs.PMT,
  PPMT: formulajs.PPMT,
  PV: formulajs.PV,
  RANK: skipNonNumbers(formulajs.RANK.EQ),
  RATE: formulajs.RATE,
  ROUND: formulajs.ROUND,
  ROUNDDOWN: formulajs.ROUNDDOWN,
  ROUNDUP: formulajs.ROUNDUP,
  SMALL: skipNonNumbers(formulajs.SMALL),
  STDEV: skipNonNumbers(formulajs.STDEV.S),
  SUBSTITUTE: formulajs.SUBSTITUTE,
  SUMIFS: sumByCriteria,
  TEXTJOIN: formulajs.TEXTJOIN,
  TRIM: formulajs.TRIM,
  UPPER: formulajs.UPPER,
};

function callImplementation(implementation: Implementation, values: unknown[]): unknown {
  const inputError = values.flat(2).find((value) => value instanceof FormulaError);
  if (inputError) return inputError;
  const result = implementation(...(values as never[]));
  return result instanceof Error ? new FormulaError(result.message) : result;
}

function createSingleCriterionFunction(implementation: Implementation) {
  return (context: FormulaContext, range: unknown, criterion: unknown, target: unknown = range) =>
    callImplementation(
      implementation,
      [target, range, criterion].map((value) => context.retrieveRef(value)),
    );
}

export const VALUE_FUNCTIONS = Object.fromEntries(
  Object.entries(IMPLEMENTATIONS).map(([name, implementation]) => [
    name,
    (...parameters: FunctionArgument[]) =>
      callImplementation(
        implementation,
        parameters.map(({ value }) => value),
      ),
  ]),
);

/** The parser passes references to these, not values. */
export const CONTEXT_FUNCTIONS = {
  // The parser's own IF fails when the branch that is not taken holds an error.
  IF(
    context: FormulaContext,
    test: unknown,
    whenTrue: unknown,
    whenFalse: unknown = false,
  ): unknown {
    const condition = context.retrieveRef(test);
    if (condition instanceof FormulaError) return condition;
    return context.retrieveRef(condition ? whenTrue : whenFalse) ?? 0;
  },
  SUMIF: createSingleCriterionFunction(sumByCriteria),
  AVERAGEIF: createSingleCriterionFunction(averageByCriteria),
};
