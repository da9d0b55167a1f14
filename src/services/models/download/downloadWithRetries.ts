import type { Adapters } from '@/adapters/Adapters';
import { waitForDelay } from '@/services/providers/waitForDelay';
import type { LocalModelStore, TransferStore } from '@/store/localModelStore';
import { SatchelError } from '@/types/SatchelError';

import { findFile, updateFile } from '../modelRecords';
import { receiveFile } from './receiveFile';

/** The delays after consecutive attempts that received nothing. */
const RETRY_DELAYS_MS = [5_000, 15_000, 60_000];

interface DownloadDependencies {
  adapters: Pick<Adapters, 'files' | 'network'>;
  store: LocalModelStore;
  transferStore: TransferStore;
}

/** Resolves to false if the connection was lost or `signal` aborted. */
async function attemptDownload(
  { adapters, store, transferStore }: DownloadDependencies,
  path: string,
  signal: AbortSignal,
): Promise<boolean> {
  const file = findFile(store, path);
  if (!file?.url) return false;
  updateFile(store, path, { status: { state: 'downloading' } });
  try {
    await receiveFile(adapters, file, {
      url: file.url,
      signal,
      onResponse: (changes) => updateFile(store, path, changes),
      onProgress: (progress) => transferStore.setState({ [path]: progress }),
    });
    return true;
  } catch (error) {
    if (error instanceof SatchelError && error.code === 'download_interrupted') return false;
    throw error;
  }
}

/** Fills the partial file and resolves to whether it is complete. It is paused between attempts. */
export async function downloadWithRetries(
  dependencies: DownloadDependencies,
  path: string,
  signal: AbortSignal,
): Promise<boolean> {
  const getReceivedBytes = () => dependencies.transferStore.getState()[path]?.receivedBytes ?? 0;
  let retryIndex = 0;
  let maxReceivedBytes = getReceivedBytes();
  while (!signal.aborted) {
    if (await attemptDownload(dependencies, path, signal)) return true;
    if (signal.aborted) break;
    updateFile(dependencies.store, path, { status: { state: 'paused', isInterrupted: true } });
    // A server without Range support starts again each time, which must not count as progress.
    if (getReceivedBytes() > maxReceivedBytes) retryIndex = 0;
    maxReceivedBytes = Math.max(maxReceivedBytes, getReceivedBytes());
    const delayMs = RETRY_DELAYS_MS[retryIndex++];
    if (delayMs === undefined) break;
    await waitForDelay(delayMs, signal);
  }
  return false;
}
