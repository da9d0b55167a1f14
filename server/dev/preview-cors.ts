import { cors } from 'hono/cors';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** Lets the browser preview, on any loopback port, read responses. */
export const previewCors = cors({
  origin: (origin) => (LOOPBACK_ORIGIN_PATTERN.test(origin) ? origin : null),
  exposeHeaders: ['ETag', 'Retry-After', 'X-RateLimit-Reset'],
});
