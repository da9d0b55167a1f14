import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { getClientConfig } from './database.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Safe to call from several instances at once: an advisory lock serialises them. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client(getClientConfig(databaseUrl));
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('satchel_migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}
