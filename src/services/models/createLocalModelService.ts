import type { PickedFile } from '@/adapters/Pickers';
import { createLlamaRuntime } from '@/services/providers/local/createLlamaRuntime';
import { createLocalProvider } from '@/services/providers/local/createLocalProvider';
import type { ServiceContext } from '@/services/ServiceContext';
import { createLocalModelStore, createTransferStore } from '@/store/localModelStore';
import type { DownloadSource, LocalModel, ModelFile } from '@/types/localModel';

import { createTransferManager } from './createTransferManager';
import { inspectUrl } from './download/inspectUrl';
import { startAutoResume } from './download/startAutoResume';
import type { LocalModelService } from './LocalModelService';
import {
  findModel,
  getNameFromFileName,
  getPartialPath,
  listModelFiles,
  MODELS_DIRECTORY,
  updateFile,
  updateModel,
} from './modelRecords';
import { reconcileModels } from './reconcileModels';

export type LocalModelContext = Pick<
  ServiceContext,
  'adapters' | 'networkState' | 'i18n' | 'onDispose'
>;

export async function createLocalModelService(
  context: LocalModelContext,
): Promise<LocalModelService> {
  const { device, files, keyValue, network, pickers } = context.adapters;
  const store = createLocalModelStore(keyValue);
  const transferStore = createTransferStore();
  await reconcileModels(files, store, transferStore);
  const transfers = createTransferManager(context, store, transferStore);
  const runtime = createLlamaRuntime(context, store);
  startAutoResume(context, store, transfers);

  function createFile(source: DownloadSource | PickedFile): ModelFile {
    const isDownload = 'url' in source;
    return {
      path: `${MODELS_DIRECTORY}/${device.createUuid()}.gguf`,
      url: isDownload ? source.url : null,
      bytes: source.bytes,
      sha256: isDownload ? source.sha256 : null,
      validator: null,
      isMeteredAllowed: context.networkState.getState().isMetered,
      status: { state: 'downloading' },
    };
  }

  function addModel(name: string, weights: ModelFile, listedId?: string): string {
    const model: LocalModel = {
      id: listedId ?? `local:${device.createUuid()}`,
      name,
      isListed: listedId !== undefined,
      metadata: null,
      weights,
      projector: null,
      loadPolicy: { hasCrashed: false, isCpuOnly: false, approvedMemoryBytes: 0 },
    };
    store.setState(({ models }) => ({ models: [...models, model] }));
    return model.id;
  }

  function addProjector(modelId: string, source: DownloadSource | PickedFile): string {
    const projector = createFile(source);
    updateModel(store, modelId, () => ({ projector }));
    return projector.path;
  }

  async function deleteFromDisk({ path }: ModelFile): Promise<void> {
    await transfers.stopTransfer(path);
    await files.deletePath(getPartialPath(path));
    await files.deletePath(path);
    transferStore.setState({ [path]: undefined });
  }

  return {
    store,
    transferStore,
    runtimeStore: runtime.store,
    provider: createLocalProvider(context, runtime),
    countPromptTokens: runtime.countPromptTokens,
    unloadModel: runtime.unloadModel,
    inspectUrl: (url) => inspectUrl(network.fetch, url),

    downloadModel(source) {
      if (source.modelId && findModel(store, source.modelId)) return source.modelId;
      const weights = createFile(source);
      const modelId = addModel(source.name, weights, source.modelId);
      transfers.startDownload(weights.path);
      return modelId;
    },

    downloadProjector(modelId, source) {
      transfers.startDownload(addProjector(modelId, source));
    },

    async importModel() {
      const pickedFile = await pickers.pickFile();
      if (!pickedFile) return null;
      const weights = createFile(pickedFile);
      const modelId = addModel(getNameFromFileName(pickedFile.fileName), weights);
      transfers.startImport(weights.path, pickedFile);
      return modelId;
    },

    async importProjector(modelId) {
      const pickedFile = await pickers.pickFile();
      if (pickedFile) transfers.startImport(addProjector(modelId, pickedFile), pickedFile);
      return pickedFile !== null;
    },

    async pauseDownload(modelId, role) {
      const file = findModel(store, modelId)?.[role];
      if (!file || file.status.state === 'ready') return;
      updateFile(store, file.path, { status: { state: 'paused', isInterrupted: false } });
      await transfers.stopTransfer(file.path);
    },

    resumeDownload(modelId, role) {
      const file = findModel(store, modelId)?.[role];
      if (!file?.url || file.status.state === 'ready') return;
      if (context.networkState.getState().isMetered) {
        updateFile(store, file.path, { isMeteredAllowed: true });
      }
      transfers.startDownload(file.path);
    },

    // The record is deleted first: after a kill, the next launch deletes the orphan files.
    async deleteFile(modelId, role) {
      const model = findModel(store, modelId);
      const file = model?.[role];
      if (!model || !file) return;
      if (role === 'projector') updateModel(store, modelId, () => ({ projector: null }));
      else store.setState(({ models }) => ({ models: models.filter(({ id }) => id !== modelId) }));
      const deletedFiles = role === 'projector' ? [file] : listModelFiles([model]);
      if (file.status.state === 'ready') await runtime.unloadModel(modelId);
      await Promise.all(deletedFiles.map(deleteFromDisk));
    },

    updateLoadPolicy(modelId, changes) {
      updateModel(store, modelId, ({ loadPolicy }) => ({
        loadPolicy: { ...loadPolicy, ...changes },
      }));
    },
  };
}
