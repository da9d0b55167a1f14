import { useEffect, useState } from 'react';

const MS_PER_SECOND = 1000;

/** Returns the whole seconds left until `endAt` (epoch milliseconds). Remount to restart it. */
export function useCountdown(endAt: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const remainingSeconds = Math.max(0, Math.ceil((endAt - nowMs) / MS_PER_SECOND));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNowMs(Date.now()), MS_PER_SECOND);
    return () => clearInterval(timer);
  }, [isRunning]);

  return remainingSeconds;
}
