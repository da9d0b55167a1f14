import { existsSync } from 'node:fs';
import { ConfigError } from '../config.js';

/** Runs an entry point with `.env` loaded. A failure is printed and exits with status 1. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  try {
    if (existsSync('.env')) process.loadEnvFile();
    await main();
  } catch (error) {
    console.error(error instanceof ConfigError ? error.message : error);
    process.exit(1);
  }
}

/** Calls `close` once, on the first SIGINT or SIGTERM, and then exits. */
export function closeOnSignal(close: () => Promise<void>): void {
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      closing ??= close().then(() => process.exit(0));
    });
  }
}
