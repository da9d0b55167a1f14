import { Mutex } from 'async-mutex';
import { drizzle } from 'drizzle-orm/sqlite-proxy';

import type { Sqlite, SqliteConnection, SqlValue } from '@/adapters/Sqlite';

import { applyMigrations, readSchemaVersion, type Migration } from './applyMigrations';
import type { Database, Session } from './Database';
import bundledMigrations from './migrations/bundle.json';
import { replaceNullCharacters } from './replaceNullCharacters';
import { runTransaction } from './runTransaction';
import { translateSqliteError } from './translateSqliteError';

function createSession(connection: SqliteConnection): Session {
  return drizzle(
    async (sql, params: SqlValue[], method) => {
      const rows = await connection.query(sql, params.map(replaceNullCharacters));
      // For `get`, Drizzle expects the row itself, and undefined when there is none.
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    // This driver reads `casing` only from its third argument.
    undefined,
    { casing: 'snake_case' },
  );
}

function createDatabase(connection: SqliteConnection, isNew: boolean): Database {
  const session = createSession(connection);
  const mutex = new Mutex();

  async function runExclusive<T>(callback: () => PromiseLike<T>): Promise<T> {
    try {
      return await mutex.runExclusive(async () => callback());
    } catch (error) {
      throw translateSqliteError(error);
    }
  }

  return {
    isNew,
    read: (callback) => runExclusive(() => callback(session)),
    transaction: (callback) =>
      runExclusive(() => runTransaction(connection, () => callback(session))),
    close: () => runExclusive(() => connection.close()),
  };
}

/**
 * Opens and migrates the database. On `disk_full`, `database_corrupt`, `database_too_new` or
 * `database_migration_failed` it closes the connection and leaves the stored data as it was.
 */
export async function openDatabase(
  sqlite: Sqlite,
  migrations: Migration[] = bundledMigrations,
): Promise<Database> {
  let connection: SqliteConnection | undefined;
  try {
    connection = await sqlite.open();
    const schemaVersion = await readSchemaVersion(connection, migrations);
    await connection.execute('PRAGMA journal_mode = WAL');
    await applyMigrations(connection, migrations, schemaVersion);
    await connection.execute('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    return createDatabase(connection, schemaVersion === 0);
  } catch (error) {
    await connection?.close();
    throw translateSqliteError(error);
  }
}
