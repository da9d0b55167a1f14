import type { ServerContext } from '../context.js';
import { formatModelId } from './model-id.js';
import type { ModelsFile } from './models-file.js';
import {
  fetchEntries,
  fetchSpeechEntries,
  type OpenRouterSpeechEntry,
} from './openrouter-listing.js';
import { isUsable, toFreeImageModel, toModel } from './openrouter-model.js';
import type { Model } from './schemas.js';

const REFRESH_INTERVAL_MS = 15 * 60_000;
const RETRY_INTERVAL_MS = 30_000;

/** A model that an upstream serves, with the name that the upstream knows it by. */
export interface RemoteModel {
  model: Model;
  upstreamModel: string;
}

export interface ModelCatalog {
  readonly hostedModels: Model[];
  listModels(): Promise<Model[]>;
  findRemoteModel(modelId: string): Promise<RemoteModel | undefined>;
}

type CatalogContext = Pick<ServerContext, 'config' | 'logger' | 'getNow'>;

const TEXT_MODEL_FIELDS = { canChat: true, mediaEndpoint: null, price: null } as const;

function toHostedModel({ id, upstreamModel, ...entry }: ModelsFile['hosted'][number]): RemoteModel {
  const fields = { id: formatModelId('hosted', id), source: 'hosted', access: 'plan' } as const;
  return { model: { ...fields, ...entry, ...TEXT_MODEL_FIELDS }, upstreamModel };
}

function toDownloadModel({ id, ...entry }: ModelsFile['downloads'][number]): Model {
  const fields = { id: formatModelId('local', id), source: 'local', access: 'free' } as const;
  return { ...fields, ...entry, ...TEXT_MODEL_FIELDS, maxOutputTokens: null };
}

async function fetchOpenRouterModels(
  { config, logger, getNow }: CatalogContext,
  freeImageModelIds: string[],
): Promise<RemoteModel[]> {
  const [entries, speechEntries] = await Promise.all([
    fetchEntries(config.OPENROUTER_BASE_URL),
    fetchSpeechEntries(config.OPENROUTER_BASE_URL).catch(
      (error: unknown): OpenRouterSpeechEntry[] => {
        logger.warn({ err: error }, 'OpenRouter speech listing failed; using default parameters');
        return [];
      },
    ),
  ]);

  return entries
    .filter((entry) => isUsable(entry, getNow()))
    .map((entry): RemoteModel => {
      const speechEntry = speechEntries.find(({ id }) => id === entry.id);
      const model = toModel(entry, speechEntry);
      const upstreamModel = entry.id;
      // Without the server's key, a free model works only with the user's.
      if (!config.OPENROUTER_API_KEY) return { model: { ...model, access: 'byok' }, upstreamModel };
      const isFreeImage = model.mediaEndpoint === 'images' && freeImageModelIds.includes(entry.id);
      return { model: isFreeImage ? toFreeImageModel(model) : model, upstreamModel };
    });
}

/** Caches OpenRouter's listing. A stale one is served while it refreshes or OpenRouter is down. */
export function createModelCatalog(context: CatalogContext, modelsFile: ModelsFile): ModelCatalog {
  const { config, logger, getNow } = context;
  const hostedModels = config.HOSTED_BASE_URL ? modelsFile.hosted.map(toHostedModel) : [];
  const downloadModels = modelsFile.downloads.map(toDownloadModel);
  const freeImageModelIds = modelsFile.freeImageModels.map(({ id }) => id);

  let openRouterModels: RemoteModel[] | undefined;
  let latestRefresh = Promise.resolve();
  let nextRefreshAtMs = 0;

  async function refreshOpenRouterModels(): Promise<void> {
    nextRefreshAtMs = getNow().getTime() + RETRY_INTERVAL_MS;
    try {
      openRouterModels = await fetchOpenRouterModels(context, freeImageModelIds);
      nextRefreshAtMs = getNow().getTime() + REFRESH_INTERVAL_MS;
    } catch (error) {
      logger.warn({ err: error }, 'OpenRouter listing failed');
    }
  }

  async function getOpenRouterModels(): Promise<RemoteModel[]> {
    if (getNow().getTime() >= nextRefreshAtMs) latestRefresh = refreshOpenRouterModels();
    if (!openRouterModels) await latestRefresh;
    return openRouterModels ?? [];
  }

  return {
    hostedModels: hostedModels.map(({ model }) => model),
    async listModels() {
      const remoteModels = [...hostedModels, ...(await getOpenRouterModels())];
      return [...downloadModels, ...remoteModels.map(({ model }) => model)];
    },
    async findRemoteModel(modelId) {
      const isOpenRouter = modelId.startsWith('openrouter:');
      const candidates = isOpenRouter ? await getOpenRouterModels() : hostedModels;
      return candidates.find(({ model }) => model.id === modelId);
    },
  };
}
