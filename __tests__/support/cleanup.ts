import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];

/** Registers a function that runs after the current test, in reverse order of registration. */
export function registerCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

/** Jest calls this after each test. A script that uses the test helpers calls it before it exits. */
export async function runCleanups(): Promise<void> {
  const cleanup = cleanups.pop();
  if (!cleanup) return;
  try {
    await cleanup();
  } finally {
    await runCleanups();
  }
}

/** Creates a directory that is deleted after the current test. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'satchel-test-'));
  registerCleanup(() => rmSync(directory, { recursive: true, force: true, maxRetries: 3 }));
  return directory;
}
