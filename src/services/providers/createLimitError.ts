import { SatchelError } from '@/types/SatchelError';

/** `resetAt` is in epoch milliseconds. The error's text names it when it is known. */
export function createLimitError(
  code: 'reply_rate_limited' | 'reply_daily_limit',
  message: string,
  resetAt: number | null,
): SatchelError {
  if (resetAt === null) return new SatchelError(code, message);
  return new SatchelError(`${code}_until`, message, { params: { resetAt } });
}
