import type { Adapters } from '@/adapters/Adapters';
import { createOllamaClient } from '@/services/providers/ollama/createOllamaClient';
import { createOllamaStore, DISCONNECTED_OLLAMA_STATE } from '@/store/ollamaStore';
import { SatchelError, toFailure } from '@/types/SatchelError';
import type { Model } from '@/types/model';

import type { ServiceContext } from '../ServiceContext';
import { listOllamaModels } from './listOllamaModels';
import type { OllamaConnection, OllamaService } from './OllamaService';
import { parseOllamaUrl } from './parseOllamaUrl';

const LISTING_TIMEOUT_MS = 10_000;
export const RETRY_DELAY_MS = 30_000;

/** The characters that an HTTP header value can hold, without spaces. */
const TOKEN_PATTERN = /^[!-~]*$/;

export type OllamaContext = Pick<ServiceContext, 'preferences' | 'networkState' | 'onDispose'> & {
  adapters: Pick<Adapters, 'keyValue' | 'secrets'> & {
    lifecycle: Pick<Adapters['lifecycle'], 'subscribe'>;
    network: Pick<Adapters['network'], 'fetch'>;
  };
};

/** Checks the saved server at launch, on foreground, on a network change, and while it is down. */
export function createOllamaService(context: OllamaContext): OllamaService {
  const { preferences, networkState } = context;
  const { keyValue, secrets, lifecycle, network } = context.adapters;
  const store = createOllamaStore(keyValue);
  let refreshController = new AbortController();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function getSavedUrl(): string | null {
    return parseOllamaUrl(preferences.getState().ollamaUrl ?? '');
  }

  async function getConnection(): Promise<OllamaConnection | null> {
    const baseUrl = getSavedUrl();
    if (baseUrl === null) return null;
    const token = store.getState().hasToken ? await secrets.getSecret('ollamaToken') : null;
    return { baseUrl, token };
  }

  async function fetchModels(connection: OllamaConnection, signal?: AbortSignal): Promise<Model[]> {
    const timeoutSignal = AbortSignal.timeout(LISTING_TIMEOUT_MS);
    const client = createOllamaClient(network.fetch, connection);
    try {
      return await listOllamaModels(
        client,
        signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
      );
    } catch (cause) {
      if (!timeoutSignal.aborted) throw cause;
      throw new SatchelError('ollama_timeout', `exceeded LISTING_TIMEOUT_MS ${LISTING_TIMEOUT_MS}`);
    }
  }

  /** Discards a check in progress, whose result would describe the previous server or network. */
  function cancelRefresh(): void {
    refreshController.abort();
    clearTimeout(retryTimer);
  }

  async function refreshModels(): Promise<void> {
    cancelRefresh();
    refreshController = new AbortController();
    const { signal } = refreshController;
    try {
      const connection = await getConnection();
      if (connection === null) return;
      const models = await fetchModels(connection, signal);
      if (!signal.aborted) store.setState({ models, isReachable: true, failure: null });
    } catch (error) {
      if (signal.aborted) return;
      store.setState({ isReachable: false, failure: toFailure(error) });
      retryTimer = setTimeout(refreshModels, RETRY_DELAY_MS);
    }
  }

  async function getSavedToken(baseUrl: string): Promise<string | null> {
    const saved = await getConnection();
    const isSameOrigin = saved && new URL(saved.baseUrl).origin === new URL(baseUrl).origin;
    return isSameOrigin ? saved.token : null;
  }

  async function connectServer(input: { url: string; token?: string }): Promise<void> {
    const baseUrl = parseOllamaUrl(input.url);
    if (baseUrl === null)
      throw new SatchelError('ollama_url_invalid', 'url is not an HTTP address');
    const token = input.token?.trim() || (await getSavedToken(baseUrl));
    if (token !== null && !TOKEN_PATTERN.test(token)) {
      throw new SatchelError(
        'ollama_token_invalid',
        'token has characters outside printable ASCII',
      );
    }
    const models = await fetchModels({ baseUrl, token }).catch((error: unknown) => {
      // The picker should agree with a failed test of the saved server.
      if (baseUrl === getSavedUrl()) void refreshModels();
      throw error;
    });

    if (token === null) await secrets.deleteSecret('ollamaToken');
    else await secrets.setSecret('ollamaToken', token);
    cancelRefresh();
    preferences.setState({ ollamaUrl: baseUrl });
    store.setState({ models, isReachable: true, failure: null, hasToken: token !== null });
  }

  async function removeServer(): Promise<void> {
    await secrets.deleteSecret('ollamaToken');
    cancelRefresh();
    preferences.setState({ ollamaUrl: null });
    store.setState(DISCONNECTED_OLLAMA_STATE);
  }

  const unsubscribeNetwork = networkState.subscribe(() => void refreshModels());
  const unsubscribeLifecycle = lifecycle.subscribe((event) => {
    if (event === 'foreground') void refreshModels();
    if (event === 'background') cancelRefresh();
  });
  context.onDispose(() => {
    unsubscribeNetwork();
    unsubscribeLifecycle();
    cancelRefresh();
  });

  if (getSavedUrl() === null) store.setState(DISCONNECTED_OLLAMA_STATE);
  else void refreshModels();

  return { store, connectServer, removeServer, refreshModels, getConnection };
}
