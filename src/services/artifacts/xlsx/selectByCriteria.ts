type Predicate = (value: unknown) => boolean;

const CRITERION = /^(<>|<=|>=|<|>|=)?([\s\S]*)$/;
const COMPARISONS: Partial<Record<string, (left: number, right: number) => boolean>> = {
  '<': (left, right) => left < right,
  '<=': (left, right) => left <= right,
  '>': (left, right) => left > right,
  '>=': (left, right) => left >= right,
};

/** Matches in linear passes, where a regular expression with many wildcards would backtrack. */
function matchesWildcards(text: string, segments: RegExp[]): boolean {
  let offset = 0;
  return segments.every((segment) => {
    segment.lastIndex = offset;
    const isFound = segment.test(text);
    offset = segment.lastIndex;
    return isFound;
  });
}

function createEqualityPredicate(operand: string): Predicate {
  const segments = operand.split('*').map((segment, index, all) => {
    const pattern = segment.replace(/[.+^${}()|[\]\\]/g, '\\$&').replace(/\?/g, '.');
    return new RegExp(
      `${index === 0 ? '^' : ''}${pattern}${index === all.length - 1 ? '$' : ''}`,
      'gi',
    );
  });
  const number = operand === '' ? Number.NaN : Number(operand);
  return (value) => {
    if (typeof value === 'number') return value === number;
    return value === null ? operand === '' : matchesWildcards(String(value), segments);
  };
}

function createPredicate(criterion: unknown): Predicate {
  const [, operator = '=', operand = ''] = CRITERION.exec(String(criterion ?? 0)) ?? [];
  const compare = COMPARISONS[operator];
  if (compare) return (value) => typeof value === 'number' && compare(value, Number(operand));
  const isEqual = createEqualityPredicate(operand);
  return operator === '<>' ? (value) => !isEqual(value) : isEqual;
}

/**
 * Returns the cells of `range` that meet every pair of a range and a criterion in `conditions`.
 * As in Excel, and unlike in both formula libraries, text ignores case and may have `*` and `?`.
 */
export function selectByCriteria(range: unknown, conditions: unknown[]): unknown[] {
  if (conditions.length % 2 !== 0) {
    throw new RangeError(`conditions.length ${conditions.length} is odd`);
  }
  const tests = Array.from({ length: conditions.length / 2 }, (_, index) => ({
    cells: [conditions[2 * index]].flat(2),
    predicate: createPredicate(conditions[2 * index + 1]),
  }));
  return [range]
    .flat(2)
    .filter((_, index) => tests.every(({ cells, predicate }) => predicate(cells[index] ?? null)));
}
