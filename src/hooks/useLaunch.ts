import { useEffect, useState } from 'react';

import type { Adapters } from '@/adapters/Adapters';
import { createServices, type Services } from '@/services/createServices';
import { toFailure, type Failure } from '@/types/SatchelError';

type LaunchState =
  | { status: 'loading' }
  | { status: 'ready'; services: Services }
  | { status: 'failed'; failure: Failure };

/** Creates the services for the lifetime of the calling component. */
export function useLaunch(adapters: Adapters): { state: LaunchState; retryLaunch: () => void } {
  const [state, setState] = useState<LaunchState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isCurrent = true;
    const launch = createServices(adapters).then(
      (services): LaunchState => ({ status: 'ready', services }),
      (error: unknown): LaunchState => ({ status: 'failed', failure: toFailure(error) }),
    );
    void launch.then((result) => isCurrent && setState(result));
    return () => {
      isCurrent = false;
      void launch.then((result) =>
        result.status === 'ready' ? result.services.dispose() : undefined,
      );
    };
  }, [adapters, attemptCount]);

  return { state, retryLaunch: () => setAttemptCount((count) => count + 1) };
}
