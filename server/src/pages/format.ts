import type { ApiError } from '../http/errors.js';
import { CURRENCY, type PlanId } from '../plans/plans.js';

const LOCALE = 'en-US';
const MINUTE_MS = 60_000;

export const PLAN_NAMES: Record<PlanId, string> = {
  free: 'Free',
  starter: 'Starter',
  pro: 'Pro',
  premium: 'Premium',
  ultra: 'Ultra',
};

export function formatCount(count: number): string {
  return count.toLocaleString(LOCALE);
}

export function formatDate(isoDate: string): string {
  return new Date(isoDate).toLocaleDateString(LOCALE, { dateStyle: 'medium', timeZone: 'UTC' });
}

export function formatListPrice(priceMinor: number): string {
  return (priceMinor / 100).toLocaleString(LOCALE, { style: 'currency', currency: CURRENCY });
}

/** Returns the text that a user sees for a failure. */
export function formatFailure({ code, resetAt }: ApiError, now: Date): string {
  switch (code) {
    case 'invalid_code':
      return 'That code is wrong or has expired. Check it, or ask for a new one.';
    case 'invalid_credentials':
      return 'The e-mail address or password is wrong.';
    case 'rate_limited': {
      const minuteCount = Math.ceil((Number(resetAt ?? now) - Number(now)) / MINUTE_MS);
      const [value, unit] =
        minuteCount > 90
          ? [Math.ceil(minuteCount / 60), 'hour' as const]
          : [minuteCount, 'minute' as const];
      return `Too many attempts. Try again ${new Intl.RelativeTimeFormat(LOCALE).format(value, unit)}.`;
    }
    case 'feature_unavailable':
      return 'This server can’t send e-mail. Sign in with your password instead.';
    case 'service_unavailable':
      return 'We couldn’t send the e-mail. Try again in a moment.';
    case 'forbidden':
      return 'That request didn’t come from this site, so nothing was changed.';
    case 'plan_required':
      return 'This needs a paid plan.';
    case 'not_found':
      return 'That no longer exists.';
    default:
      return 'Something went wrong. Try again in a moment.';
  }
}
