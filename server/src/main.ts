import { parseConfig } from './config.js';
import { migrateDatabase } from './db/migrate.js';
import { closeOnSignal, runCommand } from './lib/run-command.js';
import { startServer } from './start-server.js';

await runCommand(async () => {
  const config = parseConfig(process.env);
  await migrateDatabase(config.DATABASE_URL);
  const server = await startServer(config);
  closeOnSignal(() => server.close());
  server.context.logger.info({ host: config.HOST, port: server.port }, 'listening');
});
