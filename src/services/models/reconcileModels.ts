import type { FileSystem } from '@/adapters/FileSystem';
import type { LocalModelStore, TransferStore } from '@/store/localModelStore';
import type { ModelFile, ModelFileStatus } from '@/types/localModel';

import {
  getPartialPath,
  listModelFiles,
  MODELS_DIRECTORY,
  updateFile,
  updateModel,
} from './modelRecords';

function getLaunchStatus(file: ModelFile, sizeOnDisk: number | null): ModelFileStatus {
  if (sizeOnDisk !== null && sizeOnDisk === file.bytes) return { state: 'ready' };
  if (file.status.state === 'ready') {
    return { state: 'failed', failure: { code: 'model_file_missing' } };
  }
  if (file.status.state !== 'downloading') return file.status;
  if (file.url === null) return { state: 'failed', failure: { code: 'model_import_interrupted' } };
  return { state: 'paused', isInterrupted: true };
}

function recordLoadCrash(store: LocalModelStore): void {
  const { loadingModelId } = store.getState();
  if (loadingModelId === null) return;
  updateModel(store, loadingModelId, ({ loadPolicy }) => ({
    loadPolicy: { ...loadPolicy, hasCrashed: true },
  }));
  store.setState({ loadingModelId: null });
}

async function deleteOrphanFiles(files: FileSystem, modelFiles: ModelFile[]): Promise<void> {
  const knownPaths = modelFiles.flatMap(({ path, url }) =>
    url === null ? [path] : [path, getPartialPath(path)],
  );
  for (const name of await files.listDirectory(MODELS_DIRECTORY)) {
    const path = `${MODELS_DIRECTORY}/${name}`;
    if (!knownPaths.includes(path)) await files.deletePath(path);
  }
}

/** Brings the saved records in line with the disk at launch, however the last process ended. */
export async function reconcileModels(
  files: FileSystem,
  store: LocalModelStore,
  transferStore: TransferStore,
): Promise<void> {
  recordLoadCrash(store);
  const modelFiles = listModelFiles(store.getState().models);
  await deleteOrphanFiles(files, modelFiles);
  for (const file of modelFiles) {
    const status = getLaunchStatus(file, await files.getSize(file.path));
    if (status.state !== file.status.state) updateFile(store, file.path, { status });
    if (status.state === 'ready') continue;
    const receivedBytes = (await files.getSize(getPartialPath(file.path))) ?? 0;
    transferStore.setState({
      [file.path]: { phase: 'receiving', receivedBytes, bytesPerSecond: null },
    });
  }
}
