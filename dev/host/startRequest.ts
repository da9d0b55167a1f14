import type { HttpExchange, HttpRequest } from './DeviceApi';

/** Sends a request for the preview, free of the browser's CORS rules, as a phone does. */
export function startRequest(request: HttpRequest, deviceSignal: AbortSignal): HttpExchange {
  const controller = new AbortController();
  const signal = AbortSignal.any([controller.signal, deviceSignal]);
  let reader: ReadableStreamDefaultReader<Uint8Array> | undefined;
  return {
    async readHead() {
      const { url, ...init } = request;
      const response = await fetch(url, { ...init, signal });
      reader = response.body?.getReader();
      return { status: response.status, headers: [...response.headers], hasBody: Boolean(reader) };
    },
    readChunk: async () => (await reader?.read())?.value ?? null,
    abortRequest: async () => controller.abort(),
  };
}
