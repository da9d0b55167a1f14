import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { CardGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Tag } from '@/components/ui/Tag';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import type { Tone } from '@/theme/colors';
import type { Purchase } from '@/types/account';

import { usePriceFormatter } from './usePriceFormatter';

const STATUS_TONES: Record<Purchase['status'], Tone> = {
  paid: 'success',
  pending: 'warning',
  failed: 'danger',
  refunded: 'neutral',
};

function PurchaseRow({ purchase }: { purchase: Purchase }): ReactElement {
  const { t } = useTranslation('plan');
  const { formatNumber, formatDate } = useFormatters();
  const formatPrice = usePriceFormatter();
  const { plan, billingPeriod = 'monthly', status } = purchase;
  const title = plan
    ? t(`planWithPeriod.${billingPeriod}`, { plan: t(`names.${plan}`) })
    : t('tokens.pack', { tokens: formatNumber(purchase.tokens) });
  const date = formatDate(Date.parse(purchase.createdAt));
  return (
    <ListRow
      title={title}
      subtitle={`${date} · ${formatPrice(purchase.amountMinor, purchase.currency)}`}
      trailing={<Tag tone={STATUS_TONES[status]} label={t(`history.statuses.${status}`)} />}
    />
  );
}

export function PurchaseHistory(): ReactElement | null {
  const { t } = useTranslation('plan');
  const history = useStore(useServices().purchases.store, (state) => state.history);
  if (history.length === 0) return null;
  return (
    <View>
      <SectionLabel>{t('history.title')}</SectionLabel>
      <CardGroup>
        {history.map((purchase) => (
          <PurchaseRow key={purchase.id} purchase={purchase} />
        ))}
      </CardGroup>
    </View>
  );
}
