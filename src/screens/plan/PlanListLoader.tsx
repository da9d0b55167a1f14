import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LoadingState } from '@/components/ui/EmptyState';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import type { PlanList } from '@/types/account';

import { StatusCaption } from './StatusCaption';

interface PlanListLoaderProps {
  children: (planList: PlanList) => ReactElement;
}

/** Renders `children` with the plans and prices, or the reason that they have not loaded. */
export function PlanListLoader({ children }: PlanListLoaderProps): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const { translateFailure } = useFormatters();
  const { purchases } = useServices();
  const planList = useStore(purchases.store, (state) => state.planList);
  const failure = useStore(purchases.store, (state) => state.planListFailure);
  const isOnline = useIsOnline();
  const retry = useAsyncAction(purchases.refreshPurchases);

  if (planList) return children(planList);
  if (!isOnline) {
    return (
      <Card className="p-4">
        <StatusCaption icon="cloud-off" text={t('plans.offline')} />
      </Card>
    );
  }
  if (!failure) return <LoadingState label={t('plans.loading')} />;
  return (
    <Card className="gap-3 p-4">
      <StatusCaption tone="danger" icon="error-outline" text={translateFailure(failure)} />
      <Button
        variant="tinted"
        size="small"
        icon="refresh"
        label={t('common:retry')}
        isLoading={retry.isPending}
        onPress={() => retry.runAction()}
      />
    </Card>
  );
}
