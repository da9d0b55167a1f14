import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DialogProps } from '@/components/ui/Dialog';

import { type PlannedDownload, useDownloadWarnings } from './useDownloadWarnings';

/** `requestDownload` calls `startDownload` at once, or opens the dialog if there is a warning. */
export function useDownloadConfirmation(
  download: PlannedDownload,
  startDownload: () => void,
): { requestDownload: () => void; dialogProps: DialogProps } {
  const { t } = useTranslation('models');
  const warnings = useDownloadWarnings(download);
  const [isOpen, setIsOpen] = useState(false);

  function confirmDownload(): void {
    setIsOpen(false);
    startDownload();
  }

  return {
    requestDownload: () => (warnings.length > 0 ? setIsOpen(true) : startDownload()),
    dialogProps: {
      isOpen,
      title: t('download.confirmTitle', { name: download.name }),
      message: warnings.join('\n\n'),
      action: { label: t('download.anyway'), onPress: confirmDownload },
      onClose: () => setIsOpen(false),
    },
  };
}
