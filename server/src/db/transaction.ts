import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import type { Database, Transaction } from './database.js';

const transactionByClient = new WeakMap<pg.PoolClient, Transaction>();

/**
 * Use this in place of `db.transaction`, which does not release its client when BEGIN fails and
 * so drains the pool during a PostgreSQL restart. A connection always passes the same `tx`, so
 * that `cacheStatement` can reuse its statements.
 */
export async function runTransaction<Result>(
  db: Database,
  action: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    const tx = transactionByClient.get(client) ?? drizzle({ client, casing: 'snake_case' });
    transactionByClient.set(client, tx);
    // Drizzle issues BEGIN, COMMIT and ROLLBACK on `client`, which `tx` queries too.
    return await tx.transaction(() => action(tx));
  } finally {
    client.release();
  }
}
