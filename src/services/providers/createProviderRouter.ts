import type { Adapters } from '@/adapters/Adapters';
import type { Network } from '@/adapters/Network';
import type { Model } from '@/types/model';
import type { Provider } from '@/types/reply';

import { createOllamaProvider, type OllamaProviderOptions } from './ollama/createOllamaProvider';
import {
  createOpenRouterProvider,
  type OpenRouterProviderOptions,
} from './openrouter/createOpenRouterProvider';
import { isFreeOnOpenRouter } from './openrouter/isFreeOnOpenRouter';
import { createServerProvider, type ServerProviderOptions } from './satchel/createServerProvider';

export interface ProviderRouterContext {
  adapters: Pick<Adapters, 'serverUrl' | 'openRouterBaseUrl'> & {
    network: Pick<Network, 'fetch' | 'openSocket'>;
  };
}

export interface ProviderRouterDependencies {
  account: ServerProviderOptions['account'];
  ollama: OllamaProviderOptions['ollama'];
  openRouterKey: OpenRouterProviderOptions['openRouterKey'];
  localProvider: Provider;
}

/** Returns one Provider that passes each request to the provider that serves its model. */
export function createProviderRouter(
  { adapters }: ProviderRouterContext,
  { account, ollama, openRouterKey, localProvider }: ProviderRouterDependencies,
): Provider {
  const { serverUrl, openRouterBaseUrl: baseUrl } = adapters;
  const { fetch, openSocket } = adapters.network;
  const serverProvider = createServerProvider({ serverUrl, openSocket, account });
  const openRouterProvider = createOpenRouterProvider({ baseUrl, fetch, openRouterKey });
  const ollamaProvider = createOllamaProvider({ fetch, ollama });

  function selectProvider(model: Model): Provider {
    if (model.source === 'local') return localProvider;
    if (model.source === 'ollama') return ollamaProvider;
    if (model.access === 'byok') return openRouterProvider;
    // The proxy needs an account, so a local profile calls a free model with its own key.
    const needsOwnKey = account.getSessionToken() === null && isFreeOnOpenRouter(model);
    return needsOwnKey ? openRouterProvider : serverProvider;
  }

  return {
    streamReply: (request, signal) => selectProvider(request.model).streamReply(request, signal),
  };
}
