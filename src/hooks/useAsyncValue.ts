import { useEffect, useState } from 'react';

import { toFailure, type Failure } from '@/types/SatchelError';

export type AsyncValue<Value> =
  | { status: 'loading' }
  | { status: 'ready'; value: Value }
  | { status: 'failed'; failure: Failure };

/**
 * Runs the memoised `load` whenever it or `revision` changes. A new `load` shows `loading` first;
 * a new `revision` keeps the previous result until the next one arrives.
 */
export function useAsyncValue<Value>(load: () => Promise<Value>, revision = 0): AsyncValue<Value> {
  const [settled, setSettled] = useState<{ load: unknown; result: AsyncValue<Value> } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const storeResult = (result: AsyncValue<Value>) => isCurrent && setSettled({ load, result });
    load().then(
      (value) => storeResult({ status: 'ready', value }),
      (error: unknown) => isCurrent && storeResult({ status: 'failed', failure: toFailure(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, revision]);

  return settled?.load === load ? settled.result : { status: 'loading' };
}
