import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useFormatters } from '@/hooks/useFormatters';
import type { Failure } from '@/types/SatchelError';

interface FailureStateProps {
  title: string;
  failure: Failure;
  onRetry: () => void;
}

/** Fills a screen whose data failed to load. */
export function FailureState({ title, failure, onRetry }: FailureStateProps): ReactElement {
  const { t } = useTranslation();
  const { translateFailure } = useFormatters();
  return (
    <EmptyState
      icon="error-outline"
      tone="danger"
      title={title}
      description={translateFailure(failure)}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
