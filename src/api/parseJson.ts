import type { z } from 'zod';

import { SatchelError } from '@/types/SatchelError';

/** Returns null if `text` is not JSON that matches `schema`. */
export function tryParseJson<Value>(schema: z.ZodType<Value>, text: string): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Parses a provider's message. The error omits `text`, which may hold the user's content. */
export function parseJson<Value>(schema: z.ZodType<Value>, text: string): Value {
  const value = tryParseJson(schema, text);
  if (value !== null) return value;
  throw new SatchelError(
    'reply_malformed',
    `text of length ${text.length} is not the expected JSON`,
  );
}
