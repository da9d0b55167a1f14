const encoder = new TextEncoder();

export function encodeNdjson(lines: object[]): string {
  return lines.map((line) => `${JSON.stringify(line)}\n`).join('');
}

export function encodeSse(events: (object | string)[]): string {
  return events
    .map((event) => `data: ${typeof event === 'string' ? event : JSON.stringify(event)}\n\n`)
    .join('');
}

/** Splits `data` into chunks whose lengths cycle through `chunkLengths`. */
export function splitBytes(data: string | Uint8Array, chunkLengths: number[]): Uint8Array[] {
  const bytes = typeof data === 'string' ? encoder.encode(data) : data;
  const chunks: Uint8Array[] = [];
  for (let offset = 0; offset < bytes.length;) {
    const length = chunkLengths[chunks.length % chunkLengths.length] ?? bytes.length;
    chunks.push(bytes.subarray(offset, offset + length));
    offset += length;
  }
  return chunks;
}

/** Returns a response that delivers `chunks`, then ends or stays open. */
export function createChunkedResponse(
  chunks: (string | Uint8Array)[],
  { staysOpen = false } = {},
): Response {
  const body = new ReadableStream<Uint8Array>({
    start(controller) {
      for (const chunk of chunks) {
        controller.enqueue(typeof chunk === 'string' ? encoder.encode(chunk) : chunk);
      }
      if (!staysOpen) controller.close();
    },
  });
  return new Response(body);
}

/** Returns a real `fetch` that splits response bodies at fixed offsets, which TCP does not guarantee. */
export function createSplittingFetch(chunkLengths: number[]): typeof fetch {
  return async (url, init) => {
    const response = await fetch(url, init);
    const splitter = new TransformStream<Uint8Array, Uint8Array>({
      transform(bytes, controller) {
        splitBytes(bytes, chunkLengths).forEach((chunk) => controller.enqueue(chunk));
      },
    });
    return new Response(response.body?.pipeThrough(splitter), response);
  };
}

export interface RecordedRequest {
  url: string;
  path: string;
  method: string;
  headers: Record<string, string>;
  body: Record<string, unknown>;
}

export type RequestHandler = (request: RecordedRequest) => Response | Promise<Response>;

/** An in-memory `fetch`, for tests that run on a fake clock. It rejects when its signal aborts. */
export function createFakeFetch(handleRequest: RequestHandler): {
  fetch: typeof fetch;
  requests: RecordedRequest[];
} {
  const requests: RecordedRequest[] = [];
  return {
    requests,
    fetch: (url, init = {}) =>
      new Promise((resolve, reject) => {
        const request = {
          url: String(url),
          path: new URL(String(url)).pathname,
          method: init.method ?? 'GET',
          headers: init.headers as Record<string, string>,
          body: JSON.parse(String(init.body ?? '{}')),
        };
        requests.push(request);
        const abortRequest = (): void => reject(new Error('aborted'));
        init.signal?.addEventListener('abort', abortRequest);
        void Promise.resolve(request)
          .then(handleRequest)
          .then(resolve, reject)
          .finally(() => init.signal?.removeEventListener('abort', abortRequest));
      }),
  };
}

export function createPendingResponse(): Promise<Response> {
  return new Promise(() => {});
}
