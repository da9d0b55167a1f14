import { getTableColumns, sql, type Column } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Session } from './Database';
import { toJsonRows } from './jsonParameters';

function encodeValue(column: Column, value: unknown): unknown {
  const driverValue = value === null ? null : column.mapToDriverValue(value);
  // JSON escapes a null character, which hides it from the session's own replacement.
  return typeof driverValue === 'string' ? driverValue.replaceAll('\0', '\uFFFD') : driverValue;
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
