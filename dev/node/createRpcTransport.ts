import { on, type EventEmitter } from 'node:events';

import type { RpcTransport } from 'capnweb';

/** Adapts a process or a socket that emits `message` events, and `closeEvent` at its end. */
export function createRpcTransport(
  peer: EventEmitter,
  closeEvent: string,
  send: (message: string, callback: (error?: Error | null) => void) => void,
): RpcTransport {
  const messages = on(peer, 'message', { close: [closeEvent] });
  return {
    send: (message) =>
      new Promise((resolve, reject) =>
        send(message, (error) => (error ? reject(error) : resolve())),
      ),
    async receive() {
      const { done, value } = await messages.next();
      if (done) throw new Error(`The RPC peer emitted ${closeEvent}`);
      return String(value[0]);
    },
  };
}
