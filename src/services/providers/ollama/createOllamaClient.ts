import { z } from 'zod';

import { tryParseJson } from '@/api/parseJson';
import type { OllamaConnection } from '@/services/connections/OllamaService';
import { SatchelError, type ErrorCode } from '@/types/SatchelError';

import { formatErrorDetail } from '../formatErrorDetail';
import { readText } from '../readBody';
import { createTransportError } from './createTransportError';

const errorBodySchema = z.object({ error: z.string() });

const CODE_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  401: 'ollama_unauthorized',
  403: 'ollama_forbidden',
  502: 'ollama_busy',
  503: 'ollama_busy',
  504: 'ollama_busy',
};

export interface OllamaClient {
  /** Returns a 2xx response, and throws a SatchelError otherwise. With `body` the method is POST. */
  fetchResponse(path: string, request: { body?: object; signal: AbortSignal }): Promise<Response>;
}

/** Converts the `error` string of a response body or of a line in a stream. */
export function createOllamaError(errorText: string): SatchelError {
  const detail = formatErrorDetail(errorText);
  if (/^model .* not found/.test(detail)) return new SatchelError('ollama_model_missing', detail);
  if (/exceeds .*context/.test(detail)) return new SatchelError('reply_prompt_too_long', detail);
  return new SatchelError('ollama_failed', detail, { params: { detail } });
}

async function createResponseError(response: Response): Promise<SatchelError> {
  const message = `Ollama request failed with HTTP ${response.status}`;
  const code = CODE_BY_STATUS[response.status];
  if (code) return new SatchelError(code, message);
  const body = tryParseJson(errorBodySchema, await readText(response));
  return body ? createOllamaError(body.error) : new SatchelError('ollama_not_found', message);
}

export function createOllamaClient(
  fetch: typeof globalThis.fetch,
  { baseUrl, token }: OllamaConnection,
): OllamaClient {
  return {
    async fetchResponse(path, { body, signal }) {
      const response = await fetch(`${baseUrl}${path}`, {
        method: body ? 'POST' : 'GET',
        headers: {
          ...(token !== null && { Authorization: `Bearer ${token}` }),
          ...(body && { 'Content-Type': 'application/json' }),
        },
        body: body && JSON.stringify(body),
        signal,
      }).catch((cause: unknown) => {
        throw createTransportError(cause);
      });
      if (!response.ok) throw await createResponseError(response);
      return response;
    },
  };
}
