import { Hono } from 'hono';
import type { AppEnv } from '../http/router.js';

export const pagesRouter = new Hono<AppEnv>().get('/sign-in', (c) => {
  const query = new URLSearchParams({ token: c.req.query('token') ?? '' });
  return c.html(<a href={`satchel://sign-in?${query.toString()}`}>Open Satchel</a>);
});
