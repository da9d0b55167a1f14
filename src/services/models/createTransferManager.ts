import type { PickedFile } from '@/adapters/Pickers';
import type { ServiceContext } from '@/services/ServiceContext';
import type { LocalModelStore, TransferStore } from '@/store/localModelStore';
import { toFailure } from '@/types/SatchelError';
import type { ModelFile } from '@/types/localModel';

import { copyPickedFile } from './copyPickedFile';
import { downloadWithRetries } from './download/downloadWithRetries';
import { installModelFile } from './installModelFile';
import { findFile, getPartialPath, updateFile } from './modelRecords';

/** Runs at most one transfer per file. Outcomes go to the stores. */
export interface TransferManager {
  startDownload(path: string): void;
  startImport(path: string, pickedFile: PickedFile): void;
  /** Resolves when the file is no longer written to. It leaves the status as it is. */
  stopTransfer(path: string): Promise<void>;
}

/** Fills the partial file and resolves to whether it is complete. */
type FillPartialFile = (signal: AbortSignal) => Promise<boolean>;

export function createTransferManager(
  { adapters, i18n, onDispose }: Pick<ServiceContext, 'adapters' | 'i18n' | 'onDispose'>,
  store: LocalModelStore,
  transferStore: TransferStore,
): TransferManager {
  const transfers = new Map<string, { controller: AbortController; completion: Promise<void> }>();

  async function stopTransfer(path: string): Promise<void> {
    const transfer = transfers.get(path);
    transfer?.controller.abort();
    await transfer?.completion;
  }

  async function installFile(file: ModelFile): Promise<void> {
    const receivedBytes = transferStore.getState()[file.path]?.receivedBytes ?? 0;
    transferStore.setState({
      [file.path]: { phase: 'verifying', receivedBytes, bytesPerSecond: null },
    });
    try {
      await installModelFile(adapters.files, store, file);
    } finally {
      transferStore.setState({ [file.path]: undefined });
    }
  }

  async function runTransfer(path: string, fill: FillPartialFile, signal: AbortSignal) {
    // The transfer that this one replaced may have been installing the file.
    if (signal.aborted || findFile(store, path)?.status.state === 'ready') return;
    try {
      const isComplete = await fill(signal);
      const file = findFile(store, path);
      if (isComplete && file && !signal.aborted) await installFile(file);
    } catch (error) {
      if (signal.aborted) return;
      updateFile(store, path, { status: { state: 'failed', failure: toFailure(error) } });
    }
  }

  function startTransfer(path: string, fill: FillPartialFile): void {
    const controller = new AbortController();
    const stopBackgroundWork = adapters.lifecycle.startBackgroundWork({
      title: i18n.t('models:notification.transferTitle'),
      description: i18n.t('models:notification.transferDescription'),
    });
    updateFile(store, path, { status: { state: 'downloading' } });
    const completion = stopTransfer(path)
      .then(() => runTransfer(path, fill, controller.signal))
      .finally(() => {
        stopBackgroundWork();
        if (transfers.get(path)?.controller === controller) transfers.delete(path);
      });
    transfers.set(path, { controller, completion });
  }

  onDispose(async () => {
    await Promise.all([...transfers.keys()].map(stopTransfer));
  });

  return {
    stopTransfer,
    startDownload: (path) =>
      startTransfer(path, (signal) =>
        downloadWithRetries({ adapters, store, transferStore }, path, signal),
      ),
    startImport: (path, pickedFile) =>
      startTransfer(path, async () => {
        await copyPickedFile(adapters.files, pickedFile, getPartialPath(path));
        return true;
      }),
  };
}
