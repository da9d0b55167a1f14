import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import type { PlanList } from '@/types/account';

import { FeatureList } from './FeatureList';
import { usePlanFeatures } from './usePlanFeatures';

interface FreePlanCardProps {
  planList: PlanList | null;
  /** Prepaid tokens outlive a paid plan. */
  prepaidTokens: number;
}

export function FreePlanCard({ planList, prepaidTokens }: FreePlanCardProps): ReactElement {
  const { t } = useTranslation('plan');
  const { formatNumber } = useFormatters();
  const features = usePlanFeatures('free', planList);
  return (
    <CardGroup>
      <View className="gap-3 p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text role="heading" variant="heading">
            {t('names.free')}
          </Text>
          <Tag tone="success" label={t('plans.freeTerms')} />
        </View>
        <FeatureList features={features} />
      </View>
      {prepaidTokens > 0 && (
        <ListRow
          title={t('balance.prepaid', { tokens: formatNumber(prepaidTokens) })}
          subtitle={t('balance.prepaidNeedsPlan')}
        />
      )}
    </CardGroup>
  );
}
