import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import type { ModelFilter } from '@/services/models/listPickerItems';

import { SOURCE_STYLES } from './modelStyles';

interface PickerEmptyStateProps {
  source: ModelFilter['source'];
  onClearFilters: () => void;
  onOpenModels: () => void;
}

/** Says why the list is empty: the filters, a source that is not set up, or the server's list. */
export function PickerEmptyState({
  source,
  onClearFilters,
  onOpenModels,
}: PickerEmptyStateProps): ReactElement {
  const { t } = useTranslation(['models', 'common']);
  const { translateFailure } = useFormatters();
  const { models: catalog } = useServices();
  const { models, access, isRefreshing, refreshFailure } = useStore(catalog.store);
  const addModelAction = { label: t('empty.local.action'), onPress: onOpenModels };

  if (models.some((model) => source === 'all' || model.source === source)) {
    return (
      <EmptyState
        icon="search-off"
        tone="neutral"
        title={t('empty.noMatch.title')}
        description={t('empty.noMatch.description')}
        action={{ label: t('empty.noMatch.action'), variant: 'tinted', onPress: onClearFilters }}
      />
    );
  }
  if (source === 'local' || source === 'ollama') {
    return (
      <EmptyState
        {...SOURCE_STYLES[source]}
        title={t(`empty.${source}.title`)}
        description={t(`empty.${source}.description`)}
        action={{ label: t(`empty.${source}.action`), onPress: onOpenModels }}
      />
    );
  }
  if (isRefreshing) return <LoadingState label={t('picker.loading')} />;
  if (access.isOnline && refreshFailure) {
    return (
      <EmptyState
        icon="cloud-off"
        tone="danger"
        title={t('empty.failed.title')}
        description={translateFailure(refreshFailure)}
        action={{ label: t('common:retry'), onPress: () => void catalog.refreshModels() }}
        secondaryAction={addModelAction}
      />
    );
  }
  const state = access.isOnline ? 'unlisted' : 'offline';
  return (
    <EmptyState
      icon={access.isOnline ? 'hub' : 'cloud-off'}
      tone="neutral"
      title={t(`empty.${state}.title`)}
      description={t(`empty.${state}.description`)}
      action={addModelAction}
    />
  );
}
