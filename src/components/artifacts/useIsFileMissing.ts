import { useCallback } from 'react';

import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useServices } from '@/hooks/useServices';
import type { Artifact } from '@/types/artifact';

import { useArtifactRevision } from './useArtifactRevision';

/** False until the check completes, because files are rarely missing. */
export function useIsFileMissing({ localPath }: Artifact): boolean {
  const { artifacts } = useServices();
  const checkFile = useCallback(() => artifacts.hasFile({ localPath }), [artifacts, localPath]);
  const result = useAsyncValue(checkFile, useArtifactRevision());
  return result.status === 'ready' && !result.value;
}
