import { createOpenRouterProvider } from '@/services/providers/openrouter/createOpenRouterProvider';
import type { ReplyRequest } from '@/types/reply';

import { createModel, createRequest, startReply, type RecordedReply } from './replies';
import {
  createChunkedResponse,
  createFakeFetch,
  encodeSse,
  type RecordedRequest,
  type RequestHandler,
} from './wire';

export const BASE_URL = 'https://openrouter.example/api/v1';
export const API_KEY = 'sk-or-v1-test';
export const MODEL = createModel('openrouter:vendor/model', { access: 'byok' });

export function createDeltaResponse(deltas: object[]): Response {
  const chunks = deltas.map((delta) => ({ choices: [{ delta }] }));
  return createChunkedResponse([encodeSse([...chunks, '[DONE]'])]);
}

export function startOpenRouterReply(
  handleRequest: RequestHandler,
  overrides?: Partial<ReplyRequest>,
): { reply: RecordedReply; requests: RecordedRequest[] } {
  const { fetch, requests } = createFakeFetch(handleRequest);
  const openRouterKey = { getKey: async () => API_KEY };
  const provider = createOpenRouterProvider({ baseUrl: BASE_URL, fetch, openRouterKey });
  return { requests, reply: startReply(provider, createRequest(MODEL, overrides)) };
}
