import { generateKeyPairSync } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import { jwtVerify } from 'jose';
import { onTestFinished } from 'vitest';
import { serveApp } from '../../dev/serve-app.js';
import type { Environment } from '../../src/config.js';
import type { TestClock } from '../support/clock.js';
import { createTemporaryDirectory } from '../support/processes.js';

const PACKAGE_NAME = 'app.satchel';
const CLIENT_EMAIL = 'billing@satchel.test';
const ACCESS_TOKEN = 'access-token';

const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

export interface MockGooglePlay {
  environment: Environment;
  packByToken: Map<string, object>;
  subscriptionByToken: Map<string, object>;
  /** Served one per page. */
  voidedPurchases: { purchaseToken: string; orderId: string }[];
  /** The paths of the consume and acknowledge calls. */
  postedPaths: string[];
  failingMethods: string[];
}

function createPurchaseRoutes(mock: MockGooglePlay): Hono {
  return new Hono()
    .use(bearerAuth({ token: ACCESS_TOKEN }))
    .use(async (c, next) =>
      mock.failingMethods.includes(c.req.method) ? c.body(null, 503) : next(),
    )
    .get('/products/satchel.tokens.1m/tokens/:token', (c) => {
      const pack = mock.packByToken.get(c.req.param('token'));
      return pack ? c.json(pack) : c.body(null, 400);
    })
    .get('/subscriptionsv2/tokens/:token', (c) => {
      const subscription = mock.subscriptionByToken.get(c.req.param('token'));
      return subscription ? c.json(subscription) : c.body(null, 404);
    })
    .get('/voidedpurchases', (c) => {
      const index = Number(c.req.query('token') ?? 0);
      const hasNextPage = index + 1 < mock.voidedPurchases.length;
      return c.json({
        voidedPurchases: mock.voidedPurchases.slice(index, index + 1),
        tokenPagination: hasNextPage ? { nextPageToken: String(index + 1) } : undefined,
      });
    })
    .post('/:action{.+}', (c) => {
      mock.postedPaths.push(c.req.param('action'));
      return c.body(null, 204);
    });
}

/** Serves the OAuth token exchange and the purchase routes of the Android Publisher API. */
export async function startMockGooglePlay(clock: TestClock): Promise<MockGooglePlay> {
  const mock: MockGooglePlay = {
    environment: {},
    packByToken: new Map(),
    subscriptionByToken: new Map(),
    voidedPurchases: [],
    postedPaths: [],
    failingMethods: [],
  };
  const app = new Hono()
    .post('/token', async (c) => {
      const { assertion } = await c.req.parseBody<{ assertion: string }>();
      const claims = { issuer: CLIENT_EMAIL, audience: c.req.url, currentDate: clock.getNow() };
      await jwtVerify(assertion, publicKey, claims);
      return c.json({ access_token: ACCESS_TOKEN, expires_in: 3600 });
    })
    .route(
      `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`,
      createPurchaseRoutes(mock),
    );
  const httpServer = await serveApp(app.fetch);
  onTestFinished(() => httpServer.close());

  const serviceAccountFile = join(createTemporaryDirectory(), 'service-account.json');
  const serviceAccount = {
    client_email: CLIENT_EMAIL,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${httpServer.url}/token`,
  };
  writeFileSync(serviceAccountFile, JSON.stringify(serviceAccount));
  mock.environment = {
    GOOGLE_PLAY_PACKAGE_NAME: PACKAGE_NAME,
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: serviceAccountFile,
    GOOGLE_PLAY_BASE_URL: httpServer.url,
  };
  return mock;
}
