import cluster from 'node:cluster';
import { parseConfig, type Config } from './config.js';
import { migrateDatabase } from './db/migrate.js';
import { closeOnSignal, runCommand } from './lib/run-command.js';
import { startWorkers } from './lib/start-workers.js';
import { createLogger } from './logger.js';
import { startServer } from './start-server.js';

/** Serves in this process and returns the port. The workers divide DATABASE_POOL_SIZE. */
async function runWorker(config: Config): Promise<number> {
  const poolSize = Math.ceil(config.DATABASE_POOL_SIZE / config.WORKER_COUNT);
  const server = await startServer({ ...config, DATABASE_POOL_SIZE: poolSize });
  closeOnSignal(() => server.close());
  return server.port;
}

await runCommand(async () => {
  const config = parseConfig(process.env);
  if (cluster.isWorker) return void (await runWorker(config));

  const { HOST: host, WORKER_COUNT: workerCount } = config;
  await migrateDatabase(config.DATABASE_URL);
  const port = await (workerCount === 1 ? runWorker(config) : startWorkers(workerCount));
  createLogger(config.LOG_LEVEL).info({ host, port, workerCount }, 'listening');
});
