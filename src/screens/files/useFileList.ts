import { useCallback, useRef, useState } from 'react';

import { useArtifactRevision } from '@/components/artifacts/useArtifactRevision';
import { useAsyncValue, type AsyncValue } from '@/hooks/useAsyncValue';
import { useServices } from '@/hooks/useServices';
import type { ListedArtifact } from '@/types/artifact';

import { FILTER_KINDS, type FileFilter } from './fileFilters';

const PAGE_SIZE = 50;

export interface PagedFiles {
  result: AsyncValue<ListedArtifact[]>;
  loadMore(): void;
  reloadFiles(): void;
}

/** Lists the newest files of a filter, a page at a time, and follows changes. */
export function useFileList(filter: FileFilter): PagedFiles {
  const { artifacts } = useServices();
  // A ref, so that a longer list replaces the current one without a loading state.
  const limit = useRef(PAGE_SIZE);
  const [reloadCount, setReloadCount] = useState(0);
  const listArtifacts = useCallback(
    () => artifacts.listArtifacts(FILTER_KINDS[filter], limit.current),
    [artifacts, filter],
  );
  const result = useAsyncValue(listArtifacts, useArtifactRevision() + reloadCount);

  function reloadFiles(): void {
    setReloadCount((count) => count + 1);
  }

  function loadMore(): void {
    if (result.status !== 'ready' || result.value.length < limit.current) return;
    limit.current += PAGE_SIZE;
    reloadFiles();
  }

  return { result, loadMore, reloadFiles };
}
