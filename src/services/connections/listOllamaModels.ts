import { z } from 'zod';

import { tryParseJson } from '@/api/parseJson';
import { getKvBytesPerToken } from '@/services/models/getKvBytesPerToken';
import type { OllamaClient } from '@/services/providers/ollama/createOllamaClient';
import { readText } from '@/services/providers/readBody';
import { SatchelError } from '@/types/SatchelError';
import type { Capability, Model } from '@/types/model';

/** Ollama's own default of 4,096 is too small for the file tool, and memory grows with this value. */
const DEFAULT_CONTEXT_TOKENS = 8192;

const CAPABILITY_BY_OLLAMA_NAME: [name: string, capability: Capability][] = [
  ['thinking', 'reasoning'],
  ['vision', 'vision'],
  ['tools', 'document'],
];

const tagSchema = z.object({
  name: z.string(),
  size: z.number().optional(),
  remote_host: z.string().nullish(),
  capabilities: z.array(z.string()).nullish(),
  details: z.object({ context_length: z.number().nullish() }).nullish(),
});
const tagsSchema = z.object({ models: z.array(tagSchema).nullable() });
const detailsSchema = z.object({
  capabilities: z.array(z.string()).nullish(),
  model_info: z.record(z.string(), z.unknown()).nullish(),
});

type Tag = z.infer<typeof tagSchema>;
type Details = z.infer<typeof detailsSchema>;

function getTrainedContextTokens(tag: Tag, { model_info: info }: Details): number | undefined {
  const tokens =
    info?.[`${String(info['general.architecture'])}.context_length`] ?? tag.details?.context_length;
  return typeof tokens === 'number' && tokens > 0 ? tokens : undefined;
}

/** Returns null for a model that cannot chat, such as an embedding model. */
function toModel(tag: Tag, details: Details): Model | null {
  // Older servers report no capabilities.
  const names = details.capabilities ?? tag.capabilities ?? ['completion'];
  if (!names.includes('completion')) return null;

  const capabilities = CAPABILITY_BY_OLLAMA_NAME.filter(([name]) => names.includes(name)).map(
    ([, capability]) => capability,
  );
  const isCodeModel = names.includes('insert') || /code|devstral/i.test(tag.name);
  const maxContextTokens = getTrainedContextTokens(tag, details);
  return {
    id: `ollama:${tag.name}`,
    source: 'ollama',
    name: tag.name.replace(/:latest$/, ''),
    capabilities: isCodeModel ? ['code', ...capabilities] : capabilities,
    access: 'free',
    contextTokens: Math.min(maxContextTokens ?? Infinity, DEFAULT_CONTEXT_TOKENS),
    maxContextTokens,
    kvBytesPerToken: getKvBytesPerToken(details.model_info ?? {}),
    fileSize: tag.size,
    canChat: true,
    isRemote: Boolean(tag.remote_host),
    downloadState: 'none',
  };
}

/** One damaged model must not hide the others, so Ollama's refusal to show it yields no details. */
async function fetchDetails(client: OllamaClient, tag: Tag, signal: AbortSignal): Promise<Details> {
  try {
    const response = await client.fetchResponse('/api/show', { body: { model: tag.name }, signal });
    return tryParseJson(detailsSchema, await readText(response)) ?? {};
  } catch (error) {
    const refusalCodes = ['ollama_failed', 'ollama_model_missing', 'ollama_not_found'];
    if (error instanceof SatchelError && refusalCodes.includes(error.code)) return {};
    throw error;
  }
}

export async function listOllamaModels(
  client: OllamaClient,
  signal: AbortSignal,
): Promise<Model[]> {
  const response = await client.fetchResponse('/api/tags', { signal });
  const tags = tryParseJson(tagsSchema, await readText(response));
  if (!tags) throw new SatchelError('ollama_not_found', '/api/tags did not return a model list');
  const models = await Promise.all(
    (tags.models ?? []).map(async (tag) => toModel(tag, await fetchDetails(client, tag, signal))),
  );
  return models.filter((model) => model !== null);
}
