import type { components } from '@/api/schema';
import type { Model } from '@/types/model';

export type ApiModel = components['schemas']['Model'];

/** Converts an entry of the server's model list. */
export function toModel(entry: ApiModel): Model {
  return {
    id: entry.id,
    source: entry.source,
    name: entry.name,
    capabilities: entry.capabilities,
    access: entry.access,
    contextTokens: entry.contextTokens,
    maxOutputTokens: entry.maxOutputTokens ?? undefined,
    canChat: entry.canChat,
    mediaEndpoint: entry.mediaEndpoint ?? undefined,
    speech: entry.speech,
    price: entry.price ?? undefined,
    fileSize: entry.fileSize,
    downloadState: 'none',
  };
}
