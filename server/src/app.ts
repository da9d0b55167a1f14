import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { requestId } from 'hono/request-id';
import { apiRouter } from './api.js';
import type { SocketHub } from './chat/socket-hub.js';
import type { ServerContext } from './context.js';
import { ApiError } from './http/errors.js';
import { handleError } from './http/handle-error.js';
import { logRequests } from './http/log-requests.js';
import type { AppEnv } from './http/router.js';
import { pagesRouter } from './pages/router.js';

const MAX_BODY_BYTES = 1024 * 1024;

function rejectLargeBody(): never {
  throw new ApiError('payload_too_large', `The body exceeds ${MAX_BODY_BYTES} bytes`);
}

/** `extension` is mounted ahead of the routes, so its middleware applies to all of them. */
export function createApp(
  context: ServerContext,
  socketHub: SocketHub,
  extension = new Hono<AppEnv>(),
): Hono<AppEnv> {
  return new Hono<AppEnv>()
    .use((c, next) => {
      c.set('context', context);
      return next();
    })
    .use(requestId(), logRequests)
    .get('/ws', socketHub.handleUpgrade)
    .route('/', extension)
    .use(bodyLimit({ maxSize: MAX_BODY_BYTES, onError: rejectLargeBody }))
    .route('/', apiRouter)
    .route('/', pagesRouter)
    .notFound((c) => handleError(new ApiError('not_found', 'No such route'), c))
    .onError(handleError);
}
