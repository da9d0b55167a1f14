const SECONDS_PER_MINUTE = 60;

/** Returns minutes and seconds, such as "2:05". */
export function formatDuration(totalSeconds: number): string {
  const roundedSeconds = Math.round(totalSeconds);
  const minutes = Math.floor(roundedSeconds / SECONDS_PER_MINUTE);
  return `${minutes}:${String(roundedSeconds % SECONDS_PER_MINUTE).padStart(2, '0')}`;
}
