import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/hooks/useServices';

import { CheckoutStatus } from './CheckoutStatus';
import { PlanListLoader } from './PlanListLoader';
import { TokenOffer } from './TokenOffer';

interface CheckoutSheetProps {
  isTokenOfferOpen: boolean;
  onClose: () => void;
}

/** Shows the token pack while `isTokenOfferOpen`, and the state of any purchase or restore. */
export function CheckoutSheet({ isTokenOfferOpen, onClose }: CheckoutSheetProps): ReactElement {
  const { t } = useTranslation('plan');
  const { purchases } = useServices();
  const checkout = useStore(purchases.store, (state) => state.checkout);
  const isStoreAvailable = useStore(purchases.store, (state) => state.isStoreAvailable);
  const shownCheckout =
    checkout ?? (isStoreAvailable === false ? ({ status: 'unavailable' } as const) : null);

  function closeSheet(): void {
    purchases.dismissCheckout();
    onClose();
  }

  return (
    <Sheet
      isOpen={isTokenOfferOpen || checkout !== null}
      title={t(isTokenOfferOpen ? 'tokens.buy' : 'checkout.title')}
      onClose={closeSheet}
    >
      {shownCheckout ? (
        <CheckoutStatus checkout={shownCheckout} onDone={closeSheet} />
      ) : (
        <PlanListLoader>{(planList) => <TokenOffer planList={planList} />}</PlanListLoader>
      )}
    </Sheet>
  );
}
