import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { FailureBanner } from '@/components/forms/FailureBanner';
import { Banner } from '@/components/ui/Banner';
import { LoadingState } from '@/components/ui/EmptyState';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import type { PlanList } from '@/types/account';

interface PlanListLoaderProps {
  children: (planList: PlanList) => ReactElement;
}

/** Renders `children` with the plans and prices, or the reason that they have not loaded. */
export function PlanListLoader({ children }: PlanListLoaderProps): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const { purchases } = useServices();
  const planList = useStore(purchases.store, (state) => state.planList);
  const failure = useStore(purchases.store, (state) => state.planListFailure);
  const isOnline = useIsOnline();
  const retry = useAsyncAction(purchases.refreshPurchases);

  if (planList) return children(planList);
  if (!isOnline) return <Banner icon="cloud-off" text={t('plans.offline')} />;
  if (!failure) return <LoadingState label={t('plans.loading')} />;
  return (
    <FailureBanner
      failure={failure}
      action={{ label: t('common:retry'), isLoading: retry.isPending, onPress: () => retry.run() }}
    />
  );
}
