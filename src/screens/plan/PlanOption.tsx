import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckMark } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { getPriceMinor } from '@/services/account/planOffers';
import type { BillingPeriod, Plan } from '@/types/account';

import { usePriceFormatter } from './usePriceFormatter';

interface PlanOptionProps {
  plan: Plan;
  billingPeriod: BillingPeriod;
  currency: string;
  isCurrent: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanOption(props: PlanOptionProps): ReactElement {
  const { plan, billingPeriod, currency, isCurrent, isSelected, onSelect } = props;
  const { t } = useTranslation('plan');
  const { formatNumber } = useFormatters();
  const { device } = useServices().adapters;
  const formatPrice = usePriceFormatter();
  const isFree = plan.id === 'free';
  const name = t(`names.${plan.id}`);
  const summary = isFree
    ? t('plans.freeTerms')
    : t('plans.allowance', { tokens: formatNumber(plan.allowanceTokens) });
  const price = formatPrice(getPriceMinor(plan, billingPeriod), currency);
  const priceSuffix = isFree ? '' : t(`plans.priceSuffix.${billingPeriod}`);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={[name, isCurrent && t('plans.current'), summary, price + priceSuffix]
        .filter(Boolean)
        .join(', ')}
      onPress={() => {
        if (!isSelected) device.playHaptic('selection');
        onSelect();
      }}
      className={clsx(
        'flex-row items-center gap-3 rounded-card bg-surface',
        // The padding offsets the wider border, so that selecting does not move the content.
        isSelected ? 'border-2 border-primary p-[12px]' : 'border border-border p-[13px]',
      )}
    >
      <CheckMark isChecked={isSelected} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text weight="semibold">{name}</Text>
            {isCurrent && <Tag tone="accent" label={t('plans.current')} />}
          </View>
          <Text weight="semibold" isTabular>
            {price}
            <Text variant="caption" tone="secondary">
              {priceSuffix}
            </Text>
          </Text>
        </View>
        <Text variant="caption" tone="secondary">
          {summary}
        </Text>
      </View>
    </Touchable>
  );
}
