import { onTestFinished } from 'vitest';
import { createFakeVerifiers } from '../../dev/fake-verifier.js';
import { createTestAccount, type AccountState } from '../../dev/test-accounts.js';
import { SCRIPTED_MODELS_FILE } from '../../dev/upstream/catalog.js';
import {
  HOSTED_PATH,
  OPENROUTER_PATH,
  SERVER_OPENROUTER_KEY,
} from '../../dev/upstream/scripted-upstream.js';
import { parseConfig, type Environment } from '../../src/config.js';
import type { ServerContext } from '../../src/context.js';
import { startServer, type ServerOverrides } from '../../src/start-server.js';
import { ApiClient } from './api-client.js';
import { TestClock } from './clock.js';
import { TEST_DATABASE_URL } from './database.js';
import { openSocket, type TestSocket } from './socket.js';
import { startTestUpstream, type TestUpstream } from './upstream.js';

export interface TestServerOptions extends ServerOverrides {
  environment?: Environment;
  clock?: TestClock;
  upstream?: TestUpstream;
}

export interface TestUser {
  id: string;
  email: string;
  token: string;
  api: ApiClient;
  openSocket(): Promise<TestSocket>;
}

export interface TestServer {
  url: string;
  context: ServerContext;
  clock: TestClock;
  upstream: TestUpstream;
  /** A client without a token. */
  api: ApiClient;
  createUser(state?: AccountState): Promise<TestUser>;
  /** Starts another instance with the same database, clock and upstream. */
  startSecondInstance(): Promise<TestServer>;
  close(): Promise<void>;
}

export function createTestEnvironment(upstream: TestUpstream): Environment {
  return {
    DATABASE_URL: TEST_DATABASE_URL,
    DATABASE_POOL_SIZE: '4',
    PORT: '0',
    PUBLIC_URL: 'https://satchel.test',
    LOG_LEVEL: 'silent',
    HOSTED_BASE_URL: upstream.url + HOSTED_PATH,
    HOSTED_API_KEY: 'hosted-key',
    OPENROUTER_BASE_URL: upstream.url + OPENROUTER_PATH,
    OPENROUTER_API_KEY: SERVER_OPENROUTER_KEY,
  };
}

/** Starts the production server on a free port. It is closed when the test finishes. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { clock = new TestClock(), upstream = await startTestUpstream() } = options;
  const config = parseConfig({ ...createTestEnvironment(upstream), ...options.environment });
  const server = await startServer(config, {
    getNow: clock.getNow,
    modelsFile: SCRIPTED_MODELS_FILE,
    storeVerifiers: createFakeVerifiers(clock.getNow),
    ...options,
  });
  const url = `http://127.0.0.1:${server.port}`;

  let closePromise: Promise<void> | undefined;
  const close = () => (closePromise ??= server.close());
  onTestFinished(close);

  return {
    url,
    context: server.context,
    clock,
    upstream,
    api: new ApiClient(url),
    async createUser(state) {
      const {
        email,
        account,
        sessionToken: token,
      } = await createTestAccount(server.context, state);
      const api = new ApiClient(url, token);
      return { id: account.id, email, token, api, openSocket: () => openSocket(url, token) };
    },
    startSecondInstance: () => startTestServer({ ...options, clock, upstream }),
    close,
  };
}

export async function startServerWithProUser(): Promise<{ server: TestServer; user: TestUser }> {
  const server = await startTestServer();
  return { server, user: await server.createUser({ plan: 'pro' }) };
}

/** Starts a server and opens the socket of a new account. */
export async function startChat(state: AccountState, options?: TestServerOptions) {
  const server = await startTestServer(options);
  const user = await server.createUser(state);
  return { server, user, socket: await user.openSocket() };
}
