import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { onTestFinished, vi } from 'vitest';
import { listenOnPort } from '../../src/lib/listen-on-port.js';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'satchel-server-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnPort(server, '127.0.0.1', 0);
  await new Promise((resolve) => server.close(resolve));
  return port;
}

export async function stopProcess(child: ChildProcess, signal: NodeJS.Signals): Promise<void> {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill(signal);
  await once(child, 'exit');
}

/** Starts a process that receives `stopSignal` when the test finishes. */
export async function startProcess(
  command: string,
  commandArguments: string[],
  options: SpawnOptions,
  stopSignal: NodeJS.Signals = 'SIGTERM',
): Promise<ChildProcess> {
  const child = spawn(command, commandArguments, { stdio: 'ignore', ...options });
  await once(child, 'spawn');
  onTestFinished(() => stopProcess(child, stopSignal));
  return child;
}

export function waitUntilHealthy(url: string): Promise<void> {
  async function checkHealth(): Promise<void> {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`GET ${url} responded with status ${response.status}`);
  }
  return vi.waitFor(checkHealth, { timeout: 45_000, interval: 50 });
}
