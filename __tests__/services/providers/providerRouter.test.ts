import { createProviderRouter } from '@/services/providers/createProviderRouter';
import type { Model } from '@/types/model';

import { createStubAccount } from './support/createStubAccount';
import { createModel, createRequest, readReply } from './support/replies';
import { API_KEY, BASE_URL } from './support/startOpenRouterReply';
import { openSocket, sendFrames, startSocketServer } from './support/startSocketServer';
import { createFakeFetch } from './support/wire';

const HOSTED_MODEL = createModel('hosted:test', { access: 'plan' });
const PAID_MODEL = createModel('openrouter:vendor/model', { access: 'byok' });
const FREE_MODEL = createModel('openrouter:vendor/model:free');
const SPONSORED_MODEL = createModel('openrouter:vendor/image');

/** Sends one request through the router and returns its recipients. */
async function routeRequest(model: Model, { isSignedIn = true, hasKey = true } = {}) {
  const server = await startSocketServer({
    send: (socket) => sendFrames(socket, [{ type: 'done', outputTokens: 0, finishReason: 'stop' }]),
  });
  const { fetch, requests } = createFakeFetch(() => new Response('', { status: 500 }));
  const recipients: string[] = [];
  const adapters = {
    serverUrl: server.url,
    openRouterBaseUrl: BASE_URL,
    network: { fetch, openSocket },
  };
  const router = createProviderRouter(
    { adapters },
    {
      account: createStubAccount(isSignedIn ? 'session-token' : null),
      ollama: {
        getConnection: async () => ({ baseUrl: 'http://ollama.example', token: null }),
        refreshModels: async () => {},
      },
      openRouterKey: { getKey: async () => (hasKey ? API_KEY : null) },
      localProvider: {
        async *streamReply() {
          recipients.push('local');
        },
      },
    },
  );
  const { failure } = await readReply(router, createRequest(model));
  recipients.push(...server.connections.map(() => 'server'));
  recipients.push(...requests.map((request) => new URL(request.url).hostname));
  return { recipients, failure, frames: server.frames };
}

test.each([
  { model: createModel('local:test'), recipient: 'local' },
  { model: createModel('ollama:test'), recipient: 'ollama.example' },
  { model: HOSTED_MODEL, recipient: 'server' },
  { model: FREE_MODEL, recipient: 'server' },
  { model: SPONSORED_MODEL, recipient: 'server' },
  { model: PAID_MODEL, recipient: 'openrouter.example' },
])(
  'routes $model.id to $recipient for a signed-in user with a key',
  async ({ model, recipient }) => {
    expect((await routeRequest(model)).recipients).toEqual([recipient]);
  },
);

test('routes a free model of a local profile to OpenRouter with its own key', async () => {
  const { recipients } = await routeRequest(FREE_MODEL, { isSignedIn: false });

  expect(recipients).toEqual(['openrouter.example']);
});

test("never bills the user's key for a model that the operator pays for", async () => {
  const result = await routeRequest(SPONSORED_MODEL, { isSignedIn: false });

  expect(result).toMatchObject({ recipients: [], failure: { code: 'reply_sign_in_required' } });
});

test('sends nothing for a paid model when there is no key', async () => {
  const result = await routeRequest(PAID_MODEL, { hasKey: false });

  expect(result).toMatchObject({ recipients: [], failure: { code: 'openrouter_key_missing' } });
});

test('never puts the key in a frame to the server', async () => {
  const { frames } = await routeRequest(FREE_MODEL);

  expect(frames).toHaveLength(2);
  expect(JSON.stringify(frames)).not.toContain(API_KEY);
});
