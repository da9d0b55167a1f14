import { readResponse } from '@/api/readResponse';
import { toModel } from '@/services/models/toModel';
import { getUpstreamName, type Model } from '@/types/model';

import { CliError } from './CliError';
import type { Configuration } from './configuration';
import { createClient } from './credentials';

/** Returns the models that the server runs. Local models and the user's key stay on the phone. */
export async function fetchModels({ serverUrl, token }: Configuration): Promise<Model[]> {
  const { models } = await readResponse(createClient(serverUrl, token).GET('/models'));
  return models.filter((model) => model.source !== 'local' && model.access !== 'byok').map(toModel);
}

/** The default is a hosted model, so that text goes to OpenRouter only when the user chooses so. */
export function selectModel(models: Model[], query: string | undefined): Model {
  const name = query?.toLowerCase();
  const model = models.find((candidate) => {
    if (name === undefined) return candidate.source === 'hosted';
    const names = [candidate.id, getUpstreamName(candidate.id), candidate.name];
    return names.some((candidateName) => candidateName.toLowerCase() === name);
  });
  if (model) return model;
  const problem = query ? `There is no model "${query}".` : 'This server has no hosted model.';
  throw new CliError('usage', `${problem} Run "satchel models" and choose one with --model.`);
}
