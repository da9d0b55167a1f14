import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Like Drizzle's `inArray`, but with one parameter, so that a list of any length is allowed. */
export function isInList(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
