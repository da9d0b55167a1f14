import { userInfo } from 'node:os';
import { ConfigError } from '../src/config.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { ensureDatabase } from './databases.js';

function formatInstructions(error: unknown): string {
  // A refused connection to both IPv4 and IPv6 is an AggregateError with an empty message.
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
  return `Could not use PostgreSQL: ${cause instanceof Error ? cause.message : String(cause)}

  1. Start PostgreSQL.
       Linux:  sudo systemctl start postgresql
       macOS:  brew services start postgresql
  2. Give your user a role that can create databases (Homebrew already does).
       sudo -u postgres createuser --createdb ${userInfo().username}
  3. For another server, set DATABASE_URL in .env.
       DATABASE_URL=postgresql://user:password@localhost:5432/satchel_dev

Then run the command again.`;
}

/** Creates the database if it is missing and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await ensureDatabase(databaseUrl);
  } catch (error) {
    throw new ConfigError(formatInstructions(error));
  }
  await migrateDatabase(databaseUrl);
}
