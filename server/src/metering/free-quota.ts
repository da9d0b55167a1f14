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
  async function releasePermit(): Promise<void> {
    for (const permit of permits) await permit.releasePermit();
  }

  try {
    if (isImage) {
      permits.push(await rateLimiter.consumePermit('freeImagesPerAccount', accountId));
      permits.push(await rateLimiter.consumePermit('freeImagesInTotal', GLOBAL_SUBJECT));
    } else {
      permits.push(await rateLimiter.consumePermit('freeRequestsPerAccount', accountId));
    }
    return { releasePermit };
  } catch (error) {
    await releasePermit();
    if (!(error instanceof RateLimitError)) throw error;
    throw new ReplyError('daily_limit_reached', error.message, { resetAt: error.resetAt });
  }
}
