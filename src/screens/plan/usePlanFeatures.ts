import { useTranslation } from 'react-i18next';

import type { PlanId, PlanList } from '@/types/account';

/** Returns the texts of what a plan includes, without what `planList` does not confirm. */
export function usePlanFeatures(planId: PlanId, planList: PlanList | null): string[] {
  const { t } = useTranslation('plan');
  if (planId !== 'free') {
    return [
      ...(planList?.features.hostedModels ? [t('features.hosted')] : []),
      t(planList?.features.sms ? 'features.connections' : 'features.cli'),
      t('features.noAds'),
    ];
  }
  if (!planList?.features.freeModels) return [t('features.local')];
  const { dailyRequestCount, dailyImageCount } = planList.freeQuota;
  return [
    t('features.local'),
    t('features.freeChat', { count: dailyRequestCount }),
    t('features.freeImages', { count: dailyImageCount }),
  ];
}
