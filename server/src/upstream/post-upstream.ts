import { request, type Dispatcher } from 'undici';
import { z } from 'zod';
import type { ServerContext } from '../context.js';
import { parseJson } from '../lib/parse-json.js';
import { toReplyError, upstreamErrorSchema } from './upstream-error.js';

/** An OpenAI-compatible service. */
export interface Upstream {
  baseUrl: string;
  apiKey: string | undefined;
}

export interface UpstreamCall {
  upstream: Upstream;
  signal: AbortSignal;
}

// vLLM can put the error's fields at the top level of the body.
const errorBodySchema = z.union([
  z.object({ error: upstreamErrorSchema }).transform(({ error }) => error),
  upstreamErrorSchema,
]);

/** Returns the response of a successful request, and throws a ReplyError for any other status. */
export async function postUpstream(
  { dispatcher, getNow }: ServerContext,
  { upstream, signal }: UpstreamCall,
  path: string,
  body: object,
): Promise<Dispatcher.ResponseData> {
  const response = await request(upstream.baseUrl + path, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      authorization: upstream.apiKey && `Bearer ${upstream.apiKey}`,
    },
    body: JSON.stringify(body),
    dispatcher,
    signal,
  });
  if (response.statusCode === 200) return response;

  const error = errorBodySchema.safeParse(parseJson(await response.body.text())).data;
  throw toReplyError({ status: response.statusCode, headers: response.headers, error }, getNow());
}
