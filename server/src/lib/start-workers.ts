import cluster, { type Address, type Worker } from 'node:cluster';
import { once } from 'node:events';
import { closeOnSignal } from './run-command.js';

async function stopWorker(worker: Worker): Promise<void> {
  if (worker.isDead()) return;
  worker.process.kill('SIGTERM');
  await once(worker, 'exit');
}

/**
 * Runs the entry point again in `workerCount` processes, and resolves with their shared port when
 * all of them listen. SIGINT and SIGTERM shut them down. When one exits by itself, the others shut
 * down and this process exits with status 1, so that the supervisor sees the failure.
 */
export async function startWorkers(workerCount: number): Promise<number> {
  const workers = Array.from({ length: workerCount }, () => cluster.fork());
  let isStopping = false;

  async function stopWorkers(): Promise<void> {
    isStopping = true;
    await Promise.all(workers.map(stopWorker));
  }

  closeOnSignal(stopWorkers);
  cluster.on('exit', (worker, status, signal) => {
    if (isStopping) return;
    console.error(`Worker ${worker.id} exited with ${signal ?? `status ${status}`}`);
    void stopWorkers().then(() => process.exit(1));
  });

  const events = await Promise.all(workers.map((worker) => once(worker, 'listening')));
  const [[{ port }]] = events as [[Address]];
  return port;
}
