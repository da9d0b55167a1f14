import type { ApiModel } from '@/services/models/toModel';

/** Returns an entry of `GET /models`. Its source is the prefix of `id`. */
export function createModelEntry(id: string, overrides: Partial<ApiModel> = {}): ApiModel {
  return {
    id,
    source: id.split(':')[0] as ApiModel['source'],
    name: id,
    capabilities: [],
    access: 'free',
    contextTokens: 8192,
    maxOutputTokens: null,
    canChat: true,
    mediaEndpoint: null,
    price: null,
    ...overrides,
  };
}

export const HOSTED_ENTRY = createModelEntry('hosted:pro', {
  name: 'Satchel Pro',
  access: 'plan',
  capabilities: ['code', 'reasoning', 'vision', 'document'],
});
export const FREE_ENTRY = createModelEntry('openrouter:lab/open:free', {
  name: 'Open 70B',
  capabilities: ['code', 'document'],
});
export const PAID_ENTRY = createModelEntry('openrouter:lab/frontier', {
  name: 'Frontier Max',
  access: 'byok',
  capabilities: ['code', 'vision'],
  price: { promptUsdPerMillion: 3, completionUsdPerMillion: 15 },
});
export const VIDEO_ENTRY = createModelEntry('openrouter:lab/motion', {
  name: 'Motion 2',
  access: 'byok',
  capabilities: ['video'],
  canChat: false,
  mediaEndpoint: 'videos',
});
export const ONLINE_ENTRIES = [HOSTED_ENTRY, FREE_ENTRY, PAID_ENTRY, VIDEO_ENTRY];

/** Returns OpenRouter entries named "Lab: Model <index>". One in ten is free. */
export function generateModelEntries(entryCount: number): ApiModel[] {
  return Array.from({ length: entryCount }, (_, index) => {
    const isFree = index % 10 === 0;
    return {
      ...(isFree ? FREE_ENTRY : PAID_ENTRY),
      id: `openrouter:lab/model-${index}${isFree ? ':free' : ''}`,
      name: `Lab: Model ${index}`,
    };
  });
}
