import { existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { Database } from 'node-sqlite3-wasm';

import {
  DATABASE_FILE_SUFFIXES,
  type Sqlite,
  type SqliteConnection,
  type SqlValue,
} from '@/adapters/Sqlite';

import { resolveInside } from './resolveInside';

export interface NodeSqlite extends Sqlite {
  filePath: string;
  isOpen(): boolean;
  /** Closes the open connection, as the end of the app's process would. */
  dispose(): void;
}

/**
 * node-sqlite3-wasm returns rows as objects, which drops columns that share a name. SQLite gives
 * the columns of a subquery distinct names.
 */
function withDistinctColumnNames(sql: string): string {
  return /^\s*select\b/i.test(sql) ? `SELECT * FROM (${sql.replace(/;\s*$/, '')})` : sql;
}

function createConnection(database: Database): SqliteConnection {
  return {
    async query(sql, params) {
      const rows = database.all(withDistinctColumnNames(sql), params);
      return rows.map((row) => Object.values(row) as SqlValue[]);
    },
    async execute(script) {
      database.exec(script);
    },
    async close() {
      if (database.isOpen) database.close();
    },
  };
}

/** SQLite on a real file. One connection is open at a time: `open` closes the previous one. */
export function createNodeSqlite(filePath: string, dataDirectory: string): NodeSqlite {
  let database: Database | null = null;

  function dispose(): void {
    if (database?.isOpen) database.close();
  }

  return {
    filePath,
    isOpen: () => database?.isOpen ?? false,
    dispose,
    getUri: () => pathToFileURL(filePath).href,
    async moveFiles(directory) {
      const destination = resolveInside(dataDirectory, directory);
      mkdirSync(destination, { recursive: true });
      for (const suffix of DATABASE_FILE_SUFFIXES) {
        const source = filePath + suffix;
        if (existsSync(source)) renameSync(source, path.join(destination, path.basename(source)));
      }
    },
    async open() {
      dispose();
      // The library's lock is a directory, which a killed process leaves behind.
      rmSync(`${filePath}.lock`, { recursive: true, force: true });
      database = new Database(filePath);
      // This build has no shared memory, so WAL requires the exclusive locking mode.
      database.exec('PRAGMA locking_mode = EXCLUSIVE');
      return createConnection(database);
    },
  };
}
