export const PLAN_IDS = ['free', 'starter', 'pro', 'premium', 'ultra'] as const;
export const BILLING_PERIODS = ['monthly', 'annual'] as const;

export type PlanId = (typeof PLAN_IDS)[number];
export type BillingPeriod = (typeof BILLING_PERIODS)[number];

/** Prices are in minor units of CURRENCY. */
export const PLANS: Record<PlanId, { allowanceTokens: number; monthlyPriceMinor: number }> = {
  free: { allowanceTokens: 0, monthlyPriceMinor: 0 },
  starter: { allowanceTokens: 300_000, monthlyPriceMinor: 499 },
  pro: { allowanceTokens: 2_000_000, monthlyPriceMinor: 1499 },
  premium: { allowanceTokens: 10_000_000, monthlyPriceMinor: 4999 },
  ultra: { allowanceTokens: 30_000_000, monthlyPriceMinor: 9999 },
};

export const TOKEN_PACK = { productId: 'satchel.tokens.1m', tokens: 1_000_000, priceMinor: 999 };
export const CURRENCY = 'USD';

/** A hosted request is refused when fewer tokens than this are available. */
export const MINIMUM_REPLY_TOKENS = 256;

const CHARGED_MONTH_COUNT: Record<BillingPeriod, number> = { monthly: 1, annual: 10 };

export function getPriceMinor(plan: PlanId, billingPeriod: BillingPeriod): number {
  return PLANS[plan].monthlyPriceMinor * CHARGED_MONTH_COUNT[billingPeriod];
}

export function getProductId(plan: PlanId, billingPeriod: BillingPeriod): string {
  return `satchel.${plan}.${billingPeriod}`;
}

/** Positive when `left` is the higher plan, negative when `right` is. */
export function comparePlans(left: PlanId, right: PlanId): number {
  return PLAN_IDS.indexOf(left) - PLAN_IDS.indexOf(right);
}
