import type { Server } from 'node:http';
import { createAdaptorServer } from '@hono/node-server';
import { listenOnPort } from '../src/lib/listen-on-port.js';

export interface ServedApp {
  url: string;
  close(): Promise<void>;
}

type FetchHandler = Parameters<typeof createAdaptorServer>[0]['fetch'];

export async function serveApp(
  fetch: FetchHandler,
  host = '127.0.0.1',
  port = 0,
): Promise<ServedApp> {
  const server = createAdaptorServer({ fetch }) as Server;
  const boundPort = await listenOnPort(server, host, port);
  return {
    url: `http://127.0.0.1:${boundPort}`,
    async close() {
      const closed = new Promise((resolve) => server.close(resolve));
      server.closeAllConnections();
      await closed;
    },
  };
}
