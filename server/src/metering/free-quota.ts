import { ReplyError } from '../chat/reply-error.js';
import {
  GLOBAL_SUBJECT,
  RateLimitError,
  type RateLimiter,
  type RateLimitPermit,
} from '../rate-limits/rate-limiter.js';

/** Counts one request against the daily quotas for the server's OpenRouter key. */
export async function consumeFreeQuota(
  rateLimiter: RateLimiter,
  accountId: string,
  isImage: boolean,
): Promise<RateLimitPermit> {
  const permits: RateLimitPermit[] = [];
  async function release(): Promise<void> {
    for (const permit of permits) await permit.release();
  }

  try {
    if (isImage) {
      permits.push(await rateLimiter.consume('freeImagesPerAccount', accountId));
      permits.push(await rateLimiter.consume('freeImagesInTotal', GLOBAL_SUBJECT));
    } else {
      permits.push(await rateLimiter.consume('freeRequestsPerAccount', accountId));
    }
    return { release };
  } catch (error) {
    await release();
    if (!(error instanceof RateLimitError)) throw error;
    throw new ReplyError('daily_limit_reached', error.message, { resetAt: error.resetAt });
  }
}
