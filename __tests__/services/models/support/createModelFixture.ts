import { createStore } from 'zustand/vanilla';

import { createAccountService } from '@/services/account/createAccountService';
import { createLocalModelService } from '@/services/models/createLocalModelService';
import { createModelCatalog } from '@/services/models/createModelCatalog';
import type { LocalModelService } from '@/services/models/LocalModelService';
import type { ModelCatalog } from '@/services/models/ModelCatalog';
import { findModel } from '@/services/models/modelRecords';
import { DISCONNECTED_OLLAMA_STATE } from '@/store/ollamaStore';
import type { DownloadSource, LocalModel, ModelFileStatus } from '@/types/localModel';

import { createTestAdapters, type TestAdapters } from '../../../support/createTestAdapters';
import { createTestContext, type TestContext } from '../../../support/createTestContext';
import { waitUntil } from '../../../support/waitUntil';
import { createGgufFixture } from './ggufFixtures';

/** The model services on one device, with helpers that read their state. */
export async function createModelFixture(adapters: TestAdapters = createTestAdapters()) {
  const context: TestContext = await createTestContext(adapters);
  const localModels: LocalModelService = await createLocalModelService(context);
  const account = await createAccountService(context);
  const ollama = {
    store: createStore(() => DISCONNECTED_OLLAMA_STATE),
    refreshModels: async () => {},
  };
  const catalog: ModelCatalog = createModelCatalog(context, { account, ollama, localModels });

  function getModelRecord(modelId: string): LocalModel {
    const model = findModel(localModels.store, modelId);
    if (!model) throw new Error(`modelId ${modelId} has no record`);
    return model;
  }

  /** Resolves to the status of the weights once they are no longer being transferred. */
  function waitForTransferEnd(modelId: string): Promise<ModelFileStatus> {
    return waitUntil(() => {
      const { status } = getModelRecord(modelId).weights;
      return status.state !== 'downloading' && status;
    });
  }

  return {
    adapters,
    context,
    localModels,
    catalog,
    ollama,
    getModelRecord,
    waitForTransferEnd,
    readWeights: async (modelId: string) =>
      Buffer.from(await adapters.files.readBytes(getModelRecord(modelId).weights.path)),
    startDownload: (url: string, source: Partial<DownloadSource> = {}) =>
      localModels.downloadModel({ name: 'model', url, bytes: null, sha256: null, ...source }),
    async importModel(content: Buffer = createGgufFixture()): Promise<string> {
      adapters.pickers.queueFile('imported.gguf', content);
      const modelId = await localModels.importModel();
      if (!modelId) throw new Error('importModel returned no model id');
      await waitForTransferEnd(modelId);
      return modelId;
    },
  };
}

export type ModelFixture = Awaited<ReturnType<typeof createModelFixture>>;
