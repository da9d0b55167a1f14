import type { RequestListener, Server } from 'node:http';

import WebSocket, { WebSocketServer } from 'ws';

import type { Socket } from '@/adapters/Network';
import type { components } from '@/api/schema';

import { registerCleanup } from '../../../support/cleanup';
import { startHttpServer } from '../../../support/startHttpServer';

type ClientFrame = components['schemas']['ClientFrame'];

export const REPLY_IDS = { conversationId: 'conversation', requestId: 'request' };

export interface SocketServer {
  url: string;
  httpServer: Server;
  /** The frames received on all connections, in order. */
  frames: ClientFrame[];
  connections: WebSocket[];
}

export function openSocket(url: string): Socket {
  return new WebSocket(url) as Socket;
}

export function sendFrames(socket: WebSocket, frames: object[]): void {
  for (const frame of frames) socket.send(JSON.stringify({ ...REPLY_IDS, ...frame }));
}

/** Starts a loopback server with a socket at `/ws`. */
export async function startSocketServer(
  handlers: Partial<Record<ClientFrame['type'], (socket: WebSocket) => void>>,
  listener?: RequestListener,
): Promise<SocketServer> {
  const { url, server } = await startHttpServer(listener);
  const frames: ClientFrame[] = [];
  const connections: WebSocket[] = [];
  new WebSocketServer({ server, path: '/ws' }).on('connection', (socket) => {
    connections.push(socket);
    socket.on('message', (data) => {
      const frame: ClientFrame = JSON.parse(String(data));
      frames.push(frame);
      handlers[frame.type]?.(socket);
    });
  });
  registerCleanup(() => connections.forEach((socket) => socket.terminate()));
  return { url, httpServer: server, frames, connections };
}
