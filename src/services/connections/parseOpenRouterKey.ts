const INVISIBLE_PATTERN = /[\s\u200b-\u200f\u2060]/g;
const KEY_PATTERN = /^sk-or-[\w-]{4,}$/;

/** Returns the key without the whitespace and zero-width characters of a paste, or null. */
export function parseOpenRouterKey(input: string): string | null {
  const key = input.replace(INVISIBLE_PATTERN, '');
  return KEY_PATTERN.test(key) ? key : null;
}
