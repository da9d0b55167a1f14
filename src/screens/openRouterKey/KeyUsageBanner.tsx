import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useFormatters } from '@/hooks/useFormatters';
import type { OpenRouterKeyUsage } from '@/services/connections/OpenRouterKeyService';

export function KeyUsageBanner({ usage }: { usage: OpenRouterKeyUsage }): ReactElement {
  const { t } = useTranslation('connections');
  const { formatMoney, translateFailure } = useFormatters();
  const { spentUsd, remainingUsd } = usage;

  if (remainingUsd !== null && remainingUsd <= 0) {
    const text = translateFailure({ code: 'openrouter_key_limit_reached' });
    return <Banner tone="warning" icon="info-outline" text={text} />;
  }
  const spent = formatMoney(spentUsd, 'USD');
  const text =
    remainingUsd === null
      ? t('openRouter.works', { spent })
      : t('openRouter.worksWithLimit', { spent, remaining: formatMoney(remainingUsd, 'USD') });
  return <Banner tone="success" icon="check-circle" text={text} />;
}
