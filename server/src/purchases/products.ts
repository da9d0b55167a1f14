import {
  BILLING_PERIODS,
  getPriceMinor,
  getProductId,
  PLAN_IDS,
  TOKEN_PACK,
  type BillingPeriod,
  type PlanId,
} from '../plans/plans.js';

/** A token pack has `tokens`; a subscription has `plan` and `billingPeriod`. */
export interface Product {
  productId: string;
  priceMinor: number;
  tokens: number;
  plan?: PlanId;
  billingPeriod?: BillingPeriod;
}

const PRODUCTS: Product[] = [
  TOKEN_PACK,
  ...PLAN_IDS.filter((plan) => plan !== 'free').flatMap((plan) =>
    BILLING_PERIODS.map((billingPeriod) => ({
      productId: getProductId(plan, billingPeriod),
      priceMinor: getPriceMinor(plan, billingPeriod),
      tokens: 0,
      plan,
      billingPeriod,
    })),
  ),
];

export function findProduct(productId: string): Product | undefined {
  return PRODUCTS.find((product) => product.productId === productId);
}
