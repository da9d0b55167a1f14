import type { ServiceContext } from '@/services/ServiceContext';
import type { LocalModelStore } from '@/store/localModelStore';
import type { ModelFile } from '@/types/localModel';

import type { TransferManager } from '../createTransferManager';
import { isLargeDownload, listModelFiles, updateFile } from '../modelRecords';

function isActiveOrInterrupted({ url, status }: ModelFile): boolean {
  const isInterrupted = status.state === 'paused' && status.isInterrupted;
  return url !== null && (status.state === 'downloading' || isInterrupted);
}

/**
 * Resumes interrupted downloads when the app returns or the network changes. A large download that
 * began on Wi-Fi waits while the connection is metered.
 */
export function startAutoResume(
  context: Pick<ServiceContext, 'adapters' | 'networkState' | 'onDispose'>,
  store: LocalModelStore,
  transfers: TransferManager,
): void {
  function updateDownloads(): void {
    const { isOnline, isMetered } = context.networkState.getState();
    for (const file of listModelFiles(store.getState().models).filter(isActiveOrInterrupted)) {
      if (isMetered && !file.isMeteredAllowed && isLargeDownload(file.bytes)) {
        updateFile(store, file.path, { status: { state: 'paused', isInterrupted: true } });
        void transfers.stopTransfer(file.path);
      } else if (isOnline && file.status.state === 'paused') {
        transfers.startDownload(file.path);
      }
    }
  }

  context.onDispose(
    context.networkState.subscribe((state, previous) => {
      const hasChanged =
        state.isOnline !== previous.isOnline || state.isMetered !== previous.isMetered;
      if (hasChanged) updateDownloads();
    }),
  );
  context.onDispose(
    context.adapters.lifecycle.subscribe((event) => {
      if (event === 'foreground') updateDownloads();
    }),
  );
}
