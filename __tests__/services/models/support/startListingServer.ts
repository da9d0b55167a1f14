import type { ApiModel } from '@/services/models/toModel';

import { startHttpServer } from '../../../support/startHttpServer';
import { computeSha256 } from './ggufFixtures';

export interface ListingServer {
  url: string;
  entries: ApiModel[];
  isDown: boolean;
  responseStatuses: number[];
}

/** Serves `GET /models` with an ETag, and 404 for every other route. */
export async function startListingServer(entries: ApiModel[]): Promise<ListingServer> {
  const { url } = await startHttpServer((request, response) => {
    if (request.url !== '/models') return response.writeHead(404).end();
    const body = Buffer.from(JSON.stringify({ models: server.entries }));
    const etag = `"${computeSha256(body)}"`;
    const successStatus = request.headers['if-none-match'] === etag ? 304 : 200;
    const status = server.isDown ? 503 : successStatus;
    server.responseStatuses.push(status);
    response.writeHead(status, { ETag: etag, 'Content-Type': 'application/json' });
    return response.end(status === 200 ? body : undefined);
  });
  const server: ListingServer = { url, entries, isDown: false, responseStatuses: [] };
  return server;
}
