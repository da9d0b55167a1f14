import type { Environment } from '../src/config.js';
import { readModelsFile, type ModelsFile } from '../src/models/models-file.js';
import { SCRIPTED_MODELS_FILE } from './upstream/catalog.js';

function listScriptedDownloads(environment: Environment): ModelsFile['downloads'] {
  const {
    SCRIPTED_GGUF_URL: url,
    SCRIPTED_GGUF_SIZE: size,
    SCRIPTED_GGUF_SHA256: sha256,
  } = environment;
  if (!url || !size || !sha256) return [];
  const file = { url, sha256, fileSize: Number(size) };
  const name = 'Scripted test model';
  return [{ id: 'scripted', name, ...file, capabilities: ['document'], contextTokens: 8192 }];
}

/** A real upstream takes its models from `modelsFilePath`, and a scripted one lists its own. */
export function createDevModelsFile(environment: Environment, modelsFilePath: string): ModelsFile {
  const configured = readModelsFile(modelsFilePath);
  return {
    hosted: (environment.HOSTED_BASE_URL ? configured : SCRIPTED_MODELS_FILE).hosted,
    freeImageModels: (environment.OPENROUTER_API_KEY ? configured : SCRIPTED_MODELS_FILE)
      .freeImageModels,
    downloads: [...configured.downloads, ...listScriptedDownloads(environment)],
  };
}
