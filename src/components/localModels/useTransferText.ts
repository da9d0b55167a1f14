import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import type { ModelFile, TransferProgress } from '@/types/localModel';

const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;

/** Describes a file that is not ready: its failure, or its progress, speed and time left. */
export function useTransferText(file: ModelFile, progress: TransferProgress | undefined): string {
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

  if (status.state === 'failed') return translateFailure(status.failure);
  if (progress?.phase === 'verifying') return t('transfer.verifying');
  if (file.url === null) return t('transfer.importing');

  const received = formatByteSize(receivedBytes);
  const amount =
    bytes === null ? received : t('transfer.amount', { received, total: formatByteSize(bytes) });
  if (status.state === 'paused') {
    return `${t(status.isInterrupted ? 'transfer.interrupted' : 'transfer.paused')} · ${amount}`;
  }
  if (!bytesPerSecond) return receivedBytes === 0 ? t('transfer.starting') : amount;
  const speed = t('transfer.speed', { size: formatByteSize(bytesPerSecond) });
  if (bytes === null) return `${amount} · ${speed}`;
  return `${amount}\n${formatTimeLeft((bytes - receivedBytes) / bytesPerSecond)} · ${speed}`;
}
