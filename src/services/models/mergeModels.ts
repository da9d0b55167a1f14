import type { DownloadSource, LocalModel } from '@/types/localModel';
import type { Model } from '@/types/model';

import type { CatalogState } from './ModelCatalog';
import { toCatalogModel } from './toCatalogModel';
import { type ApiModel, toModel } from './toModel';

interface ModelSources {
  localModels: LocalModel[];
  ollamaModels: Model[];
  entries: ApiModel[];
  contextTokensById: Record<string, number | undefined>;
  totalMemoryBytes: number | null;
}

function toDownloadSources({ id, name, url, fileSize, sha256 }: ApiModel): DownloadSource[] {
  return url ? [{ modelId: id, name, url, bytes: fileSize ?? null, sha256: sha256 ?? null }] : [];
}

/** Merges the four sources. A downloaded model replaces its entry in the server's list. */
export function mergeModels(
  sources: ModelSources,
): Pick<CatalogState, 'models' | 'modelsById' | 'downloadSources'> {
  const { localModels, ollamaModels, entries, contextTokensById, totalMemoryBytes } = sources;
  const getEntries = (source: Model['source']) =>
    entries.filter((entry) => entry.source === source);
  const applyContextTokens = (model: Model): Model => ({
    ...model,
    contextTokens: contextTokensById[model.id] ?? model.contextTokens,
  });

  const localEntries = getEntries('local');
  const deviceModels = localModels.map((model) => {
    const entry = localEntries.find(({ id }) => id === model.id);
    return toCatalogModel(model, totalMemoryBytes, entry?.capabilities);
  });
  const downloadEntries = localEntries.filter(
    (entry) => !localModels.some(({ id }) => id === entry.id),
  );
  const models = [
    ...deviceModels.map(applyContextTokens),
    ...downloadEntries.map(toModel),
    ...ollamaModels.map(applyContextTokens),
    ...[...getEntries('hosted'), ...getEntries('openrouter')].map(toModel),
  ];
  return {
    models,
    modelsById: new Map(models.map((model) => [model.id, model])),
    downloadSources: downloadEntries.flatMap(toDownloadSources),
  };
}
