import { AppError } from '@/types/AppError';

/** `resetAt` is in epoch milliseconds. The error's text names it when it is known. */
export function createLimitError(
  code: 'reply_rate_limited' | 'reply_daily_limit',
  message: string,
  resetAt: number | null,
): AppError {
  if (resetAt === null) return new AppError(code, message);
  return new AppError(`${code}_until`, message, { params: { resetAt } });
}
