import { parseDatabaseUrl } from '../config.js';
import { migrateDatabase } from '../db/migrate.js';
import { runCommand } from '../lib/run-command.js';

await runCommand(async () => {
  await migrateDatabase(parseDatabaseUrl(process.env));
  console.log('The database is up to date.');
});
