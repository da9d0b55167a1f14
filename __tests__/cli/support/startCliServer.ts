import type { RequestListener } from 'node:http';

import type WebSocket from 'ws';

import type { ApiModel } from '@/services/models/toModel';

import {
  sendFrames,
  startSocketServer,
  type SocketServer,
} from '../../services/providers/support/startSocketServer';
import { createTestAccount } from '../../support/accountFixtures';

export const PAIRING_CODE = 'ABCD-EFGH';
export const DEVICE_TOKEN = 'device-token';
export const DONE_FRAME = { type: 'done', outputTokens: 5, finishReason: 'stop' };

function createApiModel(id: string, name: string, overrides: Partial<ApiModel>): ApiModel {
  const limits = { contextTokens: 8192, maxOutputTokens: null };
  const defaults = { capabilities: [], canChat: true, mediaEndpoint: null, price: null };
  return { id, name, source: 'openrouter', access: 'free', ...limits, ...defaults, ...overrides };
}

const MODELS = [
  createApiModel('openrouter:vendor/chat:free', 'Free\x1b[2J Chat', {}),
  createApiModel('hosted:pro', 'Pro', {
    source: 'hosted',
    access: 'plan',
    capabilities: ['document'],
  }),
  createApiModel('openrouter:vendor/image', 'Image', { capabilities: ['image'], canChat: false }),
  createApiModel('openrouter:vendor/paid', 'Paid', { access: 'byok' }),
  createApiModel('local:small', 'Small', { source: 'local' }),
];

export interface CliServer extends SocketServer {
  /** The frames that answer each `send`, in order. */
  replies: object[][];
  /** The method and path of each HTTP request that had the device token. */
  authorizedRequests: string[];
  isRevoked: boolean;
}

export function createTextReply(...fragments: string[]): object[] {
  return [...fragments.map((text) => ({ type: 'delta', text })), DONE_FRAME];
}

export function createFileReply(kind: string, fileName: string, content: unknown): object[] {
  const callArguments = JSON.stringify({ kind, fileName, content });
  const toolCall = { index: 0, id: 'a', name: 'create_file', arguments: callArguments };
  return [
    { type: 'delta', toolCall },
    { ...DONE_FRAME, finishReason: 'tool_calls' },
  ];
}

/** Serves the routes and the socket that the command uses. */
export async function startCliServer(): Promise<CliServer> {
  const handleRequest: RequestListener = async (request, response) => {
    const sendJson = (status: number, body: object) =>
      response.writeHead(status).end(JSON.stringify(body));
    const hasToken = request.headers.authorization === `Bearer ${DEVICE_TOKEN}`;
    if (hasToken) server.authorizedRequests.push(`${request.method} ${request.url}`);

    if (request.url === '/models') return sendJson(200, { models: MODELS });
    if (request.url === '/devices/claim') {
      const { code, label } = JSON.parse((await request.toArray()).join(''));
      if (code !== PAIRING_CODE) return sendJson(400, { error: { code: 'invalid_code' } });
      return sendJson(200, { deviceToken: DEVICE_TOKEN, device: { label } });
    }
    if (!hasToken || server.isRevoked) return sendJson(401, { error: { code: 'unauthorized' } });
    if (request.url === '/auth/sign-out') return response.writeHead(204).end();
    return sendJson(
      200,
      createTestAccount({ allowanceTokens: 300_000, allowanceUsedTokens: 1234 }),
    );
  };

  const handlers = {
    auth: (socket: WebSocket) => server.isRevoked && socket.close(4401),
    send: (socket: WebSocket) => sendFrames(socket, server.replies.shift() ?? []),
    stop: (socket: WebSocket) => sendFrames(socket, [{ type: 'stop', outputTokens: 1 }]),
  };
  const server: CliServer = {
    ...(await startSocketServer(handlers, handleRequest)),
    replies: [],
    authorizedRequests: [],
    isRevoked: false,
  };
  return server;
}
