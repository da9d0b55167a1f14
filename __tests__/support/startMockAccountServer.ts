import { randomUUID } from 'node:crypto';

import { getRequestListener, type HttpBindings } from '@hono/node-server';
import { Hono, type Context } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import type { components } from '@/api/schema';
import type { Account, DeviceToken, PlanList, Purchase } from '@/types/account';

import { createTestAccount, HOSTED_MODEL, PLAN_LIST } from './accountFixtures';
import { startHttpServer } from './startHttpServer';

type Schemas = components['schemas'];
type MockApp = Hono<{ Bindings: HttpBindings }>;

export const MOCK_CREDENTIALS = {
  password: 'correct-password',
  signInCode: '12345678',
  linkToken: 'link-token',
  smsCode: '654321',
};
const MOCK_SMS_NUMBER = '+12025550100';
export const MOCK_PAIRING_CODE = 'ABCD-2345';

/** `lostResponse` processes the request and then destroys the connection. `stall` never responds. */
type Fault = 'lostResponse' | 'stall' | 'serverError';

export interface MockAccountServer {
  url: string;
  account: Account;
  planList: PlanList;
  /** The only token that the server accepts. */
  sessionToken: string;
  signOutCount: number;
  usageBatches: Schemas['UsageEvent'][][];
  purchases: Purchase[];
  devices: DeviceToken[];
  /** By request line, such as `POST /usage`. A fault applies until it is deleted. */
  faults: Map<string, Fault>;
}

function createErrorResponse(c: Context, status: ContentfulStatusCode, code: Schemas['ErrorCode']) {
  return c.json({ error: { code, message: code } } satisfies Schemas['ErrorBody'], status);
}

function addPublicRoutes(app: MockApp, mock: MockAccountServer): void {
  const getSession = () => ({ sessionToken: mock.sessionToken, account: mock.account });
  app.get('/plans', (c) => c.json(mock.planList));
  app.get('/models', (c) => c.json({ models: [HOSTED_MODEL] }));
  app.post('/auth/magic-link', (c) => c.json({ expiresAt: new Date().toISOString() }, 202));
  app.post('/auth/verify', async (c) => {
    const { token, code } = await c.req.json();
    const isValid = token === MOCK_CREDENTIALS.linkToken || code === MOCK_CREDENTIALS.signInCode;
    return isValid ? c.json(getSession()) : createErrorResponse(c, 400, 'invalid_code');
  });
  app.post('/auth/password', async (c) => {
    const isValid = (await c.req.json()).password === MOCK_CREDENTIALS.password;
    return isValid ? c.json(getSession()) : createErrorResponse(c, 401, 'invalid_credentials');
  });
}

function addAccountRoutes(app: MockApp, mock: MockAccountServer): void {
  app.get('/account', (c) => c.json(mock.account));
  app.put('/account/password', (c) => c.body(null, 204));
  app.delete('/account', (c) => c.body(null, 204));
  app.post('/auth/sign-out', (c) => {
    mock.signOutCount += 1;
    return c.body(null, 204);
  });
}

function addUsageRoutes(app: MockApp, mock: MockAccountServer): void {
  const storedIds = new Set<string>();
  app.get('/usage', (c) => c.json({ days: [] }));
  app.post('/usage', async (c) => {
    const { events } = await c.req.json<{ events: Schemas['UsageEvent'][] }>();
    mock.usageBatches.push(events);
    const validEvents = events.filter((event) => !Number.isNaN(Date.parse(event.occurredAt)));
    for (const { id, outputTokens } of validEvents) {
      if (!storedIds.has(id)) mock.account.totalOutputTokens += outputTokens;
      storedIds.add(id);
    }
    return c.json({
      acceptedIds: validEvents.map(({ id }) => id),
      rejectedIds: events.filter(({ id }) => !storedIds.has(id)).map(({ id }) => id),
      account: mock.account,
    });
  });
}

