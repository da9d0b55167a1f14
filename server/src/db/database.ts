import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { resolveConnectionUrl } from './connection-url.js';

const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & { $client: pg.Pool };
/** One pooled connection, between BEGIN and COMMIT. See `runTransaction`. */
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };
export type Executor = Database | Transaction;

export function getClientConfig(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: resolveConnectionUrl(databaseUrl),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  };
}

export function createDatabase(databaseUrl: string, poolSize: number, logger: Logger): Database {
  const pool = new pg.Pool({ ...getClientConfig(databaseUrl), max: poolSize });

  // An unhandled `error` event ends the process. The pool listens only on its idle clients.
  const logError = (error: Error) => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));

  return drizzle({ client: pool, casing: 'snake_case' });
}

/** For a statement that returns exactly one row, such as an insert with `returning()`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected 1 row, received 0');
  return row;
}
