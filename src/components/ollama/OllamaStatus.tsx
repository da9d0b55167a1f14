import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import type { Failure } from '@/types/SatchelError';

interface OllamaStatusProps {
  /** The failure of the last Test, which takes precedence over the saved server's state. */
  testFailure: Failure | null;
}

export function OllamaStatus({ testFailure }: OllamaStatusProps): ReactElement | null {
  const { t } = useTranslation('connections');
  const { translateFailure } = useFormatters();
  const { ollama } = useServices();
  const state = useStore(ollama.store);

  const failure = testFailure ?? state.failure;
  if (failure)
    return <Banner tone="danger" icon="error-outline" text={translateFailure(failure)} />;
  if (!state.isReachable) return null;
  const count = state.models.length;
  if (count === 0) {
    return <Banner tone="warning" icon="info-outline" text={t('ollama.connectedWithoutModels')} />;
  }
  return <Banner tone="success" icon="check-circle" text={t('ollama.connected', { count })} />;
}
