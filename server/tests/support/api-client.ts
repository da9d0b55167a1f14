import type { Account } from '../../src/account/schemas.js';
import type { ErrorBody } from '../../src/http/errors.js';
import { parseJson } from '../../src/lib/parse-json.js';

export interface ApiResponse<Body> {
  status: number;
  headers: Headers;
  body: Body & Partial<ErrorBody>;
}

/** Calls the HTTP API, with a bearer token if it has one. */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  /** `route` is a method and a path, such as `GET /account`. */
  async sendRequest<Body = object>(
    route: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<ApiResponse<Body>> {
    const [method, path] = route.split(' ');
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const responseBody = (parseJson(await response.text()) ?? {}) as ApiResponse<Body>['body'];
    return { status: response.status, headers: response.headers, body: responseBody };
  }

  async getAccount(): Promise<Account> {
    return (await this.sendRequest<Account>('GET /account')).body;
  }
}
