import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { LocalProfileCard } from '@/components/LocalProfileCard';
import { Screen, ScreenScroll, TabHeader } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useAccount } from '@/hooks/useAccount';
import { useRefreshOnFocus } from '@/hooks/useRefreshOnFocus';
import { useServices } from '@/hooks/useServices';

import { CheckoutSheet } from './CheckoutSheet';
import { FreePlanCard } from './FreePlanCard';
import { PaidBalanceCard } from './PaidBalanceCard';
import { PlanChooser } from './PlanChooser';
import { PlanListLoader } from './PlanListLoader';
import { PurchaseHistory } from './PurchaseHistory';
import { SyncBanner } from './SyncBanner';
import { UsageSection } from './UsageSection';

function CurrentPlanCard({ onBuyTokens }: { onBuyTokens: () => void }): ReactElement {
  const account = useAccount();
  const planList = useStore(useServices().purchases.store, (state) => state.planList);
  if (account === null) return <LocalProfileCard />;
  if (account.plan === 'free') {
    return <FreePlanCard planList={planList} prepaidTokens={account.prepaidTokens} />;
  }
  return <PaidBalanceCard account={account} onBuyTokens={onBuyTokens} />;
}

export function PlanScreen(): ReactElement {
  const { t } = useTranslation('plan');
  const { account, purchases, adapters } = useServices();
  const isSignedIn = useAccount() !== null;
  const [isTokenOfferOpen, setIsTokenOfferOpen] = useState(false);

  useRefreshOnFocus(() => {
    void account.refreshAccount();
    void purchases.refreshPurchases();
  });

  return (
    <Screen>
      <TabHeader title={t('title')} />
      <ScreenScroll>
        <View className="gap-2.5">
          <SyncBanner />
          <CurrentPlanCard onBuyTokens={() => setIsTokenOfferOpen(true)} />
        </View>
        {!isSignedIn && <UsageSection />}
        {adapters.serverUrl !== null && (
          <View>
            <SectionLabel>{t('plans.title')}</SectionLabel>
            <PlanListLoader>{(planList) => <PlanChooser planList={planList} />}</PlanListLoader>
          </View>
        )}
        {isSignedIn && <UsageSection />}
        <PurchaseHistory />
      </ScreenScroll>
      <CheckoutSheet
        isTokenOfferOpen={isTokenOfferOpen}
        onClose={() => setIsTokenOfferOpen(false)}
      />
    </Screen>
  );
}
