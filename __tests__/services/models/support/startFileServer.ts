import type { IncomingHttpHeaders, IncomingMessage, ServerResponse } from 'node:http';

import { startHttpServer } from '../../../support/startHttpServer';

/** Each property may be changed between requests. */
export interface FileServerOptions {
  content: Buffer;
  etag: string | null;
  status: number;
  supportsRange: boolean;
  supportsIfRange: boolean;
  /** A response stays open, and sends nothing more, from this offset of the file. */
  stallOffset: number | null;
  /** Announces this size instead of the content's. Use it with `stallOffset`. */
  announcedSize: number | null;
}

export interface FileServer extends FileServerOptions {
  url: string;
  requests: IncomingHttpHeaders[];
  /** Ends every open connection after the bytes that were sent on it. */
  closeConnections(): void;
}

function getStartOffset(options: FileServerOptions, { headers }: IncomingMessage): number {
  const isStale = options.supportsIfRange && (headers['if-range'] ?? options.etag) !== options.etag;
  if (!options.supportsRange || isStale) return 0;
  return Number(/^bytes=(\d+)-$/.exec(headers.range ?? '')?.[1] ?? 0);
}

function sendFile(options: FileServerOptions, request: IncomingMessage, response: ServerResponse) {
  const { content, etag, status, stallOffset } = options;
  const size = options.announcedSize ?? content.length;
  const offset = getStartOffset(options, request);
  if (status !== 200) return response.writeHead(status).end();
  if (offset > 0 && offset >= size) return response.writeHead(416).end();
  response.writeHead(offset > 0 ? 206 : 200, {
    'Content-Length': size - offset,
    ...(etag && { ETag: etag }),
    ...(offset > 0 && { 'Content-Range': `bytes ${offset}-${size - 1}/${size}` }),
  });
  if (stallOffset === null) return response.end(content.subarray(offset));
  response.flushHeaders();
  return response.write(content.subarray(offset, stallOffset));
}

/** Serves one file at every path, on loopback. */
export async function startFileServer(
  content: Buffer,
  options: Partial<FileServerOptions> = {},
): Promise<FileServer> {
  const openResponses: ServerResponse[] = [];
  const { url } = await startHttpServer((request, response) => {
    fileServer.requests.push(request.headers);
    openResponses.push(response);
    sendFile(fileServer, request, response);
  });
  const fileServer: FileServer = {
    content,
    etag: '"v1"',
    status: 200,
    supportsRange: true,
    supportsIfRange: true,
    stallOffset: null,
    announcedSize: null,
    ...options,
    url: `${url}/model.gguf`,
    requests: [],
    closeConnections: () => openResponses.splice(0).forEach((response) => response.socket?.end()),
  };
  return fileServer;
}
