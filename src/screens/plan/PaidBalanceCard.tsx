import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CardGroup } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { hasReplyTokens, isAllowanceLow } from '@/services/account/balance';
import type { ColorRole } from '@/theme/colors';
import type { Account } from '@/types/account';

import { StatusCaption } from './StatusCaption';
import { TokenFigure } from './TokenFigure';

function getBarTone(account: Account): ColorRole {
  if (!hasReplyTokens(account)) return 'danger';
  return isAllowanceLow(account) ? 'warning' : 'primary';
}

function BalanceNotice({ account }: { account: Account }): ReactElement | null {
  const { t } = useTranslation('plan');
  if (!hasReplyTokens(account)) {
    return <StatusCaption tone="danger" icon="block" text={t('balance.exhausted')} />;
  }
  if (!isAllowanceLow(account)) return null;
  const percent = Math.floor((100 * account.allowanceUsedTokens) / account.allowanceTokens);
  const key = account.prepaidTokens > 0 ? 'balance.lowWithPrepaid' : 'balance.low';
  return <StatusCaption tone="warning" icon="data-usage" text={t(key, { percent })} />;
}

interface PaidBalanceCardProps {
  account: Account;
  onBuyTokens: () => void;
}

export function PaidBalanceCard({ account, onBuyTokens }: PaidBalanceCardProps): ReactElement {
  const { t } = useTranslation('plan');
  const { formatNumber, formatDate } = useFormatters();
  const { allowanceTokens, allowanceUsedTokens, scheduledPlan, planExpiresAt } = account;
  const usedText = t('balance.used', {
    used: formatNumber(allowanceUsedTokens),
    allowance: formatNumber(allowanceTokens),
  });

  return (
    <CardGroup>
      <View className="gap-2.5 p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text role="heading" variant="heading">
            {t(`names.${account.plan}`)}
          </Text>
          <Text variant="caption" tone="secondary">
            {t('balance.resets', { date: formatDate(Date.parse(account.periodEnd)) })}
          </Text>
        </View>
        <TokenFigure
          tokenCount={Math.max(0, allowanceTokens - allowanceUsedTokens)}
          caption={t('balance.tokensLeft')}
        />
        <ProgressBar
          label={usedText}
          progress={allowanceUsedTokens / allowanceTokens}
          tone={getBarTone(account)}
        />
        <Text variant="caption" tone="secondary" isTabular>
          {usedText}
        </Text>
        {scheduledPlan && planExpiresAt ? (
          <Text variant="caption" tone="secondary">
            {t('balance.scheduledPlan', {
              plan: t(`names.${scheduledPlan}`),
              date: formatDate(Date.parse(planExpiresAt)),
            })}
          </Text>
        ) : null}
        <BalanceNotice account={account} />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-4 py-2.5">
        <View className="shrink gap-0.5">
          <Text weight="semibold" isTabular>
            {t('balance.prepaid', { tokens: formatNumber(account.prepaidTokens) })}
          </Text>
          <Text variant="caption" tone="secondary">
            {t('balance.neverExpires')}
          </Text>
        </View>
        <Button variant="tinted" size="small" label={t('tokens.buy')} onPress={onBuyTokens} />
      </View>
    </CardGroup>
  );
}