/** Reads the fake Billing's receipts, and treats every product as the token pack. */
function addPurchaseRoutes(app: MockApp, mock: MockAccountServer): void {
  app.get('/purchases', (c) => c.json({ purchases: mock.purchases }));
  app.post('/purchases', async (c) => {
    const { store, receipt } = await c.req.json();
    if (!receipt.startsWith('{')) return createErrorResponse(c, 422, 'invalid_receipt');
    const { transactionId: id, productId, status } = JSON.parse(receipt);
    const { tokens, priceMinor: amountMinor } = PLAN_LIST.tokenPack;
    const wasPaid = mock.purchases.some((item) => item.id === id && item.status === 'paid');
    if (status === 'paid' && !wasPaid) {
      mock.account.prepaidTokens += tokens;
      mock.account.remainingTokens += tokens;
    }
    const createdAt = new Date().toISOString();
    const purchase = {
      id,
      store,
      productId,
      tokens,
      amountMinor,
      currency: 'USD',
      status,
      createdAt,
    };
    mock.purchases = [purchase, ...mock.purchases.filter((item) => item.id !== id)];
    return c.json({ purchase, account: mock.account });
  });
}

function addDeviceRoutes(app: MockApp, mock: MockAccountServer): void {
  const now = new Date().toISOString();
  let phoneNumber = '';
  app.get('/devices', (c) => c.json({ devices: mock.devices, smsNumber: MOCK_SMS_NUMBER }));
  app.post('/devices/pair', (c) => {
    if (mock.account.plan === 'free') return createErrorResponse(c, 403, 'plan_required');
    return c.json({ code: MOCK_PAIRING_CODE, expiresAt: now });
  });
  app.delete('/devices/:id', (c) => {
    if (!mock.devices.some(({ id }) => id === c.req.param('id'))) {
      return createErrorResponse(c, 404, 'not_found');
    }
    mock.devices = mock.devices.filter(({ id }) => id !== c.req.param('id'));
    return c.body(null, 204);
  });
  app.post('/sms/verification', async (c) => {
    ({ phoneNumber } = await c.req.json());
    return c.json({ phoneNumber, expiresAt: now }, 202);
  });
  app.post('/sms/confirmation', async (c) => {
    const { code } = await c.req.json();
    if (code !== MOCK_CREDENTIALS.smsCode) return createErrorResponse(c, 400, 'invalid_code');
    const id = randomUUID();
    mock.devices.unshift({ id, kind: 'sms', label: phoneNumber, createdAt: now, lastUsedAt: null });
    return c.json({ device: mock.devices[0], smsNumber: MOCK_SMS_NUMBER });
  });
}

/** Starts a loopback mock of the server's HTTP API for one account, with no database. */
export async function startMockAccountServer(
  accountOverrides: Partial<Account> = {},
): Promise<MockAccountServer> {
  const app: MockApp = new Hono();
  const { url } = await startHttpServer(
    getRequestListener(app.fetch, { overrideGlobalObjects: false }),
  );
  const mock: MockAccountServer = {
    url,
    account: createTestAccount(accountOverrides),
    planList: PLAN_LIST,
    sessionToken: randomUUID(),
    signOutCount: 0,
    usageBatches: [],
    purchases: [],
    devices: [],
    faults: new Map(),
  };

  app.use(async (c, next) => {
    const fault = mock.faults.get(`${c.req.method} ${c.req.path}`);
    if (fault === 'serverError') return createErrorResponse(c, 500, 'internal_error');
    if (fault === 'stall') return new Promise<never>(() => {});
    await next();
    if (fault === 'lostResponse') c.env.outgoing.destroy();
  });
  addPublicRoutes(app, mock);
  app.use(async (c, next) => {
    const isAuthorized = c.req.header('Authorization') === `Bearer ${mock.sessionToken}`;
    return isAuthorized ? next() : createErrorResponse(c, 401, 'unauthorized');
  });
  addAccountRoutes(app, mock);
  addUsageRoutes(app, mock);
  addPurchaseRoutes(app, mock);
  addDeviceRoutes(app, mock);
  return mock;
}
