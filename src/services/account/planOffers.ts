import type { Account, BillingPeriod, Plan, PlanList } from '@/types/account';

/** What choosing a plan means for an account. `cancel` is a return to the free plan. */
export type PlanChange = 'none' | 'subscribe' | 'upgrade' | 'switchPeriod' | 'downgrade' | 'cancel';

export function getPriceMinor(plan: Plan, billingPeriod: BillingPeriod): number {
  return billingPeriod === 'annual' ? plan.annualPriceMinor : plan.monthlyPriceMinor;
}

export function getPlanChange(
  planList: PlanList,
  account: Account | null,
  choice: { plan: Plan; billingPeriod: BillingPeriod },
): PlanChange {
  const isFreeChoice = choice.plan.id === 'free';
  if (account === null || account.plan === 'free') return isFreeChoice ? 'none' : 'subscribe';
  if (isFreeChoice) return 'cancel';
  if (choice.plan.id === account.plan) {
    return choice.billingPeriod === account.billingPeriod ? 'none' : 'switchPeriod';
  }
  const planIds = planList.plans.map(({ id }) => id);
  return planIds.indexOf(choice.plan.id) > planIds.indexOf(account.plan) ? 'upgrade' : 'downgrade';
}
