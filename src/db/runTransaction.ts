import type { SqliteConnection } from '@/adapters/Sqlite';

async function rollBackTransaction(connection: SqliteConnection): Promise<void> {
  try {
    await connection.execute('ROLLBACK');
  } catch (error) {
    // SQLite rolls back by itself after a full disk or an I/O error.
    if (!String(error).includes('no transaction is active')) throw error;
  }
}

/** Unlike Drizzle's transaction, this keeps the original error when SQLite has already rolled back. */
export async function runTransaction<T>(
  connection: SqliteConnection,
  callback: () => PromiseLike<T>,
): Promise<T> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await callback();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    await rollBackTransaction(connection);
    throw error;
  }
}
