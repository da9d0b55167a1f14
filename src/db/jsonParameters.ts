import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** A table with one row for each item, in the column `value`. It takes one parameter at any length. */
export function toJsonRows(items: readonly unknown[]): SQL {
  return sql`json_each(${JSON.stringify(items)})`;
}

/** Like Drizzle's `inArray`, without SQLite's limit on the number of parameters. */
export function isInList(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} IN (SELECT value FROM ${toJsonRows(values)})`;
}
