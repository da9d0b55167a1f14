import type pg from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { ApiError } from '../http/errors.js';
import { hashSecret } from '../lib/secrets.js';
import type { RateLimitName, RateLimitRule } from './rules.js';

/** The subject of a limit that all accounts share. */
export const GLOBAL_SUBJECT = 'global';

export class RateLimitError extends ApiError {
  constructor(name: RateLimitName, { limit, windowSeconds }: RateLimitRule, resetAt: Date) {
    super('rate_limited', `Limit ${name} of ${limit} per ${windowSeconds} s exceeded`, { resetAt });
  }
}

export interface RateLimitPermit {
  /** Returns the consumed point, for an attempt that should not count. */
  releasePermit(): Promise<void>;
}

export interface RateLimiter {
  /**
   * Consumes one point or throws a RateLimitError. It takes a connection from the pool, so a
   * call inside a transaction can deadlock.
   */
  consumePermit(name: RateLimitName, subject: string): Promise<RateLimitPermit>;
  /** Like `consumePermit`, but returns false in place of throwing a RateLimitError. */
  tryConsume(name: RateLimitName, subject: string): Promise<boolean>;
}

export function createRateLimiter(
  pool: pg.Pool,
  rules: Record<RateLimitName, RateLimitRule>,
  getNow: () => Date,
): RateLimiter {
  // One counter store serves every rule: `penalty` increments, and the rule supplies the limit.
  const counters = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    points: 1,
    duration: 1,
  });

  async function consumePermit(name: RateLimitName, subject: string): Promise<RateLimitPermit> {
    const rule = rules[name];
    const windowMs = rule.windowSeconds * 1000;
    const windowIndex = Math.floor(getNow().getTime() / windowMs);
    const key = `${name}:${windowIndex}:${hashSecret(subject)}`;
    const options = { customDuration: rule.windowSeconds };
    const releasePermit = async () => void (await counters.reward(key, 1, options));

    const { consumedPoints } = await counters.penalty(key, 1, options);
    if (consumedPoints <= rule.limit) return { releasePermit };

    await releasePermit();
    throw new RateLimitError(name, rule, new Date((windowIndex + 1) * windowMs));
  }

  async function tryConsume(name: RateLimitName, subject: string): Promise<boolean> {
    try {
      await consumePermit(name, subject);
      return true;
    } catch (error) {
      if (error instanceof RateLimitError) return false;
      throw error;
    }
  }

  return { consumePermit, tryConsume };
}
