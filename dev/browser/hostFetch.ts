import { bindRemote } from '../bindRemote';
import type { DeviceApi, HttpExchange } from '../host/DeviceApi';

function createBody(exchange: HttpExchange, signal: AbortSignal): ReadableStream<Uint8Array> {
  return new ReadableStream({
    start(controller) {
      signal.addEventListener('abort', () => controller.error(signal.reason));
    },
    async pull(controller) {
      const chunk = await exchange.readChunk();
      if (chunk) controller.enqueue(chunk);
      else controller.close();
    },
    cancel: () => exchange.abortRequest(),
  });
}

/** Returns a streaming fetch that the device host performs. */
export function createHostFetch(startRequest: DeviceApi['startRequest']): typeof fetch {
  return async (input, init) => {
    const request = new Request(input, init);
    // A Request's own signal stops following the caller's once the Request is garbage-collected.
    const signal = init?.signal ?? request.signal;
    const exchange = bindRemote(
      await startRequest({
        url: request.url,
        method: request.method,
        headers: [...request.headers],
        body: request.body && new Uint8Array(await request.arrayBuffer()),
      }),
    );
    signal.throwIfAborted();
    signal.addEventListener('abort', () => void exchange.abortRequest());
    try {
      const { status, headers, hasBody } = await exchange.readHead();
      return new Response(hasBody ? createBody(exchange, signal) : null, { status, headers });
    } finally {
      signal.throwIfAborted();
    }
  };
}
