import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { apiRouter, renderOpenApiDocument } from '../src/api.js';
import { startTestServer } from './support/server.js';

test('openapi.json is current (run npm run openapi:generate)', () => {
  const committedDocument = readFileSync(new URL('../openapi.json', import.meta.url), 'utf8');

  expect(committedDocument).toBe(renderOpenApiDocument());
});

test('reports health while the database is reachable', async () => {
  const { api } = await startTestServer();

  expect(await api.sendRequest('GET /health')).toMatchObject({
    status: 200,
    body: { status: 'ok' },
  });
});

test('returns not_found for an unknown route', async () => {
  const { api } = await startTestServer();

  expect((await api.sendRequest('GET /missing')).body.error?.code).toBe('not_found');
});

test('names the invalid field of a body', async () => {
  const { api } = await startTestServer();

  const { body } = await api.sendRequest('POST /auth/magic-link', { email: 'no-at-sign' });

  expect(body.error).toEqual({ code: 'invalid_request', message: expect.stringMatching(/^email/) });
});

test('returns invalid_request for malformed JSON', async () => {
  const { url } = await startTestServer();
  const headers = { 'content-type': 'application/json' };

  const response = await fetch(`${url}/auth/verify`, { method: 'POST', headers, body: '{"a' });

  expect(await response.json()).toMatchObject({ error: { code: 'invalid_request' } });
});

test('rejects a body above 1 MB', async () => {
  const { api } = await startTestServer();

  const response = await api.sendRequest('POST /auth/verify', { token: 'x'.repeat(1024 * 1024) });

  expect(response).toMatchObject({ status: 413, body: { error: { code: 'payload_too_large' } } });
});

const securedRoutes = apiRouter.openAPIRegistry.definitions.flatMap((definition) =>
  definition.type === 'route' && definition.route.security
    ? `${definition.route.method.toUpperCase()} ${definition.route.path}`
    : [],
);

test('declares security on the account route', () => {
  expect(securedRoutes).toContain('GET /account');
});

test.each(securedRoutes)('%s rejects a request without a token', async (route) => {
  const { api } = await startTestServer();
  const validFields = { password: 'long enough', events: [], store: 'app_store', receipt: 'r' };
  const body = route.startsWith('P') ? { ...validFields, phoneNumber: '1', code: '1' } : undefined;

  const response = await api.sendRequest(route.replace('{id}', crypto.randomUUID()), body);

  expect(response).toMatchObject({ status: 401, body: { error: { code: 'unauthorized' } } });
});
