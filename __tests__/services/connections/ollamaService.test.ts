import { createOllamaService, RETRY_DELAY_MS } from '@/services/connections/createOllamaService';

import { createTestContext } from '../../support/createTestContext';
import { startHttpServer } from '../../support/startHttpServer';
import { waitUntil } from '../../support/waitUntil';
import { installFakeClock } from '../support/installFakeClock';
import { startMockOllama } from './startMockOllama';

const PROXY = { prefix: '/ollama', token: 'proxy-token' };

async function createService() {
  const context = await createTestContext();
  return { context, ollama: createOllamaService(context) };
}

async function createConnectedService(options?: typeof PROXY) {
  const mockOllama = await startMockOllama(options);
  const { context, ollama } = await createService();
  await ollama.connectServer({ url: mockOllama.url, token: options?.token });
  return { context, ollama, mockOllama };
}

describe('connectServer', () => {
  test('saves the normalised URL of a reachable server', async () => {
    const mockOllama = await startMockOllama();
    const { context, ollama } = await createService();

    await ollama.connectServer({ url: ` ${mockOllama.url}/api/tags ` });

    expect(context.preferences.getState().ollamaUrl).toBe(mockOllama.url);
  });

  test('lists the models behind a proxy with a path prefix and a token', async () => {
    const { ollama } = await createConnectedService(PROXY);

    expect(ollama.store.getState()).toMatchObject({
      isReachable: true,
      models: [{ id: 'ollama:studio:latest' }],
    });
  });

  test('stores the token in secure storage', async () => {
    const { context } = await createConnectedService(PROXY);

    expect(await context.adapters.secrets.getSecret('ollamaToken')).toBe(PROXY.token);
  });

  test('reuses the saved token for the same origin', async () => {
    const { ollama, mockOllama } = await createConnectedService(PROXY);

    await ollama.connectServer({ url: mockOllama.url });

    expect(await ollama.getConnection()).toEqual({ baseUrl: mockOllama.url, token: PROXY.token });
  });

  test('does not send the saved token to another origin', async () => {
    const { ollama } = await createConnectedService(PROXY);
    const otherMockOllama = await startMockOllama();

    await ollama.connectServer({ url: otherMockOllama.url });

    expect(otherMockOllama.authorizationHeaders).toEqual([undefined, undefined]);
  });

  test('keeps the saved server when a new one refuses the connection', async () => {
    const { context, ollama, mockOllama } = await createConnectedService();
    const { url, server } = await startHttpServer();
    server.close();

    await expect(ollama.connectServer({ url })).rejects.toMatchObject({ code: 'ollama_refused' });

    expect(context.preferences.getState().ollamaUrl).toBe(mockOllama.url);
  });

  test.each([
    [{ url: 'http://' }, 'ollama_url_invalid'],
    [{ url: 'localhost', token: 'a\r\nHost: b' }, 'ollama_token_invalid'],
  ])('rejects %j without a request', async (input, code) => {
    const { context, ollama } = await createService();

    await expect(ollama.connectServer(input)).rejects.toMatchObject({ code });

    expect(context.adapters.network.requests).toEqual([]);
  });
});

describe('launch', () => {
  test('makes no request when the stored URL is incomplete', async () => {
    const context = await createTestContext();
    context.preferences.setState({ ollamaUrl: 'http' });

    await createOllamaService(context).refreshModels();

    expect(context.adapters.network.requests).toEqual([]);
  });

  test('has the last listing before the first check completes', async () => {
    const { context } = await createConnectedService();
    await context.dispose();

    const ollama = createOllamaService(await createTestContext(context.adapters));

    expect(ollama.store.getState().models).toHaveLength(1);
  });
});

describe('refreshModels', () => {
  test('keeps the models and records the failure when the server is down', async () => {
    const { ollama, mockOllama } = await createConnectedService();
    mockOllama.failureStatus = 503;

    await ollama.refreshModels();

    expect(ollama.store.getState()).toMatchObject({
      isReachable: false,
      failure: { code: 'ollama_busy' },
      models: [{ name: 'studio' }],
    });
  });

  test('retries after RETRY_DELAY_MS when the server was down', async () => {
    const { ollama, mockOllama } = await createConnectedService();
    installFakeClock();
    mockOllama.failureStatus = 503;
    await ollama.refreshModels();

    mockOllama.failureStatus = null;
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(await waitUntil(() => ollama.store.getState().isReachable)).toBe(true);
  });

  test('lists a new model when the app returns to the foreground', async () => {
    const { context, ollama, mockOllama } = await createConnectedService();
    mockOllama.models['new:7b'] = {};

    context.adapters.lifecycle.emitEvent('foreground');

    const newModel = await waitUntil(() => ollama.store.getState().models[1]);
    expect(newModel.name).toBe('new:7b');
  });

  test('stays reachable without the internet', async () => {
    const { context, ollama } = await createConnectedService();

    context.adapters.network.setAirplaneMode(true);
    await ollama.refreshModels();

    expect(ollama.store.getState().isReachable).toBe(true);
  });
});

describe('removeServer', () => {
  test('deletes the URL and the token', async () => {
    const { context, ollama } = await createConnectedService(PROXY);

    await ollama.removeServer();

    expect(context.preferences.getState().ollamaUrl).toBeNull();
    expect(await context.adapters.secrets.getSecret('ollamaToken')).toBeNull();
  });

  test('discards the result of a check that was in progress', async () => {
    const { ollama } = await createConnectedService();
    const refreshPromise = ollama.refreshModels();

    await ollama.removeServer();
    await refreshPromise;

    expect(ollama.store.getState()).toMatchObject({ models: [], failure: null });
  });
});
