import { WebSocket } from 'ws';

import type { Socket } from '@/adapters/Network';

import type { Transport } from '../fakes/network';

/** Node's fetch, and WebSockets through `ws`. */
export function createNodeTransport(): Transport {
  return {
    fetch: (input, init) => fetch(input, init),
    openSocket: (url) => new WebSocket(url) as unknown as Socket,
  };
}
