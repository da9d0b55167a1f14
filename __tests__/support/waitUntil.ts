import { setTimeout as sleep } from 'node:timers/promises';

export const WAIT_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 5;

type Falsy = false | null | undefined | 0 | '';

/** Polls until `getValue` returns a truthy value, and returns it. It also works with fake timers. */
export async function waitUntil<T>(
  getValue: () => T | Falsy | Promise<T | Falsy>,
  timeoutMs = WAIT_TIMEOUT_MS,
): Promise<T> {
  const deadline = process.uptime() + timeoutMs / 1000;
  while (process.uptime() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition was not met within ${timeoutMs} ms: ${getValue}`);
}
