import { expect, test } from 'vitest';
import { startTestServer } from './support/server.js';

test.each([
  ['0', '192.0.2.1', '192.0.2.2', 429],
  ['1', '192.0.2.1', '192.0.2.2', 400],
  ['1', '192.0.2.1', '192.0.2.2, 192.0.2.1', 429],
  ['1', '2001:db8::1', '2001:db8::2', 429],
])(
  'with %s trusted proxies and the rate limit reached by %s, X-Forwarded-For %s gets %i',
  async (proxyCount, firstAddress, secondAddress, expectedStatus) => {
    const { api } = await startTestServer({ environment: { TRUSTED_PROXY_COUNT: proxyCount } });
    const claimFromAddress = (address: string) =>
      api.sendRequest(
        'POST /devices/claim',
        { code: 'A', label: 'A' },
        { 'x-forwarded-for': address },
      );
    await Promise.all(Array.from({ length: 20 }, () => claimFromAddress(firstAddress)));

    expect((await claimFromAddress(secondAddress)).status).toBe(expectedStatus);
  },
);
