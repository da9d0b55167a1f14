import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import type { BillingPeriod, PlanId, PlanList } from '@/types/account';

import { FeatureList } from './FeatureList';
import { PlanAction } from './PlanAction';
import { PlanOption } from './PlanOption';
import { usePlanFeatures } from './usePlanFeatures';

const BILLING_PERIODS: BillingPeriod[] = ['monthly', 'annual'];

export function PlanChooser({ planList }: { planList: PlanList }): ReactElement {
  const { t } = useTranslation('plan');
  const { purchases } = useServices();
  const account = useAccount();
  const isOnline = useIsOnline();
  const isStoreAvailable = useStore(purchases.store, (state) => state.isStoreAvailable);
  const [chosenPlanId, setChosenPlanId] = useState<PlanId | null>(null);
  const [chosenPeriod, setChosenPeriod] = useState<BillingPeriod | null>(null);

  const billingPeriod = chosenPeriod ?? account?.billingPeriod ?? 'monthly';
  const planId = chosenPlanId ?? (account && account.plan !== 'free' ? account.plan : 'starter');
  const selectedPlan = planList.plans.find(({ id }) => id === planId);
  const features = usePlanFeatures(planId, planList);

  return (
    <View className="gap-3">
      <SegmentedControl
        overflow="wrap"
        label={t('plans.billingPeriod')}
        options={BILLING_PERIODS.map((value) => ({ value, label: t(`plans.periodTab.${value}`) }))}
        value={billingPeriod}
        onChange={setChosenPeriod}
      />
      <View role="radiogroup" aria-label={t('plans.title')} className="gap-2">
        {planList.plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            billingPeriod={billingPeriod}
            currency={planList.currency}
            isCurrent={plan.id === account?.plan}
            isSelected={plan.id === planId}
            onSelect={() => setChosenPlanId(plan.id)}
          />
        ))}
      </View>
      <View className="gap-2 p-1">
        <Text variant="caption" weight="semibold" tone="secondary">
          {t(planId === 'free' ? 'features.freeTitle' : 'features.paidTitle')}
        </Text>
        <FeatureList features={features} />
      </View>
      {selectedPlan && (
        <PlanAction planList={planList} plan={selectedPlan} billingPeriod={billingPeriod} />
      )}
      {account && isStoreAvailable !== false && (
        <Button
          variant="plain"
          size="small"
          label={t('action.restore')}
          isDisabled={!isOnline}
          onPress={() => purchases.restorePurchases()}
        />
      )}
    </View>
  );
}
