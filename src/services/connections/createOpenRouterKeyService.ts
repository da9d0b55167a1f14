import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Adapters } from '@/adapters/Adapters';
import { REQUEST_TIMEOUT_MS } from '@/api/createApiClient';
import { createOpenRouterClient } from '@/services/providers/openrouter/createOpenRouterClient';
import { SatchelError } from '@/types/SatchelError';

import type { ServiceContext } from '../ServiceContext';
import type {
  OpenRouterKeyService,
  OpenRouterKeyState,
  OpenRouterKeyUsage,
} from './OpenRouterKeyService';
import { parseOpenRouterKey } from './parseOpenRouterKey';

const SUFFIX_LENGTH = 4;

const keyResponseSchema = z.object({
  data: z.object({ usage: z.number().default(0), limit_remaining: z.number().nullish() }),
});

export type OpenRouterKeyContext = Pick<ServiceContext, 'preferences'> & {
  adapters: Pick<Adapters, 'secrets' | 'openRouterBaseUrl'> & {
    network: Pick<Adapters['network'], 'fetch'>;
  };
};

export async function createOpenRouterKeyService({
  adapters,
  preferences,
}: OpenRouterKeyContext): Promise<OpenRouterKeyService> {
  const { secrets, network, openRouterBaseUrl: baseUrl } = adapters;
  const store = createStore<OpenRouterKeyState>(() => ({ keySuffix: null }));

  function publishKey(key: string | null): void {
    store.setState({ keySuffix: key?.slice(-SUFFIX_LENGTH) ?? null });
    preferences.setState({ hasOpenRouterKey: key !== null });
  }

  function getKey(): Promise<string | null> {
    return secrets.getSecret('openRouterKey');
  }

  async function fetchUsage(key: string): Promise<OpenRouterKeyUsage> {
    const client = createOpenRouterClient({ baseUrl, fetch: network.fetch, key });
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const { data } = await client.fetchJson(keyResponseSchema, 'key', { signal });
    return { spentUsd: data.usage, remainingUsd: data.limit_remaining ?? null };
  }

  async function saveKey(input: string): Promise<OpenRouterKeyUsage> {
    const key = parseOpenRouterKey(input);
    if (key === null) throw new SatchelError('openrouter_key_malformed', 'input is not a key');
    const usage = await fetchUsage(key);
    await secrets.setSecret('openRouterKey', key);
    publishKey(key);
    return usage;
  }

  async function testKey(): Promise<OpenRouterKeyUsage> {
    const key = await getKey();
    if (key === null) throw new SatchelError('openrouter_key_missing', 'openRouterKey is null');
    return fetchUsage(key);
  }

  async function removeKey(): Promise<void> {
    await secrets.deleteSecret('openRouterKey');
    publishKey(null);
  }

  // Secure storage is the record: a backup restores the preferences but not the key.
  publishKey(await getKey());
  return { store, saveKey, testKey, removeKey, getKey };
}
