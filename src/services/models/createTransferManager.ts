import type { PickedFile } from '@/adapters/Pickers';
import { waitForDelay } from '@/services/providers/waitForDelay';
import type { ServiceContext } from '@/services/ServiceContext';
import type { LocalModelStore, TransferStore } from '@/store/localModelStore';
import { AppError, toFailure } from '@/types/AppError';
import type { ModelFile, ModelFileStatus } from '@/types/localModel';

import { receiveFile } from './download/receiveFile';
import { installModelFile } from './installModelFile';
import { findFile, getPartialPath, MODELS_DIRECTORY, updateFile } from './modelFiles';
import { writeWithSpaceCheck } from './writeWithSpaceCheck';

/** The waits after consecutive attempts that received nothing. */
const RETRY_DELAYS_MS = [5_000, 15_000, 60_000];

/** Runs at most one transfer per file. Outcomes go to the stores. */
export interface TransferManager {
  startDownload(path: string): void;
  startImport(path: string, pickedFile: PickedFile): void;
  /** Resolves when the file is no longer written to. It leaves the status as it is. */
  stopTransfer(path: string): Promise<void>;
}

interface Transfer {
  controller: AbortController;
  completion: Promise<void>;
}

export function createTransferManager(
  context: Pick<ServiceContext, 'adapters' | 'i18n' | 'onDispose'>,
  store: LocalModelStore,
  transferStore: TransferStore,
): TransferManager {
  const { adapters, i18n } = context;
  const { files, lifecycle } = adapters;
  const transfers = new Map<string, Transfer>();
  const setStatus = (path: string, status: ModelFileStatus) => updateFile(store, path, { status });
  const getReceivedBytes = (path: string) => transferStore.getState()[path]?.receivedBytes ?? 0;

  async function stopTransfer(path: string): Promise<void> {
    const transfer = transfers.get(path);
    transfer?.controller.abort();
    await transfer?.completion;
  }

  async function installFile(file: ModelFile): Promise<void> {
    const receivedBytes = getReceivedBytes(file.path);
    transferStore.setState({
      [file.path]: { phase: 'verifying', receivedBytes, bytesPerSecond: null },
    });
    try {
      await installModelFile(files, store, file);
    } finally {
      transferStore.setState({ [file.path]: undefined });
    }
  }

  /** `receive` fills the partial file and resolves to whether it is complete. */
  function startTransfer(path: string, receive: (signal: AbortSignal) => Promise<boolean>): void {
    const previousCompletion = stopTransfer(path);
    const controller = new AbortController();
    const { signal } = controller;
    const stopBackgroundWork = lifecycle.startBackgroundWork({
      title: i18n.t('models:notification.transferTitle'),
      description: i18n.t('models:notification.transferDescription'),
    });
    setStatus(path, { state: 'downloading' });

    async function runTransfer(): Promise<void> {
      try {
        await previousCompletion;
        const isComplete = !signal.aborted && (await receive(signal));
        const file = findFile(store, path);
        if (isComplete && file && !signal.aborted) await installFile(file);
      } catch (error) {
        if (!signal.aborted) setStatus(path, { state: 'failed', failure: toFailure(error) });
      } finally {
        stopBackgroundWork();
        if (transfers.get(path)?.controller === controller) transfers.delete(path);
      }
    }
    transfers.set(path, { controller, completion: runTransfer() });
  }

  /** Resolves to false if the connection was lost. */
  async function attemptDownload(path: string, signal: AbortSignal): Promise<boolean> {
    const file = findFile(store, path);
    // The previous transfer may have been installing the file when this one replaced it.
    if (!file?.url || file.status.state === 'ready') return false;
    setStatus(path, { state: 'downloading' });
    try {
      await receiveFile(adapters, file, {
        url: file.url,
        signal,
        onResponse: (changes) => updateFile(store, path, changes),
        onProgress: (progress) => transferStore.setState({ [path]: progress }),
      });
      return true;
    } catch (error) {
      if (!(error instanceof AppError && error.code === 'download_interrupted')) throw error;
      if (!signal.aborted) setStatus(path, { state: 'paused', isInterrupted: true });
      return false;
    }
  }

  async function downloadWithRetries(path: string, signal: AbortSignal): Promise<boolean> {
    let retryIndex = 0;
    while (!signal.aborted) {
      const initialBytes = getReceivedBytes(path);
      if (await attemptDownload(path, signal)) return true;
      if (getReceivedBytes(path) > initialBytes) retryIndex = 0;
      const delayMs = RETRY_DELAYS_MS[retryIndex++];
      const isInterrupted = findFile(store, path)?.status.state === 'paused';
      if (delayMs === undefined || !isInterrupted) break;
      await waitForDelay(delayMs, signal);
    }
    return false;
  }

  async function copyPickedFile(path: string, { uri, bytes }: PickedFile): Promise<boolean> {
    const partialPath = getPartialPath(path);
    try {
      await writeWithSpaceCheck(files, { requiredBytes: bytes, totalBytes: bytes }, () =>
        files.importFile(uri, partialPath),
      );
    } catch (error) {
      await files.deletePath(partialPath);
      throw error;
    }
    await files.excludeFromBackup(MODELS_DIRECTORY);
    return true;
  }

  context.onDispose(async () => {
    await Promise.all([...transfers.keys()].map(stopTransfer));
  });

  return {
    startDownload: (path) => startTransfer(path, (signal) => downloadWithRetries(path, signal)),
    startImport: (path, pickedFile) => startTransfer(path, () => copyPickedFile(path, pickedFile)),
    stopTransfer,
  };
}
