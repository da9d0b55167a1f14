import { z } from 'zod';

import { parseJson, tryParseJson } from '@/api/parseJson';
import { SatchelError } from '@/types/SatchelError';

import { readText } from '../readBody';
import { createOpenRouterError, openRouterErrorSchema } from './createOpenRouterError';

const errorBodySchema = z.object({ error: openRouterErrorSchema });

export interface OpenRouterRequest {
  /** Sent as JSON with POST. Without it the method is GET. */
  body?: object;
  signal: AbortSignal;
}

/** `target` is a path below the base URL, such as `images`, or a URL that OpenRouter returned. */
export interface OpenRouterClient {
  /** Returns a 2xx response, and throws a SatchelError otherwise. */
  fetchResponse(target: string, request: OpenRouterRequest): Promise<Response>;
  fetchJson<Body>(
    schema: z.ZodType<Body>,
    target: string,
    request: OpenRouterRequest,
  ): Promise<Body>;
}

export interface OpenRouterClientOptions {
  baseUrl: string;
  fetch: typeof fetch;
  key: string;
}

/** The key is attached only to URLs on the origin of `baseUrl`. Other origins must use HTTPS. */
export function createOpenRouterClient(options: OpenRouterClientOptions): OpenRouterClient {
  const { fetch, key } = options;
  const baseUrl = new URL(`${options.baseUrl}/`);

  function resolveTarget(target: string): URL {
    const url = URL.canParse(target, baseUrl) ? new URL(target, baseUrl) : null;
    if (url && (url.origin === baseUrl.origin || url.protocol === 'https:')) return url;
    throw new SatchelError('reply_malformed', `target is neither HTTPS nor on ${baseUrl.origin}`);
  }

  async function fetchResponse(target: string, request: OpenRouterRequest): Promise<Response> {
    const url = resolveTarget(target);
    const isOpenRouter = url.origin === baseUrl.origin;
    const response = await fetch(url.href, {
      method: request.body ? 'POST' : 'GET',
      headers: {
        ...(isOpenRouter && { Authorization: `Bearer ${key}`, 'X-OpenRouter-Title': 'Satchel' }),
        ...(request.body && { 'Content-Type': 'application/json' }),
      },
      body: request.body && JSON.stringify(request.body),
      signal: request.signal,
    }).catch((cause: unknown) => {
      throw new SatchelError('openrouter_unreachable', `request to ${url.origin} failed`, {
        cause,
      });
    });
    if (response.ok) return response;
    if (!isOpenRouter) {
      throw new SatchelError('reply_upstream_failed', `${url.origin} sent HTTP ${response.status}`);
    }
    const body = tryParseJson(errorBodySchema, await readText(response));
    throw createOpenRouterError(body?.error ?? {}, response);
  }

  return {
    fetchResponse,
    async fetchJson(schema, target, request) {
      const text = await readText(await fetchResponse(target, request));
      // An HTTP 200 can hold an error too.
      const body = parseJson(
        z.union([errorBodySchema, schema.transform((data) => ({ data }))]),
        text,
      );
      if ('error' in body) throw createOpenRouterError(body.error);
      return body.data;
    },
  };
}
