import type { HttpBindings } from '@hono/node-server';
import { Hono, type Handler } from 'hono';
import { onTestFinished } from 'vitest';
import { serveApp } from '../../dev/serve-app.js';
import { createScriptedUpstream } from '../../dev/upstream/scripted-upstream.js';

export const CHAT_PATH = '/chat/completions';

type UpstreamHandler = Handler<{ Bindings: HttpBindings }>;

export interface RecordedRequest {
  path: string;
  authorization: string | undefined;
  body: Record<string, unknown>;
  isOpen: boolean;
}

export interface TestUpstream {
  url: string;
  /** The POST requests, in order of arrival. */
  requests: RecordedRequest[];
  /** Answers requests whose path ends in `pathSuffix` with `handler`, instead of the script. */
  setHandler(pathSuffix: string, handler: UpstreamHandler): void;
}

export async function startTestUpstream(): Promise<TestUpstream> {
  const requests: RecordedRequest[] = [];
  const handlerByPathSuffix = new Map<string, UpstreamHandler>();

  const app = new Hono<{ Bindings: HttpBindings }>()
    .post('*', async (c, next) => {
      const request: RecordedRequest = {
        path: c.req.path,
        authorization: c.req.header('authorization'),
        body: await c.req.json(),
        isOpen: true,
      };
      requests.push(request);
      c.env.outgoing.once('close', () => (request.isOpen = false));
      await next();
    })
    .all('*', (c, next) => {
      const handler = [...handlerByPathSuffix].find(([suffix]) => c.req.path.endsWith(suffix))?.[1];
      return handler ? (handler(c, next) as Response) : next();
    })
    .route('/', createScriptedUpstream(0));

  const httpServer = await serveApp(app.fetch);
  onTestFinished(() => httpServer.close());
  return {
    url: httpServer.url,
    requests,
    setHandler: (pathSuffix, handler) => void handlerByPathSuffix.set(pathSuffix, handler),
  };
}

export function formatEvent(chunk: object): string {
  return `data: ${JSON.stringify(chunk)}\n\n`;
}

export function formatTextEvent(content: string): string {
  return formatEvent({ choices: [{ delta: { content } }] });
}

/** The events that end a stream normally and report `completionTokens`. */
export function formatFinalEvents(completionTokens: number): string {
  const usage = { completion_tokens: completionTokens };
  return `${formatEvent({ choices: [{ finish_reason: 'stop' }], usage })}data: [DONE]\n\n`;
}

/** Makes every chat reply report `completionTokens`, or all of its `max_tokens` if that is less. */
export function setReplyTokens(upstream: TestUpstream, completionTokens: number): void {
  upstream.setHandler(CHAT_PATH, async (c) => {
    const { max_tokens: maxTokens = Infinity } = await c.req.json<{ max_tokens?: number }>();
    return c.body(formatTextEvent('Hi') + formatFinalEvents(Math.min(completionTokens, maxTokens)));
  });
}
