import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import type { MemoryFit } from '@/services/models/getMemoryFit';
import { isLargeDownload } from '@/services/models/modelRecords';

export interface PlannedDownload {
  name: string;
  /** The bytes that remain to be downloaded. */
  bytes: number | null;
  fit: MemoryFit | null;
}

/** Returns what the user should read before a download starts: too little memory, and mobile data. */
export function useDownloadWarnings({ name, bytes, fit }: PlannedDownload): string[] {
  const { t } = useTranslation('models');
  const { formatByteSize, translateFailure } = useFormatters();
  const isMetered = useStore(useServices().networkState, (state) => state.isMetered);
  const warnings: string[] = [];
  if (fit?.level === 'tooLarge') {
    const figures = translateFailure({ code: 'model_memory_low', params: { name, ...fit } });
    warnings.push(`${figures} ${t('download.smallerModelAdvice')}`);
  }
  if (isMetered && isLargeDownload(bytes)) {
    warnings.push(
      bytes === null
        ? t('download.meteredUnknownSize')
        : t('download.metered', { size: formatByteSize(bytes) }),
    );
  }
  return warnings;
}
