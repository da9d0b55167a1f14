export type SqlValue = string | number | null | Uint8Array;

/**
 * The suffixes of a database's files, in the order in which to move them. The main file is last,
 * because SQLite deletes a log that it finds without its database.
 */
export const DATABASE_FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

export interface SqliteConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  query(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs any number of statements that take no parameters. */
  execute(script: string): Promise<void>;
  close(): Promise<void>;
}

export interface Sqlite {
  /** Opens the app's one database file, and creates it if it is missing. */
  open(): Promise<SqliteConnection>;
  /** Returns the database file's URI, so that the recovery screen can share it. */
  getUri(): string;
  /** Moves the closed database's files into `directory`, which is relative to the data directory. */
  moveFiles(directory: string): Promise<void>;
}
