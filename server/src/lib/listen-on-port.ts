import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

/** Resolves with the bound port, which differs from `port` when that is 0. */
export async function listenOnPort(server: Server, host: string, port: number): Promise<number> {
  server.listen(port, host);
  await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}
