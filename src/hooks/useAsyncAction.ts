import { useRef, useState } from 'react';

import { toFailure, type Failure } from '@/types/SatchelError';

export interface AsyncAction<Args extends unknown[]> {
  /** Never rejects, and does nothing while an earlier run is pending. */
  runAction(...args: Args): Promise<void>;
  isPending: boolean;
  /** Why the last run failed. */
  failure: Failure | null;
  clearFailure(): void;
}

/** Tracks the progress and the failure of an action that a control starts. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  // State lags one render behind, which would let a double tap start two runs.
  const isRunning = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    setFailure(null);
    await action(...args).catch((error: unknown) => setFailure(toFailure(error)));
    isRunning.current = false;
    setIsPending(false);
  }

  return { runAction, isPending, failure, clearFailure: () => setFailure(null) };
}
