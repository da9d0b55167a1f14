export interface Throttle {
  /** Runs the callback after the interval, unless a run is already scheduled. */
  scheduleCall(): void;
  /** Drops the scheduled run and ignores later calls of `schedule`. */
  close(): void;
}

export function createThrottle(callback: () => void, intervalMs: number): Throttle {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;
  return {
    scheduleCall() {
      if (isClosed) return;
      timer ??= setTimeout(() => {
        timer = undefined;
        callback();
      }, intervalMs);
    },
    close() {
      isClosed = true;
      clearTimeout(timer);
    },
  };
}
