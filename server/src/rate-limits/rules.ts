import type { Config } from '../config.js';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 3600;
const DAY_SECONDS = 86_400;

export interface RateLimitRule {
  limit: number;
  /** Windows are fixed and aligned to the epoch, so a daily one resets at 00:00 UTC. */
  windowSeconds: number;
}

export function createRateLimitRules(config: Config) {
  const multiplier = config.IP_LIMIT_MULTIPLIER;
  return {
    magicLinksPerAddress: { limit: 5, windowSeconds: 15 * MINUTE_SECONDS },
    magicLinksPerIp: { limit: 30 * multiplier, windowSeconds: HOUR_SECONDS },
    signInAttemptsPerIp: { limit: 60 * multiplier, windowSeconds: 15 * MINUTE_SECONDS },
    passwordFailuresPerAddress: { limit: 10, windowSeconds: 15 * MINUTE_SECONDS },
    passwordChangesPerAccount: { limit: 10, windowSeconds: HOUR_SECONDS },
    newAccountsPerIp: { limit: 10 * multiplier, windowSeconds: DAY_SECONDS },
    pairingCodesPerAccount: { limit: 20, windowSeconds: HOUR_SECONDS },
    pairingCodesPerIp: { limit: 60 * multiplier, windowSeconds: HOUR_SECONDS },
    pairingClaimsPerIp: { limit: 20 * multiplier, windowSeconds: 15 * MINUTE_SECONDS },
    usageUploadsPerAccount: { limit: 120, windowSeconds: MINUTE_SECONDS },
    receiptsPerAccount: { limit: 120, windowSeconds: HOUR_SECONDS },
    freeRequestsPerAccount: { limit: config.FREE_DAILY_REQUEST_LIMIT, windowSeconds: DAY_SECONDS },
    freeImagesPerAccount: { limit: config.FREE_DAILY_IMAGE_LIMIT, windowSeconds: DAY_SECONDS },
    freeImagesInTotal: { limit: config.FREE_DAILY_IMAGE_TOTAL_LIMIT, windowSeconds: DAY_SECONDS },
    smsCodesPerAccount: { limit: 10, windowSeconds: DAY_SECONDS },
    smsCodesPerNumber: { limit: 5, windowSeconds: HOUR_SECONDS },
    smsCodesPerIp: { limit: 20 * multiplier, windowSeconds: HOUR_SECONDS },
    smsConfirmationsPerIp: { limit: 60 * multiplier, windowSeconds: HOUR_SECONDS },
    smsAnswersPerAccount: { limit: config.SMS_DAILY_MESSAGE_LIMIT, windowSeconds: DAY_SECONDS },
    smsNoticesPerNumber: { limit: 5, windowSeconds: DAY_SECONDS },
    smsNoticesToUnknownInTotal: { limit: 200, windowSeconds: DAY_SECONDS },
    refundPollsInTotal: { limit: 1, windowSeconds: HOUR_SECONDS },
  } satisfies Record<string, RateLimitRule>;
}

export type RateLimitName = keyof ReturnType<typeof createRateLimitRules>;
