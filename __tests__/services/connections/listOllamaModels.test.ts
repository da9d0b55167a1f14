import { listOllamaModels } from '@/services/connections/listOllamaModels';
import { createOllamaClient } from '@/services/providers/ollama/createOllamaClient';
import type { Model } from '@/types/model';

import { createFakeFetch, type RequestHandler } from '../providers/support/wire';

function listModels(handleRequest: RequestHandler): Promise<Model[]> {
  const connection = { baseUrl: 'http://ollama.example:11434', token: null };
  const client = createOllamaClient(createFakeFetch(handleRequest).fetch, connection);
  return listOllamaModels(client, new AbortController().signal);
}

function listOneModel(tag: object, details: object, showStatus = 200): Promise<Model[]> {
  return listModels(({ path }) =>
    path === '/api/tags'
      ? Response.json({ models: [{ name: 'studio:latest', ...tag }] })
      : Response.json(details, { status: showStatus }),
  );
}

test('keeps the tag in the id and omits :latest from the name', async () => {
  expect(await listOneModel({}, {})).toMatchObject([
    { id: 'ollama:studio:latest', name: 'studio' },
  ]);
});

test('derives capabilities from /api/show', async () => {
  const capabilities = ['completion', 'tools', 'vision', 'thinking', 'insert', 'future'];

  const [model] = await listOneModel({}, { capabilities });

  expect(model?.capabilities).toEqual(['code', 'reasoning', 'vision', 'document']);
});

test.each([
  [2048, 2048],
  [131_072, 8192],
])('gives a model trained on %d tokens a context of %d', async (trainedTokens, contextTokens) => {
  const modelInfo = { 'general.architecture': 'llama', 'llama.context_length': trainedTokens };

  const [model] = await listOneModel({}, { model_info: modelInfo });

  expect(model).toMatchObject({ contextTokens, maxContextTokens: trainedTokens });
});

test('omits an embedding model', async () => {
  expect(await listOneModel({}, { capabilities: ['embedding'] })).toEqual([]);
});

test('marks a cloud model as remote', async () => {
  const [model] = await listOneModel({ remote_host: 'https://cloud.example' }, {});

  expect(model?.isRemote).toBe(true);
});

test('lists a model whose details Ollama cannot read', async () => {
  expect(await listOneModel({}, { error: 'invalid file magic' }, 500)).toHaveLength(1);
});

test.each([
  [200, 'ollama_not_found'],
  [404, 'ollama_not_found'],
  [403, 'ollama_forbidden'],
  [502, 'ollama_busy'],
])('maps a web page with HTTP %d to %s', async (status, code) => {
  await expect(listModels(() => new Response('<html>', { status }))).rejects.toMatchObject({
    code,
  });
});

test.each([
  ['connect ECONNREFUSED 192.0.2.1:11434', 'ollama_refused'],
  ['Could not connect to the server.', 'ollama_refused'],
  ['java.net.ConnectException: Failed to connect to /192.0.2.1:11434', 'ollama_refused'],
  ['The request timed out.', 'ollama_timeout'],
  ['failed to connect to /192.0.2.1 (port 11434) after 10000ms', 'ollama_timeout'],
  ['An SSL error has occurred and a secure connection cannot be made.', 'ollama_tls'],
  ['Trust anchor for certification path not found.', 'ollama_tls'],
  ['Unable to resolve host "studio.local"', 'ollama_host_unknown'],
  ['Unable to resolve host "tls-proxy.local"', 'ollama_host_unknown'],
  ['A server with the specified hostname could not be found.', 'ollama_host_unknown'],
  ['App Transport Security policy requires a secure connection.', 'ollama_insecure_blocked'],
  ['The Internet connection appears to be offline.', 'ollama_unreachable'],
])('maps the transport error "%s" to %s', async (message, code) => {
  const error = new Error('fetch failed', { cause: new Error(message) });

  await expect(listModels(() => Promise.reject(error))).rejects.toMatchObject({ code });
});
