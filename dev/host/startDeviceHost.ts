import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { serve, type HttpBindings } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { RpcSession } from 'capnweb';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { WebSocketServer, type WebSocket } from 'ws';

import { DEVICE_LAYOUT } from '../deviceLayout';
import { generateScriptedGguf } from '../gguf/generateScriptedGguf';
import { createRpcTransport } from '../node/createRpcTransport';
import { RPC_OPTIONS } from '../rpcOptions';
import { openDevice } from './openDevice';

export interface DeviceHostOptions {
  port: number;
  /** Holds the scripted model and one directory per device under `devices/`. */
  rootDirectory: string;
  previewOrigin: string;
}

export interface DeviceHost {
  url: string;
  close(): void;
}

type HostEnvironment = { Bindings: HttpBindings };

const DEVICE_NAME = '[\\w-]+';
const DEVICE_SOCKET_PATH = new RegExp(`^/devices/(${DEVICE_NAME})$`);
const POLICY_VIOLATION_CODE = 1008;

function createHttpApp({ rootDirectory, previewOrigin }: DeviceHostOptions): Hono<HostEnvironment> {
  const app = new Hono<HostEnvironment>();
  app.get('/scripted.gguf', serveStatic({ root: rootDirectory }));

  app.use('/devices/*', cors({ origin: previewOrigin }), async (context, next) => {
    // Image and video elements send a Referer header but no Origin header.
    const source = context.req.header('Origin') ?? context.req.header('Referer') ?? '';
    if (URL.parse(source)?.origin === previewOrigin) return next();
    return context.text(`The request's origin must be ${previewOrigin}`, 403);
  });
  app.post(`/devices/:name{${DEVICE_NAME}}/${DEVICE_LAYOUT.pickedDirectory}`, async (context) => {
    const relativePath = `${context.req.path}/${randomUUID()}`;
    const filePath = path.join(rootDirectory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, context.env.incoming);
    return context.text(new URL(relativePath, context.req.url).href);
  });
  app.get('/devices/*', serveStatic({ root: rootDirectory }));
  return app;
}

function serveDevices(server: Server, options: DeviceHostOptions): WebSocketServer {
  const disconnectByName = new Map<string, () => void>();

  function connectDevice(socket: WebSocket, name: string): void {
    // A device runs one copy of the app, so a new page ends the previous one.
    disconnectByName.get(name)?.();
    const lifetime = new AbortController();
    socket.on('close', () => lifetime.abort());
    disconnectByName.set(name, () => {
      lifetime.abort();
      socket.terminate();
    });
    const device = openDevice(path.join(options.rootDirectory, 'devices', name), lifetime.signal);
    const transport = createRpcTransport(socket, 'close', (message, callback) =>
      socket.send(message, callback),
    );
    new RpcSession(transport, () => device, RPC_OPTIONS);
  }

  return new WebSocketServer({
    server,
    maxPayload: 0,
    verifyClient: ({ origin }: { origin: string }) => origin === options.previewOrigin,
  }).on('connection', (socket, request) => {
    const name = DEVICE_SOCKET_PATH.exec(request.url ?? '')?.[1];
    if (name) connectDevice(socket, name);
    else socket.close(POLICY_VIOLATION_CODE, `The device name must match ${DEVICE_NAME}`);
  });
}

/** Serves a phone's native modules to the browser preview, on loopback and to its origin only. */
export async function startDeviceHost(options: DeviceHostOptions): Promise<DeviceHost> {
  await mkdir(options.rootDirectory, { recursive: true });
  await writeFile(path.join(options.rootDirectory, 'scripted.gguf'), generateScriptedGguf());

  const server = serve({
    fetch: createHttpApp(options).fetch,
    hostname: '127.0.0.1',
    port: options.port,
    overrideGlobalObjects: false,
  }) as Server;
  await once(server, 'listening');
  const socketServer = serveDevices(server, options);

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      socketServer.clients.forEach((socket) => socket.terminate());
      server.close().closeAllConnections();
    },
  };
}
