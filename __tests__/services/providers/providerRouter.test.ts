import { createProviderRouter } from '@/services/providers/createProviderRouter';
import type { Model } from '@/types/model';

import { createModel, createRequest, readReply } from './support/replies';
import { openSocket, sendFrames, startSocketServer } from './support/startSocketServer';
import { createFakeFetch } from './support/wire';

const KEY = 'sk-or-v1-test';
const HOSTED_MODEL = createModel('hosted:test', { access: 'plan' });
const PAID_MODEL = createModel('openrouter:vendor/model', { access: 'byok' });
const FREE_MODEL = createModel('openrouter:vendor/model:free');
const SPONSORED_MODEL = createModel('openrouter:vendor/image');

/** Sends one request through the router and returns who received it. */
async function routeRequest(model: Model, { isSignedIn = true, hasKey = true } = {}) {
  const server = await startSocketServer({
    send: (socket) => sendFrames(socket, [{ type: 'done', outputTokens: 0, finishReason: 'stop' }]),
  });
  const { fetch, requests } = createFakeFetch(() => new Response('', { status: 500 }));
  const recipients: string[] = [];
  const adapters = {
    serverUrl: server.url,
    openRouterBaseUrl: 'https://openrouter.example/api/v1',
    network: { fetch, openSocket },
  };
  const router = createProviderRouter(
    { adapters },
    {
      account: {
        getSessionToken: () => (isSignedIn ? 'session-token' : null),
        applyBalance() {},
        handleUnauthorized() {},
      },
      ollama: {
        getConnection: async () => ({ baseUrl: 'http://ollama.example', token: null }),
        refreshModels: async () => {},
      },
      openRouterKey: { getKey: async () => (hasKey ? KEY : null) },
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
  [createModel('local:test'), 'local'],
  [createModel('ollama:test'), 'ollama.example'],
  [HOSTED_MODEL, 'server'],
  [FREE_MODEL, 'server'],
  [SPONSORED_MODEL, 'server'],
  [PAID_MODEL, 'openrouter.example'],
])('routes $id of a signed-in user with a key', async (model, recipient) => {
  expect((await routeRequest(model)).recipients).toEqual([recipient]);
});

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
  expect(JSON.stringify(frames)).not.toContain(KEY);
});
