import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useArtifactMenu } from '@/components/artifacts/useArtifactMenu';
import { FailureState } from '@/components/FailureState';
import { Chip } from '@/components/ui/Chip';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { Screen, TabHeader } from '@/components/ui/Screen';
import { useStartChat } from '@/hooks/useStartChat';

import { FILE_FILTERS, type FileFilter } from './fileFilters';
import { FileList } from './FileList';
import { useFileList } from './useFileList';

interface FilterChipsProps {
  filter: FileFilter;
  onChange: (filter: FileFilter) => void;
}

function FilterChips({ filter, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation('files');
  const scrollRef = useRef<ScrollView>(null);
  // "Show all files" selects the first chip, which may be scrolled out of view.
  useEffect(() => {
    if (filter === 'all') scrollRef.current?.scrollTo({ x: 0, animated: false });
  }, [filter]);

  return (
    <View
      role="radiogroup"
      aria-label={t('list.filterLabel')}
      className="w-full max-w-content self-center"
    >
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        {FILE_FILTERS.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={t(`list.filters.${name}`)}
            isSelected={name === filter}
            onPress={() => onChange(name)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

function NoFiles(): ReactElement {
  const { t } = useTranslation('files');
  const startChat = useStartChat();
  return (
    <EmptyState
      icon="folder-open"
      title={t('list.emptyTitle')}
      description={t('list.emptyDescription')}
      action={{ label: t('list.startChat'), icon: 'add', onPress: startChat }}
    />
  );
}

export function FilesScreen(): ReactElement {
  const { t } = useTranslation('files');
  const [filter, setFilter] = useState<FileFilter>('all');
  const { result, loadMore, reloadFiles } = useFileList(filter);
  const menu = useArtifactMenu();
  const hasNoFiles = filter === 'all' && result.status === 'ready' && result.value.length === 0;

  function renderBody(): ReactElement {
    if (result.status === 'loading') return <LoadingState />;
    if (result.status === 'failed') {
      return (
        <FailureState
          title={t('list.failedTitle')}
          failure={result.failure}
          onRetry={reloadFiles}
        />
      );
    }
    if (hasNoFiles) return <NoFiles />;
    if (result.value.length === 0) {
      return (
        <EmptyState
          icon="filter-list"
          tone="neutral"
          title={t('list.noResultsTitle')}
          description={t('list.noResultsDescription')}
          action={{ label: t('list.showAll'), variant: 'tinted', onPress: () => setFilter('all') }}
        />
      );
    }
    return <FileList artifacts={result.value} menu={menu} onEndReached={loadMore} />;
  }

  return (
    <Screen>
      <TabHeader title={t('title')} />
      {!hasNoFiles && <FilterChips filter={filter} onChange={setFilter} />}
      {renderBody()}
      {menu.overlays}
    </Screen>
  );
}
