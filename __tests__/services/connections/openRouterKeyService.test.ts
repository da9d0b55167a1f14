import { createOpenRouterKeyService } from '@/services/connections/createOpenRouterKeyService';

import { createTestAdapters } from '../../support/createTestAdapters';
import { createTestContext } from '../../support/createTestContext';
import { startMockKeyEndpoint, VALID_KEY } from './startMockKeyEndpoint';

async function createService() {
  const { url } = await startMockKeyEndpoint();
  const context = await createTestContext(createTestAdapters({ openRouterBaseUrl: url }));
  return { context, service: await createOpenRouterKeyService(context) };
}

test('saves a pasted key without its whitespace and invisible characters', async () => {
  const { service } = await createService();

  await service.saveKey(`\ufeff ${VALID_KEY.slice(0, 9)}\n${VALID_KEY.slice(9)}\u200b\r\n`);

  expect(await service.getKey()).toBe(VALID_KEY);
});

test('exposes only the last four characters of the key', async () => {
  const { service } = await createService();

  await service.saveKey(VALID_KEY);

  expect(service.store.getState()).toEqual({ keySuffix: '9f2c' });
});

test('writes no part of the key to the preferences storage', async () => {
  const { context, service } = await createService();
  const setItem = jest.spyOn(context.adapters.keyValue, 'setItem');

  await service.saveKey(VALID_KEY);

  expect(setItem).toHaveBeenCalled();
  expect(JSON.stringify(setItem.mock.calls)).not.toMatch(/sk-or|9f2c/);
});

test('keeps the saved key when OpenRouter rejects a new one', async () => {
  const { service } = await createService();
  await service.saveKey(VALID_KEY);

  await expect(service.saveKey('sk-or-v1-revoked')).rejects.toMatchObject({
    code: 'openrouter_key_rejected',
  });

  expect(await service.getKey()).toBe(VALID_KEY);
});

test.each(['', 'sk-or-', 'sk-proj-0123456789', 'sk-or-v1-clé0123'])(
  'rejects %j without sending it',
  async (input) => {
    const { context, service } = await createService();

    await expect(service.saveKey(input)).rejects.toMatchObject({
      code: 'openrouter_key_malformed',
    });

    expect(context.adapters.network.requests).toEqual([]);
  },
);

test('returns the spending of the saved key', async () => {
  const { service } = await createService();
  await service.saveKey(VALID_KEY);

  expect(await service.testKey()).toEqual({ spentUsd: 1.5, remainingUsd: 8.5 });
});

test('fails with openrouter_unreachable when offline', async () => {
  const { context, service } = await createService();
  context.adapters.network.setAirplaneMode(true);

  await expect(service.saveKey(VALID_KEY)).rejects.toMatchObject({
    code: 'openrouter_unreachable',
  });
});

test('removes the key from secure storage and clears the preference', async () => {
  const { context, service } = await createService();
  await service.saveKey(VALID_KEY);

  await service.removeKey();

  expect(await context.adapters.secrets.getSecret('openRouterKey')).toBeNull();
  expect(context.preferences.getState().hasOpenRouterKey).toBe(false);
});

test('clears hasOpenRouterKey at launch when a backup restored it without the key', async () => {
  const context = await createTestContext();
  context.preferences.setState({ hasOpenRouterKey: true });

  await createOpenRouterKeyService(context);

  expect(context.preferences.getState().hasOpenRouterKey).toBe(false);
});
