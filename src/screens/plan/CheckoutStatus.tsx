import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconTile, type IconTileProps } from '@/components/ui/IconTile';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import type { Checkout } from '@/store/purchaseStore';

/** A status without a tile is in progress. */
const TILES: Record<Checkout['status'], IconTileProps | null> = {
  paying: null,
  verifying: null,
  restoring: null,
  paid: { icon: 'check-circle', tone: 'success' },
  restored: { icon: 'check-circle', tone: 'success' },
  pending: { icon: 'hourglass-top', tone: 'warning' },
  unconfirmed: { icon: 'cloud-off', tone: 'warning' },
  cancelled: { icon: 'close', tone: 'neutral' },
  nothingToRestore: { icon: 'receipt-long', tone: 'neutral' },
  unavailable: { icon: 'storefront', tone: 'neutral' },
  failed: { icon: 'error-outline', tone: 'danger' },
};

function useDescription(checkout: Checkout): string {
  const { t } = useTranslation('plan');
  const { translateFailure, formatNumber } = useFormatters();
  const account = useAccount();
  if (checkout.status === 'failed') return translateFailure(checkout.failure);
  if (checkout.status !== 'paid') return t(`checkout.${checkout.status}.description`);

  const { plan, tokens } = checkout.purchase;
  if (!plan) return t('checkout.paid.tokens', { tokens: formatNumber(tokens) });
  const key = plan === account?.scheduledPlan ? 'scheduledPlan' : 'plan';
  return t(`checkout.paid.${key}`, { plan: t(`names.${plan}`) });
}

interface CheckoutStatusProps {
  checkout: Checkout;
  onDone: () => void;
}

export function CheckoutStatus({ checkout, onDone }: CheckoutStatusProps): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const description = useDescription(checkout);
  const tile = TILES[checkout.status];
  return (
    <View className="gap-6 pt-4">
      <View role="status" aria-live="polite" className="items-center gap-2 px-2">
        <View className="mb-2 h-20 justify-center">
          {tile ? <IconTile size="large" {...tile} /> : <Spinner size="large" />}
        </View>
        <Text variant="heading" className="text-center">
          {t(`checkout.${checkout.status}.title`)}
        </Text>
        <Text tone="secondary" className="text-center">
          {description}
        </Text>
      </View>
      <View className="min-h-[50px]">
        {tile && <Button label={t('common:done')} onPress={onDone} />}
      </View>
    </View>
  );
}
