import type { ChildProcess } from 'node:child_process';
import type { Environment } from '../../src/config.js';
import { findFreePort, SERVER_DIRECTORY, startProcess, waitUntilHealthy } from './processes.js';

/** Runs an entry point in its own Node process and waits until it is healthy. */
export async function startServerProcess(
  nodeArguments: string[],
  environment: Environment,
  workingDirectory = SERVER_DIRECTORY,
): Promise<{ url: string; child: ChildProcess }> {
  const port = await findFreePort();
  const env = { ...process.env, ...environment, PORT: String(port) };
  const child = await startProcess(process.execPath, nodeArguments, { cwd: workingDirectory, env });
  const url = `http://127.0.0.1:${port}`;
  await waitUntilHealthy(`${url}/health`);
  return { url, child };
}
