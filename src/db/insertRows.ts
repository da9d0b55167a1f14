import { getTableColumns, sql, type Column } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { SqlValue } from '@/adapters/Sqlite';

import type { Session } from './Database';
import { toJsonRows } from './jsonParameters';
import { replaceNullCharacters } from './replaceNullCharacters';

function encodeValue(column: Column, value: unknown): SqlValue {
  if (value === null) return null;
  // JSON escapes a null character, which hides it from the session's own replacement.
  return replaceNullCharacters(column.mapToDriverValue(value) as SqlValue);
}

/**
 * Inserts complete rows, in their order, through one JSON parameter. Drizzle's `values` builds and
 * binds a parameter for every field, which takes longer than the insertion.
 */
export async function insertRows<Table extends SQLiteTable>(
  session: Session,
  table: Table,
  rows: Table['$inferSelect'][],
): Promise<void> {
  const columns = Object.entries<Column>(getTableColumns(table));
  const tuples = rows.map((row) => columns.map(([key, column]) => encodeValue(column, row[key])));
  const fields = sql.raw(columns.map((_, index) => `tuple ->> ${index}`).join(', '));
  // Without MATERIALIZED, SQLite converts a tuple to text and back for each of its fields.
  await session.insert(table).select(sql`
    WITH tuples AS MATERIALIZED (SELECT jsonb(value) AS tuple FROM ${toJsonRows(tuples)})
    SELECT ${fields} FROM tuples`);
}
