import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { DATABASE_FILE_SUFFIXES, type Sqlite, type SqlValue } from '../Sqlite';

const DATABASE_NAME = 'satchel.db';

const OPEN_OPTIONS = {
  useNewConnection: true,
  // The default also finalises the statements that FTS5 owns, which FTS5 then frees a second time.
  finalizeUnusedStatementsBeforeClosing: false,
};

function getDatabaseFile(suffix = ''): File {
  // expo-sqlite's default directory on both platforms.
  return new File(Paths.document, 'SQLite', DATABASE_NAME + suffix);
}

async function queryRows(
  database: SQLiteDatabase,
  sql: string,
  params: SqlValue[],
): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
    return await result.getAllAsync();
  } finally {
    await statement.finalizeAsync();
  }
}

export function createNativeSqlite(): Sqlite {
  return {
    getUri: () => getDatabaseFile().uri,
    async moveFiles(directory) {
      const destination = new Directory(Paths.document, directory);
      destination.create({ intermediates: true, idempotent: true });
      for (const suffix of DATABASE_FILE_SUFFIXES) {
        const file = getDatabaseFile(suffix);
        if (file.exists) await file.move(new File(destination, file.name));
      }
    },
    async open() {
      const database = await openDatabaseAsync(DATABASE_NAME, OPEN_OPTIONS);
      return {
        query: (sql, params) => queryRows(database, sql, params),
        execute: (script) => database.execAsync(script),
        close: () => database.closeAsync(),
      };
    },
  };
}
