export const DEFAULT_TIMEOUTS = {
  /** From the socket's opening to its `auth` frame. */
  socketAuthMs: 10_000,
  /** Between pings. A socket that misses one pong is terminated. */
  heartbeatIntervalMs: 30_000,
  /** Between two events of an upstream stream. */
  upstreamIdleMs: 60_000,
  /** The shortest pause between two reads of an upstream stream. The deltas of a read share a frame. */
  deltaIntervalMs: 80,
  mediaDeadlineMs: 5 * 60_000,
  mediaProgressIntervalMs: 10_000,
  /** A reservation that is not renewed expires after this long. */
  reservationLifetimeMs: 90_000,
  reservationRenewalIntervalMs: 30_000,
  databaseRetryDelayMs: 1000,
  smppResponseMs: 5000,
  smppEnquireIntervalMs: 30_000,
  /** The first delay before a reconnection or a repeated submission. Later ones double. */
  smppRetryDelayMs: 500,
  maintenanceIntervalMs: 60_000,
  /** How long a shutdown waits for replies to settle and connections to close. */
  shutdownMs: 10_000,
};

export type Timeouts = typeof DEFAULT_TIMEOUTS;
