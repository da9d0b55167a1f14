import JSON5 from 'json5';
import type { z } from 'zod';

export type Fields = Record<string, unknown>;

const CODE_FENCE = /^(```|~~~)[^\n]*\n([\s\S]*?)\n\1/m;
const DOUBLE_QUOTED_STRING = /"[^"\\]*(?:\\[\s\S][^"\\]*)*"/g;

export function isFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns the body of the first code fence that is outside double quotes, or else all of `text`. */
export function extractFencedCode(text: string): string {
  const match = CODE_FENCE.exec(text);
  const isQuoted = text.slice(0, match?.index ?? 0).split('"').length % 2 === 0;
  return match && !isQuoted ? (match[2] ?? '') : text;
}

/** Removes a code fence only if it encloses all of `text`. */
export function removeEnclosingFence(text: string): string {
  const trimmedText = text.trim();
  const match = CODE_FENCE.exec(trimmedText);
  return match?.[0] === trimmedText ? (match[2] ?? '').trim() : trimmedText;
}

export function isJsonLike(text: string): boolean {
  return /^(\{|\[\s*[[{"'])/.test(removeEnclosingFence(text));
}

/** Accepts JSON5 and raw line breaks in strings. Truncated text throws; it is never completed. */
function parseLooseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return JSON5.parse(
      text.replace(DOUBLE_QUOTED_STRING, (literal) => literal.replace(/\r?\n/g, '\\n')),
    );
  }
}

/** Parses `value` if it is a string, and reports a syntax error as an issue of `context`. */
export function decodeJson(value: unknown, context: z.RefinementCtx): unknown {
  if (typeof value !== 'string') return value;
  try {
    return parseLooseJson(removeEnclosingFence(value));
  } catch (error) {
    const reason = error instanceof Error ? error.message.replace('JSON5: ', '') : '';
    context.addIssue({ code: 'custom', message: `not complete, valid JSON (${reason})` });
    return value;
  }
}

/** Drops null fields, and fills each missing field from the first of its aliases that is present. */
export function normalizeFields(value: unknown, aliases: Record<string, string[]>): unknown {
  if (!isFields(value)) return value;
  const fields = Object.fromEntries(Object.entries(value).filter(([, field]) => field !== null));
  for (const [name, aliasNames] of Object.entries(aliases)) {
    const presentName = [name, ...aliasNames].find((candidate) => candidate in fields);
    if (presentName) fields[name] = fields[presentName];
  }
  return fields;
}
