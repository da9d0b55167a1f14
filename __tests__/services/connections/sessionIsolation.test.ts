import { createTestAdapters } from '../../support/createTestAdapters';
import { createTestServices } from '../../support/createTestServices';
import { MOCK_CREDENTIALS, startMockAccountServer } from '../../support/startMockAccountServer';
import { startMockKeyEndpoint } from './startMockKeyEndpoint';
import { startMockOllama } from './startMockOllama';

async function createSignedInServices() {
  const serverUrl = (await startMockAccountServer()).url;
  const openRouterBaseUrl = (await startMockKeyEndpoint()).url;
  const services = await createTestServices(createTestAdapters({ serverUrl, openRouterBaseUrl }));
  await services.account.signInWithPassword('user@example.com', MOCK_CREDENTIALS.password);
  return services;
}

test('keeps the user signed in after a 401 from an Ollama proxy', async () => {
  const { ollama, account } = await createSignedInServices();
  const { url } = await startMockOllama({ token: 'proxy-token' });

  await expect(ollama.connectServer({ url })).rejects.toMatchObject({
    code: 'ollama_unauthorized',
  });

  expect(account.store.getState().status).toBe('signedIn');
});

test('keeps the user signed in after a 401 from OpenRouter', async () => {
  const { openRouterKey, account } = await createSignedInServices();

  await expect(openRouterKey.saveKey('sk-or-v1-revoked')).rejects.toMatchObject({
    code: 'openrouter_key_rejected',
  });

  expect(account.store.getState().status).toBe('signedIn');
});
