import { createApiClient, type ApiClient, type ApiClientOptions } from '@/api/createApiClient';
import { readResponse } from '@/api/readResponse';

import { startHttpServer } from '../support/startHttpServer';
import { startMockAccountServer } from '../support/startMockAccountServer';

function createClient(serverUrl: string | null, options?: Partial<ApiClientOptions>): ApiClient {
  return createApiClient({ serverUrl, fetch, getToken: () => null, ...options });
}

async function createClientForResponse(status: number, body: string): Promise<ApiClient> {
  const { url } = await startHttpServer((_, response) => response.writeHead(status).end(body));
  return createClient(url);
}

test('sends the bearer token', async () => {
  const server = await startMockAccountServer();
  const api = createClient(server.url, { getToken: () => server.sessionToken });

  expect(await readResponse(api.GET('/account'))).toEqual(server.account);
});

test('rejects with server_not_configured when serverUrl is null', async () => {
  await expect(readResponse(createClient(null).GET('/plans'))).rejects.toMatchObject({
    code: 'server_not_configured',
  });
});

test.each([
  ['stall', 'server_timeout', 50],
  ['lostResponse', 'server_unreachable', undefined],
  ['serverError', 'server_error', undefined],
] as const)('maps the fault %s to %s', async (fault, code, timeoutMs) => {
  const server = await startMockAccountServer();
  server.faults.set('GET /plans', fault);
  const api = createClient(server.url, { timeoutMs });

  await expect(readResponse(api.GET('/plans'))).rejects.toMatchObject({ code });
});

test('aborts a request whose body stalls after the headers', async () => {
  const { url } = await startHttpServer((_, response) => response.writeHead(200).write('{'));
  const api = createClient(url, { timeoutMs: 200 });

  await expect(readResponse(api.GET('/plans'))).rejects.toMatchObject({ name: 'SatchelError' });
});

test.each([
  [200, '<html>Sign in to this Wi-Fi network</html>', 'server_unreachable'],
  [502, '<html>Bad Gateway</html>', 'server_error'],
  [503, '', 'server_error'],
  [400, '{"error":{"code":"added_later","message":""}}', 'server_error'],
  [429, '{"error":{"code":"rate_limited","message":""}}', 'too_many_attempts'],
])('maps status %i with body %j to %s', async (status, body, code) => {
  const api = await createClientForResponse(status, body);

  await expect(readResponse(api.GET('/plans'))).rejects.toMatchObject({ code });
});

test('includes the reset time of a rate limit', async () => {
  const resetAt = '2027-01-10T12:00:00.000Z';
  const error = { code: 'rate_limited', message: '', resetAt };
  const api = await createClientForResponse(429, JSON.stringify({ error }));

  await expect(readResponse(api.GET('/plans'))).rejects.toMatchObject({
    code: 'too_many_attempts_until',
    params: { resetAt: Date.parse(resetAt) },
  });
});

describe('onUnauthorized', () => {
  test('is called when the current token is refused', async () => {
    const { url } = await startMockAccountServer();
    const onUnauthorized = jest.fn();

    await createClient(url, { getToken: () => 'revoked', onUnauthorized }).GET('/account');

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  test('is not called for a token that was replaced during the request', async () => {
    const { url } = await startMockAccountServer();
    const onUnauthorized = jest.fn();
    const getToken = jest.fn().mockReturnValueOnce('previous').mockReturnValue('current');

    const { response } = await createClient(url, { getToken, onUnauthorized }).GET('/account');

    expect(response.status).toBe(401);
    expect(onUnauthorized).not.toHaveBeenCalled();
  });

  test('is not called for a wrong password', async () => {
    const { url } = await startMockAccountServer();
    const onUnauthorized = jest.fn();
    const api = createClient(url, { getToken: () => 'current', onUnauthorized });

    const body = { email: 'user@example.com', password: 'wrong' };
    const { response } = await api.POST('/auth/password', { body });

    expect(response.status).toBe(401);
    expect(onUnauthorized).not.toHaveBeenCalled();
  });
});
