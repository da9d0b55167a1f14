import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import type { Database, Transaction } from './database.js';

const databaseByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();

/**
 * Use this in place of `db.transaction`, which does not release its client when BEGIN fails and
 * so drains the pool during a PostgreSQL restart.
 */
export async function runTransaction<Result>(
  db: Database,
  action: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    const clientDatabase =
      databaseByClient.get(client) ?? drizzle({ client, casing: 'snake_case' });
    databaseByClient.set(client, clientDatabase);
    return await clientDatabase.transaction(action);
  } finally {
    client.release();
  }
}
