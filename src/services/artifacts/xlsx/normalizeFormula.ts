import { FUNCTION_ARITIES } from './functionArities';

/** Excel's own limit. */
const MAX_FORMULA_LENGTH = 8192;
/** Parentheses that only group. */
const GROUP_ARITY = { minCount: 1, maxCount: 1 };

const CELL = String.raw`\$?[A-Za-z]{1,2}\$?[1-9]\d{0,5}`;
const RANGE = String.raw`${CELL}:${CELL}|\$?[A-Za-z]{1,2}:\$?[A-Za-z]{1,2}`;
const SHEET = String.raw`'(?:[^']|'')+'|[\w.\u00C0-\uFFFD]+`;

/**
 * Everything that a formula may contain. External references and defined names do not match. The
 * groups are the fields of `Token`, in order; named groups would allocate a dictionary per match.
 */
const TOKEN = new RegExp(
  [
    String.raw`("(?:[^"]|""){0,255}")`,
    String.raw`([A-Za-z][A-Za-z\d]*) *\(`,
    String.raw`(?:(${SHEET})!)?(?:(${RANGE})|(${CELL}))(?![\w!])`,
    String.raw`(<>|<=|>=|[-+*/^&=<>%])`,
    String.raw`(\d*\.?\d+(?:[eE][+-]?\d+)?|[(),;]|TRUE|FALSE)`,
    String.raw`\s+`,
  ].join('|'),
  'iy',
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

interface Token {
  text?: string;
  call?: string;
  sheet?: string;
  range?: string;
  cell?: string;
  operator?: string;
  other?: string;
}

/** Skips whitespace. Returns null if any part of `source` is not a token. */
function tokenizeFormula(source: string): Token[] | null {
  const tokens: Token[] = [];
  TOKEN.lastIndex = 0;
  while (TOKEN.lastIndex < source.length) {
    const match = TOKEN.exec(source);
    if (!match) return null;
    const [matchedText, text, call, sheet, range, cell, operator, other] = match;
    if (matchedText.trim() !== '') tokens.push({ text, call, sheet, range, cell, operator, other });
  }
  return tokens;
}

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

function isOperand(token: Token | undefined): boolean {
  return !!token?.cell || /\w/.test(token?.other ?? '');
}

/** A range must be a whole argument, and two operands need an operator between them. */
function isPlacementValid(token: Token, index: number, tokens: Token[]): boolean {
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  if (token.range) return !!previous && !previous.operator && !!next && !next.operator;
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
  const tokens = tokenizeFormula(expression.replace(RANGE_PRODUCT, '$1,$2'));
  if (!tokens) return null;

  // Beside semicolons, a comma is a decimal separator.
  const separators = new Set(tokens.map((token) => token.other));
  if (separators.has(';') && separators.has(',')) return null;
  if (tokens.length === 0 || !tokens.every(isPlacementValid) || !areCallsValid(tokens)) return null;

  const parts = tokens.map((token) => formatToken(token, sheetNames));
  return parts.includes(null) ? null : parts.join('');
}
