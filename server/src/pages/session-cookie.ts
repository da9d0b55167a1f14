import type { Context } from 'hono';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import type { CookieOptions } from 'hono/utils/cookie';
import { authenticateToken, type Principal } from '../auth/authenticate.js';
import { ApiError } from '../http/errors.js';
import type { AppEnv } from '../http/router.js';

const COOKIE_NAME = 'satchel_session';
const LIFETIME_SECONDS = 30 * 86_400;

/** Over HTTPS the `__Host-` prefix makes the cookie Secure and keeps subdomains from setting it. */
function getCookieOptions(c: Context<AppEnv>): CookieOptions {
  const isHttps = c.var.context.config.PUBLIC_URL.startsWith('https:');
  return { path: '/', httpOnly: true, sameSite: 'Lax', prefix: isHttps ? 'host' : undefined };
}

export function setSessionCookie(c: Context<AppEnv>, sessionToken: string): void {
  setCookie(c, COOKIE_NAME, sessionToken, { ...getCookieOptions(c), maxAge: LIFETIME_SECONDS });
}

export function deleteSessionCookie(c: Context<AppEnv>): void {
  deleteCookie(c, COOKIE_NAME, getCookieOptions(c));
}

export async function requireCookieSession(c: Context<AppEnv>): Promise<Principal> {
  const token = getCookie(c, COOKIE_NAME, getCookieOptions(c).prefix);
  const principal = token ? await authenticateToken(c.var.context, token) : undefined;
  if (principal?.kind !== 'session') {
    throw new ApiError('unauthorized', 'The session cookie is missing, unknown or revoked');
  }
  return principal;
}
