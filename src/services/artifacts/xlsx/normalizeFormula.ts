import { FUNCTION_ARITIES } from './functionArities';

/** Excel's own limit. */
const MAX_FORMULA_LENGTH = 8192;
/** Parentheses that only group. */
const GROUP_ARITY = { minCount: 1, maxCount: 1 };

const CELL = String.raw`\$?[A-Za-z]{1,2}\$?[1-9]\d{0,5}`;
const RANGE = String.raw`${CELL}:${CELL}|\$?[A-Za-z]{1,2}:\$?[A-Za-z]{1,2}`;
const SHEET = String.raw`'(?:[^']|'')+'|[\w.\u00C0-\uFFFD]+`;

/** Everything that a formula may contain. External references and defined names do not match. */
const TOKEN = new RegExp(
  [
    String.raw`(?<text>"(?:[^"]|""){0,255}")`,
    String.raw`(?<call>[A-Za-z][A-Za-z\d]*) *\(`,
    String.raw`(?:(?<sheet>${SHEET})!)?(?:(?<range>${RANGE})|(?<cell>${CELL}))(?![\w!])`,
    String.raw`(?<operator><>|<=|>=|[-+*/^&=<>%])`,
    String.raw`(?<other>\d*\.?\d+(?:[eE][+-]?\d+)?|[(),;]|TRUE|FALSE)`,
    String.raw`(?<space>\s+)`,
  ].join('|'),
  'gi',
);

/** `SUMPRODUCT(a*b)` needs array arithmetic, which the evaluator lacks; `SUMPRODUCT(a,b)` is equal. */
const RANGE_PRODUCT = new RegExp(
  String.raw`(SUMPRODUCT\((?:${RANGE})) *\* *((?:${RANGE})\))`,
  'gi',
);

/** Excel stores functions added after 2007 with a prefix. */
const PREFIXED_FUNCTION_NAMES = new Set([
  'CONCAT',
  'DAYS',
  'IFNA',
  'IFS',
  'MAXIFS',
  'MINIFS',
  'TEXTJOIN',
]);

type Token = Record<string, string | undefined>;

function formatReference(token: Token, sheetNames: ReadonlyMap<string, string>): string | null {
  const address = (token.range ?? token.cell ?? '').toUpperCase();
  if (token.sheet === undefined) return address;
  const requestedName = token.sheet.replace(/^'|'$/g, '').replace(/''/g, "'");
  const name = sheetNames.get(requestedName.toLowerCase());
  return name === undefined ? null : `'${name.replace(/'/g, "''")}'!${address}`;
}

function formatToken(token: Token, sheetNames: ReadonlyMap<string, string>): string | null {
  if (token.range ?? token.cell) return formatReference(token, sheetNames);
  if (token.call === undefined) {
    return token.text ?? token.operator ?? token.other?.toUpperCase().replace(';', ',') ?? null;
  }
  const name = token.call.toUpperCase();
  return `${PREFIXED_FUNCTION_NAMES.has(name) ? '_xlfn.' : ''}${name}(`;
}

/** A range must be a whole argument, and two operands need an operator between them. */
function isPlacementValid(token: Token, index: number, tokens: Token[]): boolean {
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  if (token.range) return !!previous && !previous.operator && !!next && !next.operator;
  const isOperand = (candidate?: Token) => !!candidate?.cell || /\w/.test(candidate?.other ?? '');
  return !(isOperand(token) && isOperand(next));
}

/** Whether every call is to an allowed function with a valid number of arguments. */
function areCallsValid(tokens: Token[]): boolean {
  const openCalls: { name?: string; separatorCount: number }[] = [];
  for (const [index, { call, other }] of tokens.entries()) {
    const current = openCalls.at(-1);
    if (call !== undefined || other === '(') openCalls.push({ name: call, separatorCount: 0 });
    if (current && (other === ',' || other === ';')) current.separatorCount += 1;
    if (other !== ')') continue;

    openCalls.pop();
    const arity = current?.name ? FUNCTION_ARITIES.get(current.name.toUpperCase()) : GROUP_ARITY;
    const argumentCount = tokens[index - 1]?.call ? 0 : (current?.separatorCount ?? 0) + 1;
    if (!current || !arity || argumentCount < arity.minCount || argumentCount > arity.maxCount)
      return false;
  }
  return openCalls.length === 0;
}

/**
 * Returns `expression` as Excel stores it, or null unless it uses only ordinary functions and
 * references inside the workbook. `sheetNames` maps lower-case requested names to legal ones.
 */
export function normalizeFormula(
  expression: string,
  sheetNames: ReadonlyMap<string, string>,
): string | null {
  if (expression.length > MAX_FORMULA_LENGTH) return null;
  const source = expression.replace(RANGE_PRODUCT, '$1,$2');
  const matches = Array.from(source.matchAll(TOKEN));
  if (matches.reduce((length, match) => length + match[0].length, 0) !== source.length) return null;

  const tokens = matches.map((match): Token => match.groups ?? {}).filter((token) => !token.space);
  // Beside semicolons, a comma is a decimal separator.
  const separators = new Set(tokens.map((token) => token.other));
  if (separators.has(';') && separators.has(',')) return null;
  if (tokens.length === 0 || !tokens.every(isPlacementValid) || !areCallsValid(tokens)) return null;

  const parts = tokens.map((token) => formatToken(token, sheetNames));
  return parts.includes(null) ? null : parts.join('');
}
