import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { getPlanChange, getPriceMinor } from '@/services/account/planOffers';
import type { BillingPeriod, Plan, PlanList } from '@/types/account';

import { StatusCaption } from './StatusCaption';
import { usePriceFormatter } from './usePriceFormatter';

interface PlanActionProps {
  planList: PlanList;
  plan: Plan;
  billingPeriod: BillingPeriod;
}

/** The one purchase button for the selected plan, with its terms, or the reason that there is none. */
export function PlanAction({ planList, plan, billingPeriod }: PlanActionProps): ReactElement {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const { purchases } = useServices();
  const account = useAccount();
  const isOnline = useIsOnline();
  const isStoreAvailable = useStore(purchases.store, (state) => state.isStoreAvailable);
  const formatPrice = usePriceFormatter();
  const change = getPlanChange(planList, account, { plan, billingPeriod });
  const productId = plan.productIds?.[billingPeriod];

  if (change === 'cancel') {
    return <StatusCaption className="p-1" icon="info-outline" text={t('action.cancelInStore')} />;
  }
  if (account === null) {
    return <Button label={t('action.signIn')} onPress={() => navigation.navigate('SignIn')} />;
  }
  if (change === 'none' || !productId) {
    return <StatusCaption className="p-1" icon="info-outline" text={t('action.none')} />;
  }
  if (isStoreAvailable === false) {
    return (
      <StatusCaption
        className="p-1"
        icon="storefront"
        text={t('checkout.unavailable.description')}
      />
    );
  }

  const price = formatPrice(getPriceMinor(plan, billingPeriod), planList.currency);
  const label = t(`action.${change}`, {
    plan: t(`names.${plan.id}`),
    price: price + t(`plans.priceSuffix.${billingPeriod}`),
  });
  return (
    <View className="gap-2.5">
      {!isOnline && <StatusCaption className="p-1" icon="cloud-off" text={t('action.offline')} />}
      <Button
        label={label}
        isDisabled={!isOnline}
        onPress={() => purchases.purchaseProduct(productId)}
      />
      <Text variant="caption" tone="secondary" className="px-2 text-center">
        {t(change === 'downgrade' ? 'terms.startsLater' : 'terms.startsNow')}{' '}
        {t(`terms.renewal.${billingPeriod}`, { price })}
      </Text>
    </View>
  );
}
