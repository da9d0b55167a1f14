import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, CardGroup } from '@/components/ui/Card';
import { LoadingState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { MODEL_SOURCES } from '@/types/model';

import { TokenFigure } from './TokenFigure';
import { SOURCE_CLASS_NAMES, sumDayTokens, UsageChart } from './UsageChart';
import { useDailyUsage, type UsageHistory } from './useDailyUsage';

function UsageCard({ scope, days }: UsageHistory): ReactElement {
  const { t } = useTranslation('plan');
  const { formatNumber } = useFormatters();
  const totalTokens = days.reduce((total, day) => total + sumDayTokens(day), 0);

  if (totalTokens === 0) {
    return (
      <Card>
        <ListRow
          leading={<IconTile icon="bar-chart" tone="neutral" />}
          title={t('usage.empty')}
          subtitle={t('usage.emptyDescription')}
        />
      </Card>
    );
  }
  return (
    <CardGroup>
      <View className="gap-1 p-4">
        <TokenFigure tokenCount={totalTokens} caption={t(`usage.scope.${scope}`)} />
        <UsageChart days={days} />
      </View>
      <View className="gap-2 p-4">
        {MODEL_SOURCES.map((source) => (
          <View key={source} accessible className="flex-row items-center gap-2">
            <View className={clsx('size-2.5 rounded-full', SOURCE_CLASS_NAMES[source])} />
            <Text variant="caption" className="flex-1">
              {t(`usage.sources.${source}`)}
            </Text>
            <Text variant="caption" weight="semibold" isTabular>
              {formatNumber(days.reduce((total, day) => total + day[source], 0))}
            </Text>
          </View>
        ))}
        <Text variant="caption" tone="secondary" className="pt-1">
          {t('usage.meteringNote')}
        </Text>
      </View>
    </CardGroup>
  );
}

export function UsageSection(): ReactElement {
  const { t } = useTranslation('plan');
  const history = useDailyUsage();
  return (
    <View>
      <SectionLabel>{t('usage.title')}</SectionLabel>
      {history ? <UsageCard {...history} /> : <LoadingState />}
    </View>
  );
}
