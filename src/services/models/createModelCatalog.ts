import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { AccountService } from '@/services/account/AccountService';
import type { OllamaService } from '@/services/connections/OllamaService';
import type { ServiceContext } from '@/services/ServiceContext';
import { createModelListingStore, createModelSettingsStore } from '@/store/catalogStores';
import type { Model } from '@/types/model';

import { type AccessState, getAvailability, isOfflineModel } from './getAvailability';
import type { LocalModelService } from './LocalModelService';
import { mergeModels } from './mergeModels';
import type { CatalogState, ModelCatalog } from './ModelCatalog';
import { startListingSync } from './startListingSync';

const MAX_RECENT_MODEL_COUNT = 5;

export interface CatalogDependencies {
  account: Pick<AccountService, 'store' | 'api'>;
  ollama: Pick<OllamaService, 'store' | 'refreshModels'>;
  localModels: Pick<LocalModelService, 'store' | 'countPromptTokens'>;
}

export function createModelCatalog(
  context: Pick<ServiceContext, 'adapters' | 'preferences' | 'networkState' | 'onDispose'>,
  { account, ollama, localModels }: CatalogDependencies,
): ModelCatalog {
  const { adapters, preferences, networkState } = context;
  const listing = createModelListingStore(adapters.keyValue);
  const settings = createModelSettingsStore(adapters.keyValue);

  const readSources = () => ({
    localModels: localModels.store.getState().models,
    ollamaModels: ollama.store.getState().models,
    entries: listing.getState().entries,
    contextTokensById: settings.getState().contextTokensById,
    totalMemoryBytes: adapters.device.totalMemoryBytes,
  });
  const readAccess = (): AccessState => ({
    isOnline: networkState.getState().isOnline,
    isOllamaReachable: ollama.store.getState().isReachable,
    hasOpenRouterKey: preferences.getState().hasOpenRouterKey,
    account: account.store.getState().account,
    totalMemoryBytes: adapters.device.totalMemoryBytes,
  });

  let sources = readSources();
  const store = createStore<CatalogState>(() => ({
    ...mergeModels(sources),
    recentModelIds: settings.getState().recentModelIds,
    access: readAccess(),
    refreshFailure: null,
    isRefreshing: false,
  }));

  /** Keeps the identity of whatever did not change, so that subscribers do not render again. */
  function updateState(): void {
    const previousSources = sources;
    sources = readSources();
    const access = readAccess();
    store.setState((state) => ({
      ...(shallow(sources, previousSources) ? {} : mergeModels(sources)),
      access: shallow(access, state.access) ? state.access : access,
      recentModelIds: settings.getState().recentModelIds,
    }));
  }

  const getModel = (modelId: string) => store.getState().modelsById.get(modelId);

  /** Returns the first chat model that is usable now: a recent one, or else in catalogue order. */
  function findUsableModel(isCandidate: (model: Model) => boolean): Model | undefined {
    const { models, recentModelIds, access } = store.getState();
    return [...recentModelIds.flatMap((id) => getModel(id) ?? []), ...models].find(
      (model) => model.canChat && isCandidate(model) && getAvailability(model, access).isAvailable,
    );
  }

  const sourceStores = [localModels.store, ollama.store, account.store, listing, settings];
  for (const source of [...sourceStores, preferences, networkState]) {
    context.onDispose(source.subscribe(updateState));
  }
  const refreshListing = startListingSync(context, account, listing, (status) =>
    store.setState(status),
  );

  return {
    store,
    getModel,
    getAvailability: (modelId) => getAvailability(getModel(modelId), store.getState().access),
    findOfflineModel: () => findUsableModel(isOfflineModel),

    getDefaultModel() {
      const { defaultModelId } = preferences.getState();
      const { recentModelIds } = store.getState();
      // A model that bills the user's key is never chosen for them.
      const isSafeChoice = ({ id, access }: Model) =>
        access !== 'byok' || recentModelIds.includes(id);
      return getModel(defaultModelId ?? '') ?? findUsableModel(isSafeChoice);
    },

    recordUse(modelId) {
      const { recentModelIds } = settings.getState();
      if (recentModelIds[0] === modelId) return;
      const modelIds = [modelId, ...recentModelIds.filter((id) => id !== modelId)];
      settings.setState({ recentModelIds: modelIds.slice(0, MAX_RECENT_MODEL_COUNT) });
    },

    setContextTokens(modelId, contextTokens) {
      settings.setState(({ contextTokensById }) => ({
        contextTokensById: { ...contextTokensById, [modelId]: contextTokens },
      }));
    },

    countPromptTokens: async (model, prompt) =>
      model.source === 'local' ? localModels.countPromptTokens(model, prompt) : null,

    async refreshModels() {
      await Promise.all([refreshListing(), ollama.refreshModels()]);
    },
  };
}
