import type { SqlValue } from '@/adapters/Sqlite';

/** Drivers bind text as a C string, which would drop everything after a null character. */
export function replaceNullCharacters(value: SqlValue): SqlValue {
  return typeof value === 'string' ? value.replaceAll('\0', '\uFFFD') : value;
}
