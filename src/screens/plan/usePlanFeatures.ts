import { useTranslation } from 'react-i18next';

import type { PlanId, PlanList } from '@/types/account';

/** Returns the texts of what a plan includes. The free quotas are omitted until `planList` has loaded. */
export function usePlanFeatures(planId: PlanId, planList: PlanList | null): string[] {
  const { t } = useTranslation('plan');
  if (planId !== 'free') {
    return [t('features.hosted'), t('features.connections'), t('features.noAds')];
  }
  if (planList === null) return [t('features.local')];
  const { dailyRequestCount, dailyImageCount } = planList.freeQuota;
  return [
    t('features.local'),
    t('features.freeChat', { count: dailyRequestCount }),
    t('features.freeImages', { count: dailyImageCount }),
  ];
}
