import { json } from 'node:stream/consumers';

import { startHttpServer } from '../../support/startHttpServer';

export interface MockOllama {
  /** Includes the path prefix. */
  url: string;
  /** The body of `/api/show` by model name. */
  models: Record<string, object>;
  /** When set, every response has this status. */
  failureStatus: number | null;
  authorizationHeaders: (string | undefined)[];
}

/** Serves Ollama's listing routes, optionally behind a proxy with a path prefix and a token. */
export async function startMockOllama({ prefix = '', token = '' } = {}): Promise<MockOllama> {
  const { url } = await startHttpServer(async (request, response) => {
    const sendJson = (status: number, body: object) =>
      response.writeHead(status).end(JSON.stringify(body));
    const { authorization } = request.headers;
    mock.authorizationHeaders.push(authorization);

    if (mock.failureStatus) return response.writeHead(mock.failureStatus).end();
    if (request.method === 'HEAD') return response.writeHead(405).end();
    if (token && authorization !== `Bearer ${token}`) return response.writeHead(401).end();
    if (request.url === `${prefix}/api/tags`) {
      return sendJson(200, { models: Object.keys(mock.models).map((name) => ({ name })) });
    }
    if (request.url !== `${prefix}/api/show`) return response.writeHead(404).end('Not found');
    const details = mock.models[((await json(request)) as { model: string }).model];
    return details ? sendJson(200, details) : sendJson(404, { error: 'model not found' });
  });
  const mock: MockOllama = {
    url: url + prefix,
    models: { 'studio:latest': { capabilities: ['completion'] } },
    failureStatus: null,
    authorizationHeaders: [],
  };
  return mock;
}
