import createClient, { type Client } from 'openapi-fetch';

import { SatchelError } from '@/types/SatchelError';

import type { paths } from './schema';

export const REQUEST_TIMEOUT_MS = 10_000;

export type ApiClient = Client<paths>;

export interface ApiClientOptions {
  /** With null, every request rejects with `server_not_configured`. */
  serverUrl: string | null;
  fetch: typeof fetch;
  getToken(): string | null;
  /** Called when the server refuses the token that `getToken` still returns. */
  onUnauthorized?(): void;
  timeoutMs?: number;
}

/** These routes take credentials in the body, so their 401 says nothing about the session. */
const SIGN_IN_PATHS: string[] = ['/auth/password', '/auth/verify'] satisfies (keyof paths)[];

/** Creates the typed HTTP client. Pass a call to `readResponse` to get its data or a SatchelError. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const { serverUrl, fetch, getToken, timeoutMs = REQUEST_TIMEOUT_MS } = options;
  if (serverUrl === null) return createClientWithoutServer();

  async function fetchWithTimeout(request: Request): Promise<Response> {
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      return await fetch(request, { signal });
    } catch (cause) {
      const requestLine = `${request.method} ${request.url}`;
      throw signal.aborted
        ? new SatchelError('server_timeout', `${requestLine} exceeded timeoutMs ${timeoutMs}`)
        : new SatchelError('server_unreachable', `${requestLine} failed`, { cause });
    }
  }

  const client = createClient<paths>({ baseUrl: serverUrl, fetch: fetchWithTimeout });
  client.use({
    onRequest({ request, schemaPath }) {
      const token = getToken();
      if (token === null || SIGN_IN_PATHS.includes(schemaPath)) return;
      request.headers.set('Authorization', `Bearer ${token}`);
    },
    onResponse({ request, response }) {
      const hasCurrentToken = request.headers.get('Authorization') === `Bearer ${getToken()}`;
      if (response.status === 401 && hasCurrentToken) options.onUnauthorized?.();
    },
  });
  return client;
}

function createClientWithoutServer(): ApiClient {
  return createClient<paths>({
    // The Request constructor needs an absolute URL, although nothing is sent.
    baseUrl: 'https://satchel.invalid',
    fetch: () => Promise.reject(new SatchelError('server_not_configured', 'serverUrl is null')),
  });
}
