import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import type { Artifact } from '@/types/artifact';

/** Returns a line such as "Spreadsheet · 7 KB · Version 2". */
export function useArtifactSummary({ kind, bytes, version }: Artifact): string {
  const { t } = useTranslation('files');
  const { formatByteSize } = useFormatters();
  const parts = [t(`kinds.${kind}`), formatByteSize(bytes)];
  return [...parts, ...(version > 1 ? [t('version', { version })] : [])].join(' · ');
}
