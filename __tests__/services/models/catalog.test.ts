import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { toModel } from '@/services/models/toModel';

import { createTestAdapters, snapshotDevice } from '../../support/createTestAdapters';
import { OLLAMA_MODEL } from './support/catalogModels';
import { createModelFixture } from './support/createModelFixture';
import { computeSha256, createGgufFixture } from './support/ggufFixtures';
import { createModelEntry, FREE_ENTRY, ONLINE_ENTRIES, PAID_ENTRY } from './support/modelEntries';
import { startFileServer } from './support/startFileServer';
import { startListingServer } from './support/startListingServer';

async function createListingFixture(entries = ONLINE_ENTRIES) {
  const server = await startListingServer(entries);
  const fixture = await createModelFixture(createTestAdapters({ serverUrl: server.url }));
  return { ...fixture, server };
}

async function createRefreshedFixture(entries = ONLINE_ENTRIES) {
  const fixture = await createListingFixture(entries);
  await fixture.catalog.refreshModels();
  return fixture;
}

describe('the server listing', () => {
  test('is not requested for a local profile that has not opened a model list', async () => {
    const { adapters } = await createListingFixture();

    adapters.lifecycle.emitEvent('foreground');
    // The sync task reaches `fetch` through microtasks only.
    await flushMicrotasks();

    expect(adapters.network.requests).toEqual([]);
  });

  test('is revalidated with its ETag, which keeps the same model list', async () => {
    const { server, catalog } = await createRefreshedFixture();
    const { models } = catalog.store.getState();

    await catalog.refreshModels();

    expect(server.responseStatuses).toEqual([200, 304]);
    expect(catalog.store.getState().models).toBe(models);
  });

  test('is available at an offline launch', async () => {
    const { adapters } = await createRefreshedFixture();
    adapters.network.setAirplaneMode(true);

    const { catalog } = await createModelFixture(snapshotDevice(adapters));

    expect(catalog.store.getState().models).toEqual(ONLINE_ENTRIES.map(toModel));
  });

  test('is kept when a refresh fails', async () => {
    const { server, catalog } = await createRefreshedFixture();
    server.isDown = true;

    await catalog.refreshModels();

    expect(catalog.store.getState()).toMatchObject({
      models: ONLINE_ENTRIES.map(toModel),
      refreshFailure: { code: 'server_error' },
    });
  });

  test('drops a model that the server no longer lists', async () => {
    const { server, catalog } = await createRefreshedFixture();
    server.entries = [FREE_ENTRY];

    await catalog.refreshModels();

    expect(catalog.getAvailability(PAID_ENTRY.id)).toMatchObject({ reason: 'model_missing' });
  });

  test('gives a listed download its id, name and capabilities', async () => {
    const content = createGgufFixture();
    const { url } = await startFileServer(content);
    const listedFields = { name: 'Listed', capabilities: ['code' as const] };
    const entry = createModelEntry('local:a', {
      ...listedFields,
      url,
      sha256: computeSha256(content),
    });
    const { catalog, localModels, waitForTransferEnd } = await createRefreshedFixture([entry]);

    catalog.store.getState().downloadSources.forEach(localModels.downloadModel);
    await waitForTransferEnd(entry.id);

    expect(catalog.store.getState()).toMatchObject({
      models: [{ id: entry.id, ...listedFields, downloadState: 'ready' }],
      downloadSources: [],
    });
  });
});

describe('choosing a model', () => {
  test('availability follows the network', async () => {
    const { catalog, adapters } = await createRefreshedFixture();

    adapters.network.setAirplaneMode(true);

    expect(catalog.getAvailability(FREE_ENTRY.id)).toMatchObject({ reason: 'offline' });
  });

  test('the default model is the one in the preferences', async () => {
    const { catalog, context, importModel } = await createRefreshedFixture();
    await importModel();

    context.preferences.setState({ defaultModelId: FREE_ENTRY.id });

    expect(catalog.getDefaultModel()?.id).toBe(FREE_ENTRY.id);
  });

  test('without a preference, the default model is the last one used', async () => {
    const { catalog, importModel } = await createModelFixture();
    await importModel();
    const secondModelId = await importModel();

    catalog.recordUse(secondModelId);

    expect(catalog.getDefaultModel()?.id).toBe(secondModelId);
  });

  test('a model that bills the key is never the default unless it was used', async () => {
    const { catalog, context } = await createRefreshedFixture([PAID_ENTRY]);

    context.preferences.setState({ hasOpenRouterKey: true });

    expect(catalog.getDefaultModel()).toBeUndefined();
  });

  test('the offline model is never an Ollama cloud model', async () => {
    const { catalog, ollama } = await createModelFixture();
    const cloudModel = { ...OLLAMA_MODEL, id: 'ollama:cloud', isRemote: true };

    ollama.store.setState({ models: [cloudModel, OLLAMA_MODEL], isReachable: true });

    expect(catalog.findOfflineModel()).toEqual(OLLAMA_MODEL);
  });

  test('the five most recent models are kept, newest first', async () => {
    const { catalog } = await createModelFixture();

    [...'abcdefb'].forEach(catalog.recordUse);

    expect(catalog.store.getState().recentModelIds).toEqual([...'bfedc']);
  });
});

describe('the context size', () => {
  test('overrides that of an Ollama model', async () => {
    const { catalog, ollama } = await createModelFixture();
    ollama.store.setState({ models: [OLLAMA_MODEL] });

    catalog.setContextTokens(OLLAMA_MODEL.id, 32_768);

    expect(catalog.getModel(OLLAMA_MODEL.id)?.contextTokens).toBe(32_768);
  });

  test('survives a restart', async () => {
    const { catalog, adapters, importModel } = await createModelFixture();
    const modelId = await importModel();
    catalog.setContextTokens(modelId, 2048);

    const relaunched = await createModelFixture(snapshotDevice(adapters));

    expect(relaunched.catalog.getModel(modelId)?.contextTokens).toBe(2048);
  });

  test.each([
    [8192, 8e9, 32_768],
    [4096, 2e9, 32_768],
    [2048, 8e9, 2048],
  ])(
    'defaults to %i with %d bytes of memory and a trained context of %i',
    async (expectedTokens, totalMemoryBytes, trainedTokens) => {
      const { catalog, adapters, importModel } = await createModelFixture();
      adapters.device.totalMemoryBytes = totalMemoryBytes;
      const metadata = { 'llama.context_length': trainedTokens };

      const modelId = await importModel(createGgufFixture({ metadata }));

      expect(catalog.getModel(modelId)?.contextTokens).toBe(expectedTokens);
    },
  );
});
