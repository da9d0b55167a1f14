import { expect, test } from 'vitest';
import { OPENROUTER_ENTRIES, SCRIPTED_MODELS_FILE } from '../../dev/upstream/catalog.js';
import type { Model } from '../../src/models/schemas.js';
import { startTestServer, type TestServer } from '../support/server.js';
import { FREE_IMAGE_MODEL_ID, FREE_MODEL_ID, HOSTED_MODEL_ID } from '../support/socket.js';

const LISTING_PATH = '/v1/models';

async function listModels(server: TestServer): Promise<Model[]> {
  return (await server.api.sendRequest<{ models: Model[] }>('GET /models')).body.models;
}

async function findModel(server: TestServer, modelId: string): Promise<Model | undefined> {
  return (await listModels(server)).find(({ id }) => id === modelId);
}

test('lists a hosted model without its upstream name', async () => {
  const model = await findModel(await startTestServer(), HOSTED_MODEL_ID);

  expect(model).toMatchObject({ source: 'hosted', access: 'plan', maxOutputTokens: 8192 });
  expect(model).not.toHaveProperty('upstreamModel');
});

test('lists no hosted model without HOSTED_BASE_URL', async () => {
  const server = await startTestServer({ environment: { HOSTED_BASE_URL: '' } });

  expect(await findModel(server, HOSTED_MODEL_ID)).toBeUndefined();
});

test("lists the operator's GGUF downloads", async () => {
  const file = { url: 'https://files.test/tiny.gguf', fileSize: 1234, sha256: 'a'.repeat(64) };
  const downloads = [{ id: 'tiny', name: 'Tiny', capabilities: [], contextTokens: 2048, ...file }];
  const server = await startTestServer({ modelsFile: { ...SCRIPTED_MODELS_FILE, downloads } });

  expect(await findModel(server, 'local:tiny')).toMatchObject({ source: 'local', ...file });
});

test.each([
  ['sk-or-server', 'free'],
  ['', 'byok'],
])('with OPENROUTER_API_KEY "%s" a free image model has access %s', async (key, access) => {
  const server = await startTestServer({ environment: { OPENROUTER_API_KEY: key } });

  expect((await findModel(server, FREE_IMAGE_MODEL_ID))?.access).toBe(access);
});

test('gives a speech model its voices and its preferred format', async () => {
  const model = await findModel(await startTestServer(), 'openrouter:scripted/speech');

  expect(model?.speech).toEqual({ voices: ['alloy', 'coral'], format: 'wav' });
});

test('requests every output modality from OpenRouter', async () => {
  const server = await startTestServer();
  let modalities: string | undefined;
  server.upstream.setHandler(LISTING_PATH, (c, next) => {
    modalities = c.req.query('output_modalities');
    return next();
  });

  await listModels(server);

  expect(modalities).toBe('text,image,audio,speech,video');
});

test('skips a malformed OpenRouter entry', async () => {
  const server = await startTestServer();
  server.upstream.setHandler(LISTING_PATH, (c) =>
    c.json({ data: [{ id: 1 }, ...OPENROUTER_ENTRIES] }),
  );

  expect(await findModel(server, FREE_MODEL_ID)).toBeDefined();
});

test('returns 304 for a current ETag', async () => {
  const { api } = await startTestServer();
  const etag = (await api.sendRequest('GET /models')).headers.get('etag') ?? '';

  expect((await api.sendRequest('GET /models', undefined, { 'if-none-match': etag })).status).toBe(
    304,
  );
});

test('lists the hosted models when OpenRouter has never responded', async () => {
  const server = await startTestServer();
  server.upstream.setHandler(LISTING_PATH, (c) => c.body(null, 503));

  expect((await listModels(server)).map(({ source }) => source)).toEqual(['hosted', 'hosted']);
});

test('serves the cached listing while OpenRouter is down', async () => {
  const server = await startTestServer();
  const cachedListing = await listModels(server);
  let failureCount = 0;
  server.upstream.setHandler(LISTING_PATH, (c) => {
    failureCount += 1;
    return c.body(null, 503);
  });

  await expect
    .poll(async () => {
      server.clock.advanceTime({ hours: 1 });
      await listModels(server);
      return failureCount;
    })
    .toBeGreaterThan(1);

  expect(await listModels(server)).toEqual(cachedListing);
});

test('drops a model that OpenRouter no longer lists', async () => {
  const server = await startTestServer();
  expect(await findModel(server, FREE_MODEL_ID)).toBeDefined();
  server.upstream.setHandler(LISTING_PATH, (c) => c.json({ data: OPENROUTER_ENTRIES.slice(1) }));

  server.clock.advanceTime({ minutes: 15 });

  await expect.poll(() => findModel(server, FREE_MODEL_ID)).toBeUndefined();
});
