import { getClientIp } from '../http/client-ip.js';
import { requirePrincipal } from '../http/require-principal.js';
import { createRouter } from '../http/router.js';
import { signOut } from './authenticate.js';
import { sendMagicLink, verifySignIn } from './magic-link.js';
import { signInWithPassword } from './passwords.js';
import {
  requestMagicLinkRoute,
  signInWithPasswordRoute,
  signOutRoute,
  verifySignInRoute,
} from './routes.js';

export const authRouter = createRouter()
  .openapi(requestMagicLinkRoute, async (c) => {
    const expiresAt = await sendMagicLink(c.var.context, c.req.valid('json').email, getClientIp(c));
    return c.json({ expiresAt: expiresAt.toISOString() }, 202);
  })
  .openapi(verifySignInRoute, async (c) => {
    const session = await verifySignIn(c.var.context, c.req.valid('json'), getClientIp(c));
    return c.json(session, 200);
  })
  .openapi(signInWithPasswordRoute, async (c) => {
    const session = await signInWithPassword(c.var.context, c.req.valid('json'), getClientIp(c));
    return c.json(session, 200);
  })
  .openapi(signOutRoute, async (c) => {
    await signOut(c.var.context, await requirePrincipal(c));
    return c.body(null, 204);
  });
