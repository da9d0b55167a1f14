import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type Context, type MiddlewareHandler } from 'hono';
import { every } from 'hono/combine';
import { csrf } from 'hono/csrf';
import { secureHeaders } from 'hono/secure-headers';
import { STATUS_BY_ERROR_CODE } from '../http/errors.js';
import { logFailure, toApiError } from '../http/handle-error.js';
import type { AppEnv } from '../http/router.js';
import { accountPagesRouter } from './account-router.js';
import { formatFailure } from './format.js';
import { signInRouter } from './sign-in-router.js';
import { MessagePage } from './views/message.js';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('../../public', import.meta.url));
const FONT_FILE = createRequire(import.meta.url).resolve(
  '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
);

function setCacheControl(value: string): MiddlewareHandler {
  return (c, next) => {
    c.header('Cache-Control', value);
    return next();
  };
}

/** The pages run no script, and a form is accepted only from this site. */
const protectPage = every(
  secureHeaders({
    // With `no-referrer`, browsers send "Origin: null" and the CSRF check cannot use it.
    referrerPolicy: 'strict-origin',
    contentSecurityPolicy: {
      defaultSrc: ["'none'"],
      styleSrc: ["'self'"],
      imgSrc: ["'self'"],
      fontSrc: ["'self'"],
      formAction: ["'self'"],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
  }),
  setCacheControl('no-store'),
  csrf({
    origin: (origin, c: Context<AppEnv>) =>
      origin === new URL(c.var.context.config.PUBLIC_URL).origin,
  }),
);

function handlePageError(error: Error, c: Context<AppEnv>): Response | Promise<Response> {
  const apiError = toApiError(error);
  if (apiError.code === 'unauthorized') return c.redirect('/sign-in', 303);
  logFailure(apiError, c);
  return c.html(
    <MessagePage
      title="That didn’t work"
      description={formatFailure(apiError, c.var.context.getNow())}
      action={{ label: 'Back to my account', href: '/my/plan' }}
    />,
    STATUS_BY_ERROR_CODE[apiError.code],
  );
}

export const pagesRouter = new Hono<AppEnv>()
  .use('/assets/*', setCacheControl('public, max-age=3600'))
  .get('/assets/inter.woff2', serveStatic({ path: FONT_FILE }))
  .get('/assets/*', serveStatic({ root: PUBLIC_DIRECTORY }))
  .get('/', (c) => c.redirect('/my/plan'))
  .use('/sign-in/*', protectPage)
  .use('/my/*', protectPage)
  .route('/sign-in', signInRouter)
  .route('/my', accountPagesRouter)
  .onError(handlePageError);
