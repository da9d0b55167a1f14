import { expect, test } from 'vitest';
import { startTestServer } from './support/server.js';

test('lists the allowances and charges ten months for a year', async () => {
  const { api } = await startTestServer();

  const { body } = await api.sendRequest('GET /plans');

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

  const { body } = await api.sendRequest<{ features: object }>('GET /plans');

  expect(body.features).toEqual({
    magicLink: false,
    hostedModels: false,
    freeModels: true,
    appStore: false,
    googlePlay: false,
    sms: false,
  });
});
