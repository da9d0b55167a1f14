import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import type { ModelFile, TransferProgress } from '@/types/localModel';

const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;

export interface TransferText {
  /** The failure, or how much has arrived. */
  summary: string;
  /** The time left and speed, or why nothing is arriving. */
  note?: string;
}

export function useTransferText(
  file: ModelFile,
  progress: TransferProgress | undefined,
): TransferText {
  const { t } = useTranslation('models');
  const { formatByteSize, translateFailure } = useFormatters();
  const { status, bytes } = file;
  const { receivedBytes = 0, bytesPerSecond = null } = progress ?? {};

  function formatTimeLeft(seconds: number): string {
    if (seconds < SECONDS_PER_MINUTE) {
      return t('transfer.secondsLeft', { seconds: Math.ceil(seconds) });
    }
    const minutes = Math.round(seconds / SECONDS_PER_MINUTE);
    if (minutes < MINUTES_PER_HOUR) return t('transfer.minutesLeft', { minutes });
    const hours = Math.floor(minutes / MINUTES_PER_HOUR);
    return t('transfer.hoursLeft', { hours, minutes: minutes % MINUTES_PER_HOUR });
  }

  if (status.state === 'failed') return { summary: translateFailure(status.failure) };
  if (progress?.phase === 'verifying') return { summary: t('transfer.verifying') };
  if (file.url === null) return { summary: t('transfer.importing') };

  const received = formatByteSize(receivedBytes);
  const summary =
    bytes === null ? received : t('transfer.amount', { received, total: formatByteSize(bytes) });
  if (status.state === 'paused') {
    return { summary, note: t(status.isInterrupted ? 'transfer.interrupted' : 'transfer.paused') };
  }
  if (!bytesPerSecond) return { summary, note: t('transfer.starting') };
  const speed = t('transfer.speed', { size: formatByteSize(bytesPerSecond) });
  if (bytes === null) return { summary, note: speed };
  return {
    summary,
    note: `${formatTimeLeft((bytes - receivedBytes) / bytesPerSecond)} · ${speed}`,
  };
}
