import { toFailure } from '@/types/SatchelError';

import type { ServiceContext } from '../ServiceContext';

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export type SyncTaskContext = Pick<ServiceContext, 'networkState' | 'onDispose'> & {
  adapters: Pick<ServiceContext['adapters'], 'lifecycle'>;
};

export interface SyncTask {
  /** Resolves once an attempt that started after this call has ended. Never rejects. */
  runTask(): Promise<void>;
}

/**
 * Runs `synchronize` on request, on reconnect and on foreground, one attempt at a time. Nothing runs
 * while offline. A failed attempt is retried with exponential backoff. `signal` aborts on disposal.
 */
export function createSyncTask(
  context: SyncTaskContext,
  synchronize: (signal: AbortSignal) => Promise<void>,
): SyncTask {
  const { networkState, adapters } = context;
  const disposal = new AbortController();
  let lastAttempt = Promise.resolve();
  let isAttemptQueued = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runAttempt(): Promise<void> {
    isAttemptQueued = false;
    clearTimeout(retryTimer);
    if (disposal.signal.aborted || !networkState.getState().isOnline) return;
    try {
      await synchronize(disposal.signal);
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
    } catch (error) {
      if (disposal.signal.aborted) return;
      // Logs anything but a SatchelError, which is the expected result of a bad connection.
      toFailure(error);
      retryTimer = setTimeout(runTask, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  function runTask(): Promise<void> {
    if (!isAttemptQueued) {
      isAttemptQueued = true;
      lastAttempt = lastAttempt.then(runAttempt);
    }
    return lastAttempt;
  }

  const unsubscribeNetwork = networkState.subscribe((state, previousState) => {
    if (state.isOnline && !previousState.isOnline) void runTask();
  });
  const unsubscribeLifecycle = adapters.lifecycle.subscribe((event) => {
    if (event === 'foreground') void runTask();
  });
  context.onDispose(() => {
    disposal.abort();
    clearTimeout(retryTimer);
    unsubscribeNetwork();
    unsubscribeLifecycle();
    // A running attempt still writes to storage, which must not be closed under it.
    return lastAttempt;
  });

  return { runTask };
}
