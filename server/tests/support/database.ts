import { randomUUID } from 'node:crypto';
import { DEFAULT_DATABASE_URL, replaceDatabaseName } from '../../dev/databases.js';

/** Returns the URL of a new database name on the PostgreSQL server of DATABASE_URL. */
export function createDatabaseUrl(prefix: string): string {
  const databaseName = `${prefix}_${randomUUID().slice(0, 8)}`;
  return replaceDatabaseName(process.env.DATABASE_URL || DEFAULT_DATABASE_URL, databaseName);
}

/** One per worker. `setup.ts` creates it for each test file and empties it for each test. */
export const TEST_DATABASE_URL = createDatabaseUrl('satchel_test');
