import type { Context } from 'hono';
import { authenticateToken, type Principal } from '../auth/authenticate.js';
import { ApiError } from './errors.js';
import type { AppEnv } from './router.js';

/** Accepts a session token or a device token. */
export async function requirePrincipal(c: Context<AppEnv>): Promise<Principal> {
  const token = /^Bearer (\S+)$/i.exec(c.req.header('authorization') ?? '')?.[1];
  const principal = token && (await authenticateToken(c.var.context, token));
  if (!principal) {
    throw new ApiError('unauthorized', 'The bearer token is missing, unknown or revoked');
  }
  return principal;
}

export async function requireSession(c: Context<AppEnv>): Promise<Principal> {
  const principal = await requirePrincipal(c);
  if (principal.kind !== 'session') {
    throw new ApiError('forbidden', 'This route needs a session token, not a device token');
  }
  return principal;
}
