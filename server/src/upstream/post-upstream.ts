import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';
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

function sendRequest(
  { upstreamAgents }: ServerContext,
  { upstream, signal }: UpstreamCall,
  path: string,
  body: object,
): Promise<IncomingMessage> {
  const url = new URL(upstream.baseUrl + path);
  const [client, agent] =
    url.protocol === 'https:' ? [https, upstreamAgents.https] : [http, upstreamAgents.http];
  const headers = {
    'content-type': 'application/json',
    ...(upstream.apiKey && { authorization: `Bearer ${upstream.apiKey}` }),
  };
  return new Promise((resolve, reject) => {
    client
      .request(url, { method: 'POST', headers, agent, signal }, resolve)
      .on('error', reject)
      .end(JSON.stringify(body));
  });
}

/** Returns the response of a successful request, and throws a ReplyError for any other status. */
export async function postUpstream(
  context: ServerContext,
  call: UpstreamCall,
  path: string,
  body: object,
): Promise<IncomingMessage> {
  const response = await sendRequest(context, call, path, body);
  const { statusCode: status = 0, headers } = response;
  if (status === 200) return response;

  const error = errorBodySchema.safeParse(parseJson(await text(response))).data;
  throw toReplyError({ status, headers, error }, context.getNow());
}
