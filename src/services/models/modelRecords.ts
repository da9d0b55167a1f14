import type { LocalModelStore } from '@/store/localModelStore';
import type { LocalModel, ModelFile } from '@/types/localModel';

export const MODELS_DIRECTORY = 'models';
/** From this size, a download on mobile data needs the user's consent. */
const LARGE_DOWNLOAD_BYTES = 100_000_000;

/** Returns the path that holds a file's bytes until they are verified. */
export function getPartialPath(path: string): string {
  return `${path}.part`;
}

export function isLargeDownload(bytes: number | null): boolean {
  return bytes === null || bytes >= LARGE_DOWNLOAD_BYTES;
}

export function getNameFromFileName(fileName: string): string {
  return fileName.replace(/\.gguf$/i, '');
}

export function listModelFiles(models: LocalModel[]): ModelFile[] {
  return models.flatMap(({ weights, projector }) => (projector ? [weights, projector] : [weights]));
}

export function findModel(store: LocalModelStore, modelId: string): LocalModel | undefined {
  return store.getState().models.find((model) => model.id === modelId);
}

export function findFile(store: LocalModelStore, path: string): ModelFile | undefined {
  return listModelFiles(store.getState().models).find((file) => file.path === path);
}

/** Does nothing if the model has been deleted. */
export function updateModel(
  store: LocalModelStore,
  modelId: string,
  getChanges: (model: LocalModel) => Partial<LocalModel>,
): void {
  store.setState(({ models }) => ({
    models: models.map((model) =>
      model.id === modelId ? { ...model, ...getChanges(model) } : model,
    ),
  }));
}

/** Does nothing if the file has been deleted. */
export function updateFile(
  store: LocalModelStore,
  path: string,
  changes: Partial<ModelFile>,
): void {
  store.setState(({ models }) => ({
    models: models.map((model) => {
      const { weights, projector } = model;
      if (weights.path === path) return { ...model, weights: { ...weights, ...changes } };
      if (projector?.path === path) return { ...model, projector: { ...projector, ...changes } };
      return model;
    }),
  }));
}
