import { DrizzleQueryError } from 'drizzle-orm';

import { SatchelError } from '@/types/SatchelError';

// Every driver passes on the text of sqlite3_errmsg, but none exposes the result code.
const DISK_FULL_PATTERN = /database or disk is full/;
const CORRUPTION_PATTERN =
  /disk image is malformed|file is not a database|malformed database schema/;

/** Returns a SatchelError for the SQLite failures that a user can act on, and other errors unchanged. */
export function translateSqliteError(error: unknown): unknown {
  // Drizzle's wrapper quotes the statement's parameters, which must stay out of logs.
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (cause instanceof SatchelError) return cause;

  const description = String(cause);
  if (DISK_FULL_PATTERN.test(description))
    return new SatchelError('disk_full', description, { cause });
  if (CORRUPTION_PATTERN.test(description)) {
    return new SatchelError('database_corrupt', description, { cause });
  }
  return cause;
}
