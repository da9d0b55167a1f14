import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { apiRouter, renderOpenApiDocument } from '../src/api.js';
import { createLogger } from '../src/logger.js';
import { startMailTestServer } from './support/mail.js';
import { startTestServer } from './support/server.js';
import { openSocket, FREE_MODEL_ID } from './support/socket.js';

test('openapi.json is current (run npm run openapi:generate)', () => {
  const committed = readFileSync(new URL('../openapi.json', import.meta.url), 'utf8');

  expect(committed).toBe(renderOpenApiDocument());
});

test('reports health while the database is reachable', async () => {
  const { api } = await startTestServer();

  expect(await api.request('GET /health')).toMatchObject({ status: 200, body: { status: 'ok' } });
});

test('returns not_found for an unknown route', async () => {
  const { api } = await startTestServer();

  expect((await api.request('GET /missing')).body.error?.code).toBe('not_found');
});

test('names the invalid field of a body', async () => {
  const { api } = await startTestServer();

  const { body } = await api.request('POST /auth/magic-link', { email: 'no-at-sign' });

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

  const response = await api.request('POST /auth/verify', { token: 'x'.repeat(1024 * 1024) });

  expect(response).toMatchObject({ status: 413, body: { error: { code: 'payload_too_large' } } });
});

const securedRoutes = apiRouter.openAPIRegistry.definitions.flatMap((definition) =>
  definition.type === 'route' && definition.route.security
    ? `${definition.route.method.toUpperCase()} ${definition.route.path}`
    : [],
);

test.each(securedRoutes)('%s rejects a request without a token', async (route) => {
  const { api } = await startTestServer();
  const validFields = { password: 'long enough', events: [], store: 'app_store', receipt: 'r' };
  const body = route.startsWith('P') ? { ...validFields, phoneNumber: '1', code: '1' } : undefined;

  const response = await api.request(route.replace('{id}', crypto.randomUUID()), body);

  expect(response).toMatchObject({ status: 401, body: { error: { code: 'unauthorized' } } });
});

test('lists the allowances and charges ten months for a year', async () => {
  const { api } = await startTestServer();

  const { body } = await api.request('GET /plans');

  expect(body).toMatchObject({
    plans: [
      { id: 'free', allowanceTokens: 0, annualPriceMinor: 0, productIds: null },
      { id: 'starter', allowanceTokens: 300_000, monthlyPriceMinor: 499, annualPriceMinor: 4990 },
      { id: 'pro', allowanceTokens: 2_000_000, monthlyPriceMinor: 1499, annualPriceMinor: 14_990 },
      { id: 'premium', allowanceTokens: 10_000_000, annualPriceMinor: 49_990 },
      { id: 'ultra', allowanceTokens: 30_000_000, annualPriceMinor: 99_990 },
    ],
    tokenPack: { tokens: 1_000_000, priceMinor: 999 },
  });
});

test('reports features without configuration as unavailable', async () => {
  const { api } = await startTestServer({
    environment: { HOSTED_BASE_URL: '' },
    storeVerifiers: {},
  });

  const { body } = await api.request<{ features: object }>('GET /plans');

  expect(body.features).toEqual({
    magicLink: false,
    hostedModels: false,
    freeModels: true,
    appStore: false,
    googlePlay: false,
    sms: false,
  });
});

function createLogCapture() {
  const lines: string[] = [];
  return { lines, logger: createLogger('debug', { write: (line) => void lines.push(line) }) };
}

test('logs a request under the id that its response carries', async () => {
  const { lines, logger } = createLogCapture();
  const { api } = await startTestServer({ logger });

  const { headers } = await api.request('GET /health');

  expect(lines.map((line): unknown => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      requestId: headers.get('x-request-id'),
      path: '/health',
      status: 200,
    }),
  );
});

test('logs no message text, token, code or key', async () => {
  const { lines, logger } = createLogCapture();
  const server = await startMailTestServer({ logger });

  const { code, token } = await server.requestMail('user@satchel.test');
  await server.api.request(`GET /sign-in?token=${token}`);
  const { body } = await server.api.request<{ sessionToken: string }>('POST /auth/verify', {
    token,
  });
  const socket = await openSocket(server.url, body.sessionToken);
  await socket.requestReply({ modelId: FREE_MODEL_ID, text: 'echo confidential' });
  await socket.requestReply({ modelId: FREE_MODEL_ID, text: 'confidential error 401' });

  expect(lines.join('')).toContain('"msg":"reply"');
  expect(lines.join('')).not.toMatch(
    new RegExp([`\\b${code}\\b`, token, body.sessionToken, 'confidential', 'sk-or-'].join('|')),
  );
});
