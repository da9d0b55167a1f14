import { startHttpServer } from '../../support/startHttpServer';

export const VALID_KEY = 'sk-or-v1-0123456789ab9f2c';

export interface MockKeyEndpoint {
  url: string;
  validKeys: string[];
  data: { usage: number; limit_remaining: number | null };
}

/** Serves OpenRouter's `GET /key`. */
export async function startMockKeyEndpoint(): Promise<MockKeyEndpoint> {
  const { url } = await startHttpServer((request, response) => {
    const isValid = mock.validKeys.some((key) => request.headers.authorization === `Bearer ${key}`);
    if (request.url !== '/key') response.writeHead(404).end();
    else if (isValid) response.end(JSON.stringify({ data: mock.data }));
    else response.writeHead(401).end('{"error":{"code":401,"message":"User not found."}}');
  });
  const mock: MockKeyEndpoint = {
    url,
    validKeys: [VALID_KEY],
    data: { usage: 1.5, limit_remaining: 8.5 },
  };
  return mock;
}
