import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import type { PlanList } from '@/types/account';

import { FeatureList } from './FeatureList';
import { TokenFigure } from './TokenFigure';
import { usePriceFormatter } from './usePriceFormatter';

export function TokenOffer({ planList }: { planList: PlanList }): ReactElement {
  const { t } = useTranslation('plan');
  const { purchases } = useServices();
  const isOnline = useIsOnline();
  const formatPrice = usePriceFormatter();
  const { productId, tokens, priceMinor } = planList.tokenPack;
  return (
    <View className="gap-3 pt-1">
      <Card className="gap-3 p-4">
        <TokenFigure tokenCount={tokens} caption={t('tokens.caption')} />
        <FeatureList features={[t('tokens.oneTime'), t('tokens.order'), t('tokens.noExpiry')]} />
      </Card>
      {!isOnline && <Banner icon="cloud-off" text={t('action.offline')} />}
      <Button
        label={t('tokens.buyFor', { price: formatPrice(priceMinor, planList.currency) })}
        isDisabled={!isOnline}
        onPress={() => purchases.purchaseProduct(productId)}
      />
    </View>
  );
}
