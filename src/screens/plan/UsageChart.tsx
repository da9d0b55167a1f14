import { clsx } from 'clsx';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import type { DailyUsage } from '@/types/account';
import { MODEL_SOURCES, type ModelSource } from '@/types/model';

const CHART_HEIGHT = 96;
const MIN_BAR_HEIGHT = 3;

export const SOURCE_CLASS_NAMES: Record<ModelSource, string> = {
  local: 'bg-success',
  ollama: 'bg-violet',
  hosted: 'bg-primary',
  openrouter: 'bg-warning',
};

export function sumDayTokens(day: DailyUsage): number {
  return MODEL_SOURCES.reduce((total, source) => total + day[source], 0);
}

/** One bar a day, stacked by source. `days` must not be empty. */
export function UsageChart({ days }: { days: DailyUsage[] }): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const { formatNumber, formatDate } = useFormatters();
  const formatDay = (day: DailyUsage): string => formatDate(parseISO(day.date).getTime());
  const peakDay = days.reduce((peak, day) => (sumDayTokens(day) > sumDayTokens(peak) ? day : peak));
  const peakTokens = sumDayTokens(peakDay);
  const peakText = t('usage.peak', { date: formatDay(peakDay), tokens: formatNumber(peakTokens) });

  return (
    <View accessible role="img" aria-label={peakText} className="gap-1.5">
      <Text variant="caption" tone="secondary" isTabular>
        {peakText}
      </Text>
      <View className="mt-1 flex-row items-end gap-[3px]" style={{ height: CHART_HEIGHT }}>
        {days.map((day) => (
          <View
            key={day.date}
            className={clsx(
              'flex-1 flex-col-reverse gap-px overflow-hidden rounded-sm',
              sumDayTokens(day) === 0 && 'bg-border',
            )}
            style={{
              height: Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * sumDayTokens(day)) / peakTokens),
            }}
          >
            {MODEL_SOURCES.filter((source) => day[source] > 0).map((source) => (
              <View
                key={source}
                className={SOURCE_CLASS_NAMES[source]}
                style={{ flexGrow: day[source] }}
              />
            ))}
          </View>
        ))}
      </View>
      <View className="flex-row justify-between">
        <Text variant="caption" tone="secondary">
          {days[0] && formatDay(days[0])}
        </Text>
        <Text variant="caption" tone="secondary">
          {t('common:dateSections.today')}
        </Text>
      </View>
    </View>
  );
}
