import { getPlanChange } from '@/services/account/planOffers';

import { createTestAccount, PLAN_LIST } from '../../support/accountFixtures';

test.each([
  ['free', 'free', 'annual', 'none'],
  ['free', 'pro', 'monthly', 'subscribe'],
  ['starter', 'starter', 'monthly', 'none'],
  ['starter', 'starter', 'annual', 'switchPeriod'],
  ['starter', 'pro', 'monthly', 'upgrade'],
  ['pro', 'starter', 'annual', 'downgrade'],
  ['pro', 'free', 'monthly', 'cancel'],
] as const)(
  'getPlanChange from monthly %s to %s, %s, is %s',
  (currentPlanId, targetPlanId, billingPeriod, expected) => {
    const plan = PLAN_LIST.plans.find(({ id }) => id === targetPlanId)!;

    const change = getPlanChange(PLAN_LIST, createTestAccount({ plan: currentPlanId }), {
      plan,
      billingPeriod,
    });

    expect(change).toBe(expected);
  },
);
