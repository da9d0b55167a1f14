import type { HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import { createMiddleware } from 'hono/factory';
import { HTTPException } from 'hono/http-exception';
import { previewCors } from '../preview-cors.js';
import { OPENROUTER_ENTRIES, OPENROUTER_SPEECH_ENTRIES } from './catalog.js';
import { chatRequestSchema } from './chat-request.js';
import { throwScriptedError } from './errors.js';
import { createMediaRoutes } from './media-routes.js';
import { streamChat } from './stream-chat.js';

export const HOSTED_PATH = '/v1';
export const OPENROUTER_PATH = '/api/v1';
export const SERVER_OPENROUTER_KEY = 'sk-or-server';

const KEY_DETAILS = {
  label: 'Scripted key',
  limit: null,
  limit_remaining: null,
  usage: 0,
  is_free_tier: false,
};

const requireKey = createMiddleware((c, next) => {
  const key = /^Bearer (sk-or-\S+)$/.exec(c.req.header('authorization') ?? '')?.[1];
  if (!key || key === 'sk-or-invalid') throwScriptedError('401');
  if (key === 'sk-or-no-credit' && c.req.method === 'POST') throwScriptedError('402');
  return next();
});

/** Serves a hosted engine at HOSTED_PATH and OpenRouter at OPENROUTER_PATH. */
export function createScriptedUpstream(chunkDelayMs: number): Hono<{ Bindings: HttpBindings }> {
  const chatRoutes = new Hono<{ Bindings: HttpBindings }>().post('/chat/completions', async (c) =>
    streamChat(c, chatRequestSchema.parse(await c.req.json()), chunkDelayMs),
  );
  const openRouterRoutes = new Hono()
    .get('/models', (c) => c.json({ data: OPENROUTER_ENTRIES }))
    .get('/audio/speech/models', (c) => c.json({ data: OPENROUTER_SPEECH_ENTRIES }))
    .use(requireKey)
    .get('/key', (c) => c.json({ data: KEY_DETAILS }))
    .route('/', chatRoutes)
    .route('/', createMediaRoutes());

  return new Hono<{ Bindings: HttpBindings }>()
    .use(previewCors)
    .route(HOSTED_PATH, chatRoutes)
    .route(OPENROUTER_PATH, openRouterRoutes)
    .onError((error, c) =>
      error instanceof HTTPException
        ? error.getResponse()
        : c.json({ error: { code: 400, message: error.message } }, 400),
    );
}
