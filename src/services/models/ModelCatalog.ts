import type { StoreApi } from 'zustand/vanilla';

import type { Failure } from '@/types/SatchelError';
import type { DownloadSource } from '@/types/localModel';
import type { Availability, Model } from '@/types/model';

import type { AccessState } from './getAvailability';
import type { Prompt } from './LocalModelService';

export interface CatalogState {
  /** Local, Ollama, hosted and OpenRouter models, in that order. */
  models: Model[];
  modelsById: ReadonlyMap<string, Model>;
  /** The GGUF files that the server lists and this device does not have. */
  downloadSources: DownloadSource[];
  /** Most recent first. */
  recentModelIds: string[];
  access: AccessState;
  isRefreshing: boolean;
  /** Why the last request for the server's list failed. */
  refreshFailure: Failure | null;
}

export interface ModelCatalog {
  store: StoreApi<CatalogState>;
  getModel(modelId: string): Model | undefined;
  getAvailability(modelId: string): Availability;
  /** Returns the model for a new conversation: the user's default, a recent one, or any usable one. */
  getDefaultModel(): Model | undefined;
  /** Returns a chat model that is usable now and needs no internet, preferring recent ones. */
  findOfflineModel(): Model | undefined;
  recordUse(modelId: string): void;
  setContextTokens(modelId: string, contextTokens: number): void;
  /** Resolves to null unless the model is local. See `LocalModelService.countPromptTokens`. */
  countPromptTokens(model: Model, prompt: Prompt): Promise<number | null>;
  /** Reloads the server's list and the Ollama models. A failure keeps the cached lists. */
  refreshModels(): Promise<void>;
}
