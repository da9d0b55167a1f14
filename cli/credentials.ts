import { createApiClient, type ApiClient } from '@/api/createApiClient';

import { CliError } from './CliError';
import { readConfiguration, type Configuration } from './configuration';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** Returns the address without a trailing slash. The token travels unencrypted only on loopback. */
export function parseServerUrl(input: string): string {
  const url = URL.canParse(input) ? new URL(input) : null;
  const isLoopback = url?.protocol === 'http:' && LOOPBACK_HOSTS.includes(url.hostname);
  if (!url || (url.protocol !== 'https:' && !isLoopback)) {
    throw new CliError('usage', `The server address must start with https://, but is "${input}".`);
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}

/** The environment overrides the saved values. A saved token goes only to the server that issued it. */
export async function loadCredentials(): Promise<Configuration> {
  const urlOverride = process.env.SATCHEL_SERVER_URL;
  const tokenOverride = process.env.SATCHEL_TOKEN?.trim();
  const saved = await readConfiguration();
  const serverUrl = urlOverride ? parseServerUrl(urlOverride) : saved?.serverUrl;
  const token = tokenOverride || (saved?.serverUrl === serverUrl ? saved?.token : null);
  if (!token) {
    throw new CliError(
      'authentication',
      `This computer is not paired with ${serverUrl ?? 'an account'}. ` +
        'Get a code in the app under Settings > Devices & CLI, then run "satchel login <code>".',
    );
  }
  if (!serverUrl) throw new CliError('usage', 'SATCHEL_TOKEN needs SATCHEL_SERVER_URL too.');
  return { serverUrl, token };
}

export function createClient(serverUrl: string, token: string | null): ApiClient {
  return createApiClient({ serverUrl, fetch, getToken: () => token });
}
