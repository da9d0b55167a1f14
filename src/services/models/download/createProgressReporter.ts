import type { TransferProgress } from '@/types/localModel';

const REPORT_INTERVAL_MS = 500;
/** The weight of the newest sample in the moving average of the speed. */
const SPEED_SMOOTHING_FACTOR = 0.2;

/** Returns a function that takes the received byte count and reports it at a limited rate. */
export function createProgressReporter(
  initialBytes: number,
  onProgress: (progress: TransferProgress) => void,
): (receivedBytes: number) => void {
  let lastSample = { timeMs: performance.now(), receivedBytes: initialBytes };
  let bytesPerSecond: number | null = null;
  onProgress({ phase: 'receiving', receivedBytes: initialBytes, bytesPerSecond });

  return (receivedBytes) => {
    const timeMs = performance.now();
    const elapsedMs = timeMs - lastSample.timeMs;
    if (elapsedMs < REPORT_INTERVAL_MS) return;
    const speed = ((receivedBytes - lastSample.receivedBytes) * 1000) / elapsedMs;
    const average = bytesPerSecond ?? speed;
    bytesPerSecond = average + SPEED_SMOOTHING_FACTOR * (speed - average);
    lastSample = { timeMs, receivedBytes };
    onProgress({ phase: 'receiving', receivedBytes, bytesPerSecond });
  };
}
